import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { updateSettings } from '../store/settingsSlice';
import { runWithErrorToast } from '../utils/toasts';

/** Returns the value of one key of DEFAULT_SETTINGS. */
export const useSetting = name => useSelector(state => state.settings[name]);

/** The returned function reports its outcome as `useCommand` does. */
export const useUpdateSettings = () => {
  const dispatch = useDispatch();

  return useCallback(
    changes => runWithErrorToast(() => dispatch(updateSettings(changes))),
    [dispatch],
  );
};
