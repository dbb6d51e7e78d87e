import { useWindowDimensions } from 'react-native';

const WIDTH_RATIO = 0.76;
const HEIGHT_RATIO = 0.41;
const MIN_SIZE = 220;
const MAX_SIZE = 340;

/** Returns a diameter that leaves the controls above the tab bar on small phones. */
export const useDialSize = () => {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * WIDTH_RATIO, height * HEIGHT_RATIO, MAX_SIZE);
  return Math.max(MIN_SIZE, Math.round(size));
};
