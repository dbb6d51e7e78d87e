import { screen } from '@testing-library/react-native';
import TodayScreen from '../../src/screens/today/TodayScreen';
import { runStep } from './renderApp';

/** Opens a root route without going through the screens that link to it. */
export const navigateFromToday = (routeName, params) =>
  runStep(() => {
    const { navigation } = screen.UNSAFE_getByType(TodayScreen).props;
    navigation.navigate(routeName, params);
  });
