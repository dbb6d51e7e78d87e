import { Platform } from 'react-native';

/** The decimal pad has no minus sign. */
export const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});
