import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/**
 * Returns the time of the latest tick, and re-renders the caller on each tick
 * while its screen is focused. Ticks are `intervalMs` apart, and one of them is
 * at `originAt`.
 */
export const useCurrentTime = (intervalMs, originAt = 0) => {
  const { appState, clock } = useServices();
  const navigation = useNavigation();

  const getTickTime = useCallback(() => {
    const tickCount = Math.floor(
      (clock.getCurrentTime() - originAt) / intervalMs,
    );
    return originAt + tickCount * intervalMs;
  }, [clock, intervalMs, originAt]);

  const subscribeToTicks = useCallback(
    notifyChange => {
      let timeoutId;

      const handleTick = () => {
        clearTimeout(timeoutId);
        if (navigation.isFocused()) {
          notifyChange();
          timeoutId = setTimeout(
            handleTick,
            getTickTime() + intervalMs - clock.getCurrentTime(),
          );
        }
      };

      handleTick();
      const removeFocusListener = navigation.addListener('focus', handleTick);
      const removeForegroundListener =
        appState.subscribeToForeground(handleTick);

      return () => {
        clearTimeout(timeoutId);
        removeFocusListener();
        removeForegroundListener();
      };
    },
    [appState, clock, getTickTime, intervalMs, navigation],
  );

  return useSyncExternalStore(subscribeToTicks, getTickTime);
};
