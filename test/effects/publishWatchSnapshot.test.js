import { startTimer } from '../../src/commands/timerCommands';
import { updateDatasetId } from '../../src/database/installationRepository';
import { createSimulatedWatch } from '../fakes/simulatedWatch';
import {
  buildActivity,
  buildEntry,
  buildGroup,
  buildInterval,
  buildMoment,
  parseTime,
} from '../support/builders';
import { createWatchTestContext } from '../support/createWatchTestContext';

const ARCHIVED = { archivedAt: parseTime('08:00') };

const readSnapshot = async records =>
  (await createWatchTestContext({ records })).connectionState.snapshot;

describe('publishWatchSnapshot', () => {
  it.each([
    ['running', buildEntry({ end: null })],
    [
      'paused',
      buildEntry({
        end: null,
        state: 'paused',
        pauses: [buildInterval('09:10', null)],
      }),
    ],
  ])('includes a %s timer', async (state, entry) => {
    const { openEntries } = await readSnapshot({ entries: [entry] });

    expect(openEntries).toMatchObject([{ state, pauses: entry.pauses }]);
  });

  it.each([
    ['a stopped timer', buildEntry()],
    ['an auto-stopped timer', buildEntry({ end: null, autoStopMinutes: 30 })],
    ['a moment', buildMoment()],
  ])('omits %s', async (_name, entry) => {
    const { openEntries } = await readSnapshot({ entries: [entry] });

    expect(openEntries).toEqual([]);
  });

  it('sends no note or field value', async () => {
    const snapshot = await readSnapshot({
      entries: [
        buildEntry({ end: null, note: 'private', values: { mood: 'private' } }),
      ],
    });

    expect(JSON.stringify(snapshot)).not.toContain('private');
  });

  it('lists activities in display order', async () => {
    const { groups } = await readSnapshot();

    expect(groups[0].activities.map(({ name }) => name)).toEqual([
      'Deep work',
      'Coffee',
      'Meeting',
    ]);
  });

  it.each([
    ['that is archived', { groups: [buildGroup(ARCHIVED)] }],
    [
      'whose activities are archived',
      { activities: [buildActivity(ARCHIVED)] },
    ],
  ])('omits a group %s', async (_name, records) => {
    expect((await readSnapshot(records)).groups).toEqual([]);
  });

  it('lists an archived activity while its timer is open', async () => {
    const { groups } = await readSnapshot({
      groups: [buildGroup(ARCHIVED)],
      entries: [buildEntry({ end: null })],
    });

    expect(groups).toMatchObject([{ activities: [{ id: 'deep-work' }] }]);
  });

  it('keeps a group colour that is outside the palette', async () => {
    const { groups } = await readSnapshot({
      groups: [buildGroup({ color: '#123456' })],
    });

    expect(groups[0].color).toBe('#123456');
  });

  it('publishes after a command', async () => {
    const { runCommand, connectionState } = await createWatchTestContext();

    await runCommand(startTimer, { activityId: 'meeting' });

    expect(connectionState.snapshot.openEntries).toMatchObject([
      { activityId: 'meeting' },
    ]);
  });

  describe('without the watch app', () => {
    const serviceStates = { watchConnection: { isWatchAppInstalled: false } };

    it('publishes nothing', async () => {
      const { connectionState } = await createWatchTestContext({
        serviceStates,
      });

      expect(connectionState.snapshot).toBeNull();
    });

    it('publishes when the watch app is installed', async () => {
      const { connectionState, runStep } = await createWatchTestContext({
        serviceStates,
      });

      connectionState.isWatchAppInstalled = true;
      await runStep(connectionState.reportChange);

      expect(connectionState.snapshot.groups).toHaveLength(1);
    });
  });

  it.each([
    [
      'an import',
      ({ runCommand }) =>
        runCommand(({ transaction }) =>
          updateDatasetId(transaction, 'imported'),
        ),
    ],
    ['an erase', ({ runStep, runtime }) => runStep(runtime.eraseEverything)],
  ])('resets the watch after %s', async (_name, replaceData) => {
    const testContext = await createWatchTestContext();
    const { connectionState, services } = testContext;
    const watch = createSimulatedWatch({
      clock: services.clock,
      createId: services.crypto.randomUUID,
    });
    watch.applySnapshot(connectionState.snapshot);
    watch.startTimer(buildActivity());

    await replaceData(testContext);
    watch.applySnapshot(connectionState.snapshot);

    expect(watch.getPendingMessage()).toBeNull();
  });
});
