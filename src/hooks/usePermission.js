import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { useGetPermissionStatusQuery } from '../store/externalApi';
import { requestPermission } from '../store/requestPermission';
import { runWithErrorToast } from '../utils/toasts';
import { DATA_ONLY_OPTIONS } from './queryOptions';

/**
 * `status` is a PermissionStatus, or undefined until `query` has succeeded.
 *
 * @param {'notifier' | 'healthSource' | 'calendarSource' | 'locationSource'} serviceName
 */
export const usePermission = serviceName => {
  const dispatch = useDispatch();
  const { healthSource, linking } = useServices();
  const query = useGetPermissionStatusQuery(serviceName, DATA_ONLY_OPTIONS);

  const showPrompt = () =>
    runWithErrorToast(() => dispatch(requestPermission(serviceName)));

  const openSettings = () =>
    runWithErrorToast(
      serviceName === 'healthSource'
        ? healthSource.openHealthSettings
        : linking.openSystemSettings,
    );

  // The system prompts once. After that, only its settings change the status.
  const requestAccess =
    query.data === 'undetermined' ? showPrompt : openSettings;

  return { query, status: query.data, showPrompt, openSettings, requestAccess };
};
