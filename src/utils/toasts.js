import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../localization/getErrorMessage';

const VISIBILITY_MS = 6000;

const showToast = ({ type, position, message, actions }) => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    position,
    text1: message,
    visibilityTime: VISIBILITY_MS,
    props: { actions },
  });
};

/** @param {Array<{ title: string, onPress: () => void }>} [actions] */
export const showSuccessToast = (message, actions = []) =>
  showToast({ type: 'success', position: 'bottom', message, actions });

export const showInfoToast = message =>
  showToast({ type: 'info', position: 'top', message, actions: [] });

/** Shown at the top, so that it does not cover the button that retries. */
export const showErrorToast = error =>
  showToast({
    type: 'error',
    position: 'top',
    message: getErrorMessage(error),
    actions: [],
  });

/** Resolves to `{ isSuccess, value }`, and shows the error if `runTask` fails. */
export const runWithErrorToast = async runTask => {
  try {
    return { isSuccess: true, value: await runTask() };
  } catch (error) {
    showErrorToast(error);
    return { isSuccess: false };
  }
};
