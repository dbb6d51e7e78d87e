import { useIsFocused } from '@react-navigation/native';
import { DATA_ONLY_OPTIONS } from './queryOptions';

/**
 * Runs an RTK Query hook only while the screen is focused, so that a write does
 * not reload hidden screens. A hidden screen keeps its last `data`. `options`
 * are those of the hook, without `skip`.
 */
export const useFocusedQuery = (useQuery, argument, options) =>
  useQuery(argument, {
    ...DATA_ONLY_OPTIONS,
    ...options,
    skip: !useIsFocused(),
  });
