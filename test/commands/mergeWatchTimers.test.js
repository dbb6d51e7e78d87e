import { MINUTE_MS } from '../../src/domain/durations';
import { buildEntry, buildInterval, parseTime } from '../support/builders';
import {
  buildWatchMessage,
  buildWatchRecord,
  createWatchTestContext,
} from '../support/createWatchTestContext';

const createContextWithTimer = properties =>
  createWatchTestContext({
    records: {
      entries: [buildEntry({ id: 'phone-timer', end: null, ...properties })],
    },
  });

describe('overlapping timers in a watch merge', () => {
  it.each([
    ['phone', '09:00', '10:00'],
    ['watch', '10:00', '09:00'],
  ])(
    'ends an earlier %s timer where the later one starts',
    async (source, phoneStart, watchStart) => {
      const { receiveRecords, listEntries } = await createContextWithTimer({
        start: phoneStart,
      });

      await receiveRecords(buildWatchRecord({ start: watchStart, end: null }));

      expect(await listEntries()).toMatchObject([
        { source, state: 'stopped', ...buildInterval('09:00', '10:00') },
        { state: 'running', ...buildInterval('10:00', null) },
      ]);
    },
  );

  it('leaves one open timer when both start at the same instant', async () => {
    const { receiveRecords, listEntries } = await createContextWithTimer();

    await receiveRecords(buildWatchRecord({ end: null }));

    const states = (await listEntries()).map(entry => entry.state);
    expect(states.sort()).toEqual(['running', 'stopped']);
  });

  it('leaves the timers of different activities open', async () => {
    const { receiveRecords, listEntries } = await createContextWithTimer();

    await receiveRecords(
      buildWatchRecord({ activityId: 'meeting', start: '10:00', end: null }),
    );

    expect(await listEntries()).toMatchObject([
      { state: 'running' },
      { state: 'running' },
    ]);
  });

  it('counts the overlap of two closed entries once', async () => {
    const { receiveRecords, listEntries, readLoggedMinutes } =
      await createContextWithTimer({ end: '12:00' });

    await receiveRecords(buildWatchRecord({ start: '10:00', end: '10:05' }));

    expect(await listEntries()).toHaveLength(2);
    expect(await readLoggedMinutes()).toBe(180);
  });

  it('keeps the phone timer open when the inbox holds a start and its stop', async () => {
    const { receiveMessages, listEntries } = await createContextWithTimer();

    await receiveMessages(
      buildWatchMessage([buildWatchRecord({ start: '10:00', end: null })]),
      buildWatchMessage([buildWatchRecord({ start: '10:00', end: '10:05' })]),
    );

    expect(await listEntries()).toMatchObject([
      buildInterval('09:00', null),
      buildInterval('10:00', '10:05'),
    ]);
  });

  it('applies the stops of a batch before its starts', async () => {
    const { receiveRecords, listEntries } = await createContextWithTimer();

    await receiveRecords(
      buildWatchRecord({ start: '08:59', end: null }),
      buildWatchRecord({ id: 'phone-timer', end: '09:01' }),
    );

    expect(await listEntries()).toMatchObject([
      buildInterval('08:59', null),
      buildInterval('09:00', '09:01'),
    ]);
  });

  it('replaces the end that a conflict set with a delayed stop', async () => {
    const { receiveRecords, listEntries } = await createContextWithTimer({
      start: '10:00',
    });
    await receiveRecords(buildWatchRecord({ end: null }));

    await receiveRecords(buildWatchRecord({ end: '09:20' }));

    expect(await listEntries()).toMatchObject([
      buildInterval('09:00', '09:20'),
      buildInterval('10:00', null),
    ]);
  });
});

describe('auto-stops in a watch merge', () => {
  const LIMITED_TIMER = { id: 'limited', end: null, autoStopMinutes: 30 };

  it('stops a running record at a deadline that has passed', async () => {
    const { receiveRecords, listEntries } = await createWatchTestContext();

    await receiveRecords(buildWatchRecord(LIMITED_TIMER));

    expect(await listEntries()).toMatchObject([
      {
        state: 'autoStopped',
        endAt: parseTime('09:30'),
        updatedAt: parseTime('09:00'),
      },
    ]);
  });

  it('stops a merged timer when its deadline arrives', async () => {
    const { receiveRecords, listEntries, advanceTime } =
      await createWatchTestContext({ now: '09:10' });
    await receiveRecords(buildWatchRecord(LIMITED_TIMER));

    await advanceTime(20 * MINUTE_MS);

    expect(await listEntries()).toMatchObject([{ state: 'autoStopped' }]);
  });

  it('applies the deadline before a conflict with a later timer', async () => {
    const { receiveRecords, listEntries } = await createContextWithTimer({
      start: '11:00',
    });

    await receiveRecords(buildWatchRecord(LIMITED_TIMER));

    expect(await listEntries()).toMatchObject([
      buildInterval('09:00', '09:30'),
      buildInterval('11:00', null),
    ]);
  });

  it.each([
    [
      'pause',
      {
        state: 'paused',
        pauses: [buildInterval('09:10', null)],
        updatedAt: parseTime('09:10'),
      },
      { state: 'paused', endAt: null },
    ],
    ['stop', { end: '09:20' }, { state: 'stopped', endAt: parseTime('09:20') }],
    [
      'pause and resume',
      {
        pauses: [buildInterval('09:10', '10:00')],
        updatedAt: parseTime('10:00'),
      },
      { state: 'autoStopped', endAt: parseTime('10:20') },
    ],
  ])(
    'replaces an auto-stop on the phone with an earlier offline %s',
    async (_name, changes, expectedEntry) => {
      const { receiveRecords, listEntries } =
        await createContextWithTimer(LIMITED_TIMER);

      await receiveRecords(buildWatchRecord({ ...LIMITED_TIMER, ...changes }));

      expect(await listEntries()).toMatchObject([expectedEntry]);
    },
  );

  it('counts once the overlap with a restart on a watch whose clock is behind', async () => {
    const { receiveRecords, readLoggedMinutes } =
      await createContextWithTimer(LIMITED_TIMER);

    await receiveRecords(buildWatchRecord({ start: '09:25', end: '09:40' }));

    expect(await readLoggedMinutes()).toBe(40);
  });

  it('keeps an auto-stop when the watch stops the timer after the deadline', async () => {
    const { receiveRecords, readLoggedMinutes } =
      await createContextWithTimer(LIMITED_TIMER);

    await receiveRecords(buildWatchRecord({ id: 'limited', end: '11:00' }));

    expect(await readLoggedMinutes()).toBe(30);
  });
});
