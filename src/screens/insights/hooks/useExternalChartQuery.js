import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef } from 'react';

/**
 * Runs the RTK Query hook of a health or weather chart while the screen is
 * focused. A new `argument` is read after the other charts have been drawn.
 *
 * `rangeData` is the latest result for `argument`: unlike `data`, it never belongs
 * to the previous range, and unlike `currentData`, it is retained while the query
 * is skipped.
 */
export const useChartQuery = (useQuery, argument) => {
  const argumentKey = JSON.stringify(argument);
  const isDeferred = useDeferredValue(argumentKey, null) !== argumentKey;
  const query = useQuery(argument, { skip: !useIsFocused() || isDeferred });
  const loadedKeyRef = useRef(null);

  useEffect(() => {
    if (query.currentData !== undefined) {
      loadedKeyRef.current = argumentKey;
    }
  });

  const isLoaded = argumentKey === loadedKeyRef.current;
  return { ...query, rangeData: isLoaded ? query.data : query.currentData };
};
