import { logMoment } from '../../src/commands/entryCommands';
import { entryApi } from '../../src/store/entryApi';
import { executeCommand } from '../../src/store/executeCommand';
import { BASIC_CATALOG, TODAY } from '../support/builders';
import { createTestContext } from '../support/createTestContext';

const { getToday } = entryApi.endpoints;

describe('a database query', () => {
  it('includes a write that was queued while it was pending', async () => {
    const { dispatchAction, getState } = await createTestContext({
      records: BASIC_CATALOG,
    });

    await dispatchAction(dispatch => {
      dispatch(getToday.initiate(TODAY));
      dispatch(executeCommand(logMoment, { activityId: 'coffee' }));
      dispatch(executeCommand(logMoment, { activityId: 'meeting' }));
    });

    expect(getToday.select(TODAY)(getState()).data.entries).toHaveLength(2);
  });

  it('keeps the identity of the catalog after an entry is written', async () => {
    const { dispatchAction, getState, runCommand } = await createTestContext({
      records: BASIC_CATALOG,
    });
    const { data } = await dispatchAction(getToday.initiate(TODAY));

    await runCommand(logMoment, { activityId: 'coffee' });

    expect(getToday.select(TODAY)(getState()).data.catalog).toBe(data.catalog);
  });
});
