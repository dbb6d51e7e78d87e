import { fireEvent, screen } from '@testing-library/react-native';
import { SECOND_MS } from '../../../src/domain/durations';
import {
  buildActivity,
  buildEntry,
  buildField,
  buildMoment,
  buildQuickAction,
} from '../../support/builders';
import { buildRecords } from '../../support/buildRecords';
import {
  getButton,
  pressButton,
  renderApp,
  runStep,
} from '../../support/renderApp';

const getSummary = () => getButton('Open today’s timeline');

describe('TodayScreen', () => {
  it('summarises overlapping entries as their union', async () => {
    const entries = [
      buildEntry({ start: '08:00', end: '09:00' }),
      buildEntry({ activityId: 'meeting', start: '08:15', end: '08:45' }),
      buildMoment(),
    ];

    await renderApp({ records: buildRecords({ entries }) });

    expect(getSummary()).toHaveAccessibilityValue({
      text: '1h logged · 1 moment',
    });
  });

  it('counts the moments of each activity', async () => {
    const entries = [buildMoment(), buildMoment({ start: '13:30' })];

    await renderApp({ records: buildRecords({ entries }) });

    expect(getButton('Log Coffee')).toHaveTextContent('Coffee2');
    expect(screen.getByText('2 today · last at 13:30')).toBeOnTheScreen();
  });

  it('shows a group’s duration from the first seconds of a timer', async () => {
    const entries = [
      buildMoment(),
      buildEntry({ start: '14:00', end: '14:00:40' }),
    ];

    await renderApp({ records: buildRecords({ entries }) });

    expect(screen.getByText('0m today · 1 moment')).toBeOnTheScreen();
  });

  it('shows the next day at midnight', async () => {
    const testContext = await renderApp({
      now: '23:59:59',
      records: buildRecords({ entries: [buildEntry(), buildMoment()] }),
    });

    await testContext.advanceTime(SECOND_MS);

    expect(screen.getByText('Friday 15 January')).toBeOnTheScreen();
    expect(getSummary()).toHaveAccessibilityValue({ text: '0m logged' });
  });

  it('hides an archived activity and its quick action', async () => {
    const activity = buildActivity({ id: 'coffee', name: 'Coffee' });

    await renderApp({
      records: buildRecords({
        activities: [{ ...activity, archivedAt: 1 }],
        quickActions: [buildQuickAction()],
      }),
    });

    expect(getButton('Add an activity to Daily')).toBeOnTheScreen();
    expect(screen.queryByText(/Coffee|Flat white/)).toBeNull();
  });

  it.each([
    { delayMs: 499, entryCount: 1 },
    { delayMs: 500, entryCount: 2 },
  ])(
    'has the entry count $entryCount after two taps $delayMs ms apart',
    async ({ delayMs, entryCount }) => {
      const testContext = await renderApp({
        records: buildRecords(),
        settings: { opensEntrySheet: false },
      });

      await pressButton('Log Coffee');
      await testContext.advanceTime(delayMs);
      await pressButton('Log Coffee');

      expect(await testContext.listEntries()).toHaveLength(entryCount);
    },
  );

  it.each(['longPress', 'accessibilityAction'])(
    'starts a timer on %s',
    async eventName => {
      await renderApp({ records: buildRecords() });

      await runStep(() => fireEvent(getButton('Log Coffee'), eventName));

      expect(getButton('Stop Coffee')).toBeOnTheScreen();
    },
  );

  it('plays a haptic for a log', async () => {
    const { services } = await renderApp({ records: buildRecords() });

    await pressButton('Log Coffee');

    expect(services.haptics.state.events).toEqual(['impact']);
  });

  it('shows an error instead of the sheet when a log fails', async () => {
    const testContext = await renderApp({ records: buildRecords() });
    testContext.services.storage.state.writeError = new Error('disk full');

    await pressButton('Log Coffee');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/i);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
    expect(await testContext.listEntries()).toEqual([]);
  });

  it('lists the entries that need details', async () => {
    const fields = [buildField({ required: true })];
    const entries = [
      buildEntry(),
      buildMoment({ start: '11:00' }),
      buildMoment({ start: '12:00', values: { amount: 1 } }),
    ];
    await renderApp({ records: buildRecords({ fields, entries }) });

    await pressButton('Needs details');

    expect(screen.getAllByText('Missing: Amount')).toHaveLength(2);
    expect(getButton('Coffee at 11:00')).toBeOnTheScreen();
  });
});
