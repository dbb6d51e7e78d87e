import { addListener } from '@reduxjs/toolkit';
import { invalidateDatabaseQueries } from '../databaseApi';
import { reconcileEffects } from '../reconcileEffects';
import { settingsChanged } from '../settingsSlice';

/** Database queries and side effects both receive the settings. */
export const subscribeToSettings = () => dispatch =>
  dispatch(
    addListener({
      actionCreator: settingsChanged,
      effect: () => {
        dispatch(invalidateDatabaseQueries());
        dispatch(reconcileEffects());
      },
    }),
  );
