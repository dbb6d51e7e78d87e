import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns `onPress`, ignoring a call within 500 ms of the last accepted one. */
export const useDoubleTapGuard = onPress => {
  const { clock } = useServices();
  const acceptedAtRef = useRef(-Infinity);

  return (...args) => {
    const now = clock.getCurrentTime();
    // The difference is negative after the system clock moves back.
    if (Math.abs(now - acceptedAtRef.current) >= DOUBLE_TAP_INTERVAL_MS) {
      acceptedAtRef.current = now;
      onPress(...args);
    }
  };
};
