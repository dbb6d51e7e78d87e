import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { databaseApi } from '../../src/store/databaseApi';
import '../../src/store/focusApi';
import {
  readStoredSettings,
  updateSettings,
} from '../../src/store/settingsSlice';
import { TODAY } from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import { buildRunningSession } from '../support/focusBuilders';

const { getFocusDay } = databaseApi.endpoints;

describe('updateSettings', () => {
  let testContext;

  beforeEach(async () => {
    testContext = await createTestContext({
      now: '09:10',
      records: { focusSessions: [buildRunningSession()] },
    });
    await testContext.dispatchAction(getFocusDay.initiate(TODAY));
  });

  it('reloads the next break after its duration changes', async () => {
    await testContext.dispatchAction(
      updateSettings({ focus: { ...DEFAULT_SETTINGS.focus, shortMin: 10 } }),
    );

    const { data } = getFocusDay.select(TODAY)(testContext.getState());
    expect(data.nextBreak.durationMs).toBe(600000);
  });

  it('runs no SQL for a setting that no query or side effect reads', async () => {
    const { connection } = testContext.services.storage.state;
    const prepareSpy = jest.spyOn(connection, 'prepare');

    await testContext.dispatchAction(updateSettings({ appearance: 'dark' }));

    expect(prepareSpy).toHaveBeenCalledTimes(0);
  });

  it('changes nothing when storage rejects the write', async () => {
    testContext.services.storage.state.writeError = new Error('disk full');

    await expect(
      testContext.dispatchAction(updateSettings({ appearance: 'dark' })),
    ).rejects.toThrow('disk full');

    expect(testContext.getState().settings.appearance).toBe('system');
  });
});

describe('readStoredSettings', () => {
  it('uses the default for a focus setting that is not stored', () => {
    const { focus } = readStoredSettings({
      getItem: () => ({ focus: { focusMin: 50 } }),
    });

    expect(focus).toMatchObject({ focusMin: 50, shortMin: 5 });
  });
});
