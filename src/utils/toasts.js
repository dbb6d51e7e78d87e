import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../localization/getErrorMessage';

const CONFIRMATION_VISIBILITY_MS = 4000;
const VISIBILITY_MS = 6000;

let latestToastType = null;

const showToast = ({ type, position, message, actions }) => {
  const isConfirmation = type === 'success' && actions.length === 0;
  latestToastType = type;
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    position,
    text1: message,
    visibilityTime: isConfirmation ? CONFIRMATION_VISIBILITY_MS : VISIBILITY_MS,
    props: { actions },
  });
};

/** @param {Array<{ title: string, onPress: () => void }>} [actions] */
export const showSuccessToast = (message, actions = []) =>
  showToast({ type: 'success', position: 'bottom', message, actions });

export const showInfoToast = message =>
  showToast({ type: 'info', position: 'top', message, actions: [] });

/** Shown below the header, so that it does not cover the button that retries. */
export const showErrorToast = error =>
  showToast({
    type: 'error',
    position: 'top',
    message: getErrorMessage(error),
    actions: [],
  });

/**
 * Resolves to `{ isSuccess, value }`. Hides the previous task's error, and shows
 * the error of `runTask` if it fails.
 */
export const runWithErrorToast = async runTask => {
  if (latestToastType === 'error') {
    Toast.hide();
  }
  try {
    return { isSuccess: true, value: await runTask() };
  } catch (error) {
    showErrorToast(error);
    return { isSuccess: false };
  }
};
