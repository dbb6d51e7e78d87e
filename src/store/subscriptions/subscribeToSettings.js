import { addListener } from '@reduxjs/toolkit';
import { invalidateDatabaseQueries } from '../databaseApi';
import { reconcileEffects } from '../reconcileEffects';

// The settings that a database query or a side effect reads.
const OBSERVED_SETTING_NAMES = ['focus', 'showsNamesOnLockScreen'];

const hasObservedChange = (_action, state, previousState) =>
  OBSERVED_SETTING_NAMES.some(
    name => state.settings[name] !== previousState.settings[name],
  );

export const subscribeToSettings = () => dispatch =>
  dispatch(
    addListener({
      predicate: hasObservedChange,
      effect: () => {
        dispatch(invalidateDatabaseQueries());
        dispatch(reconcileEffects());
      },
    }),
  );
