import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef } from 'react';

/** Returns true for a new `key`, until an interruptible render has followed it. */
const useIsKeyNew = key => useDeferredValue(key, null) !== key;

/**
 * Returns the latest result for `key`. Unlike `data`, it never belongs to the
 * previous key, and unlike `currentData`, it is retained while a query is skipped.
 */
const useDataForKey = ({ data, currentData }, key) => {
  const loadedKeyRef = useRef(null);

  useEffect(() => {
    if (currentData !== undefined) {
      loadedKeyRef.current = key;
    }
  }, [currentData, key]);

  return key === loadedKeyRef.current ? data : currentData;
};

/**
 * Runs the RTK Query `endpoint` of a health or weather chart while the screen is
 * focused. A cached result is returned at once, but a read starts only after the
 * other charts have been drawn. `rangeData` is the result for `argument`.
 */
export const useExternalChartQuery = (
  endpoint,
  argument,
  { isEnabled = true } = {},
) => {
  const argumentKey = JSON.stringify(argument);
  const isActive = useIsFocused() && isEnabled;
  const isArgumentNew = useIsKeyNew(argumentKey);

  const { refetch } = endpoint.useQuerySubscription(argument, {
    skip: !isActive || isArgumentNew,
  });
  const query = endpoint.useQueryState(argument, { skip: !isActive });

  return { ...query, refetch, rangeData: useDataForKey(query, argumentKey) };
};
