import { useScrollToTop } from '@react-navigation/native';

/** The hook requires a route, so a caller that may have none renders this instead. */
const ScrollToTopOnTabPress = ({ scrollViewRef }) => {
  useScrollToTop(scrollViewRef);
  return null;
};

export default ScrollToTopOnTabPress;
