import { externalApi, invalidateExternalQueries } from './externalApi';
import { reconcileEffects } from './reconcileEffects';

/** Shows the system prompt of `serviceName` and resolves to the new status. */
export const requestPermission =
  serviceName => async (dispatch, _getState, services) => {
    const status = await services[serviceName].requestPermission();

    // Closing the prompt is a foreground event, whose query can still be pending
    // with the old status. A pending query is not refetched.
    await dispatch(
      externalApi.util.getRunningQueryThunk('getPermissionStatus', serviceName),
    );
    dispatch(invalidateExternalQueries());
    dispatch(reconcileEffects());
    return status;
  };
