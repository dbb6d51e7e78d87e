import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { useEffect, useMemo, useRef } from 'react';
import { useDevice } from '../../../context/DeviceContext';
import { useFocusedQuery } from '../../../hooks/useFocusedQuery';
import { useGetTodayQuery } from '../../../store/entryApi';

/**
 * A write drops the cached result of a hidden screen. Unchanged records keep
 * their identity across that, so that a return to Today re-renders few cards.
 */
export const useTodayQuery = () => {
  const query = useFocusedQuery(useGetTodayQuery, useDevice().todayDate);
  const previousDataRef = useRef(undefined);
  const data = useMemo(
    () => copyWithStructuralSharing(previousDataRef.current, query.data),
    [query.data],
  );

  useEffect(() => {
    previousDataRef.current = data;
  }, [data]);

  return { ...query, data };
};
