import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';

/**
 * Runs an RTK Query hook while the screen is focused. `rangeData` is the latest
 * result for `argument`: unlike `data`, it never belongs to the previous range,
 * and unlike `currentData`, it is retained while the query is skipped.
 */
export const useChartQuery = (useQuery, argument, options) => {
  const query = useQuery(argument, { ...options, skip: !useIsFocused() });
  const loadedArgumentRef = useRef(null);

  useEffect(() => {
    if (query.currentData !== undefined) {
      loadedArgumentRef.current = argument;
    }
  });

  const isLoaded = shallowEqual(argument, loadedArgumentRef.current);
  return { ...query, rangeData: isLoaded ? query.data : query.currentData };
};
