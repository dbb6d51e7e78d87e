import { MINUTE_MS } from '../../src/domain/durations';
import { BASIC_CATALOG, buildEntry } from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import { buildRunningSession } from '../support/focusBuilders';

const launchWithSession = (entries = []) =>
  createTestContext({
    now: '09:00',
    records: {
      ...BASIC_CATALOG,
      entries,
      focusSessions: [buildRunningSession()],
    },
  });

describe('subscribeToDeadlines', () => {
  it.each([
    [24, ['running']],
    [25, ['completed', 'running']],
    [30, ['completed', 'completed']],
  ])(
    'after %i minutes in the foreground, leaves the phases %j',
    async (minuteCount, expectedStates) => {
      const { advanceTime, listFocusSessions } = await launchWithSession();

      await advanceTime(minuteCount * MINUTE_MS);

      const sessions = await listFocusSessions();
      expect(sessions.map(({ state }) => state)).toEqual(expectedStates);
    },
  );

  it('applies an auto-stop that precedes the phase end', async () => {
    const { advanceTime, listEntries } = await launchWithSession([
      buildEntry({ end: null, autoStopMinutes: 10 }),
    ]);

    await advanceTime(10 * MINUTE_MS);

    expect(await listEntries()).toMatchObject([{ state: 'autoStopped' }]);
  });
});
