import { invalidateExternalQueries } from './externalApi';
import { reconcileEffects } from './reconcileEffects';

/** Shows the system prompt of `serviceName` and resolves to the new status. */
export const requestPermission =
  serviceName => async (dispatch, _getState, services) => {
    const status = await services[serviceName].requestPermission();
    dispatch(invalidateExternalQueries());
    dispatch(reconcileEffects());
    return status;
  };
