import { externalApi } from '../../src/store/externalApi';
import { requestPermission } from '../../src/store/requestPermission';
import { createTestContext } from '../support/createTestContext';

const { getPermissionStatus } = externalApi.endpoints;
const QUERY_DELAY_MS = 100;

describe('requestPermission', () => {
  it('replaces the status of a query that was pending during the prompt', async () => {
    const { services, dispatchAction, advanceTime, getState } =
      await createTestContext();
    jest
      .spyOn(services.notifier, 'getPermissionStatus')
      .mockReturnValueOnce(
        new Promise(resolve =>
          setTimeout(resolve, QUERY_DELAY_MS, 'undetermined'),
        ),
      );

    await dispatchAction(dispatch => {
      dispatch(getPermissionStatus.initiate('notifier'));
      dispatch(requestPermission('notifier'));
    });
    await advanceTime(QUERY_DELAY_MS);

    expect(getPermissionStatus.select('notifier')(getState()).data).toBe(
      'granted',
    );
  });
});
