import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { executeCommand } from '../store/executeCommand';
import { runWithErrorToast } from '../utils/toasts';

/**
 * Returns a function that executes `command` with its input. It resolves to
 * `{ isSuccess, value }`, and a failure has already been shown to the user.
 */
export const useCommand = command => {
  const dispatch = useDispatch();

  return useCallback(
    input => runWithErrorToast(() => dispatch(executeCommand(command, input))),
    [command, dispatch],
  );
};
