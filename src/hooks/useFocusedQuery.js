import { useIsFocused } from '@react-navigation/native';

/**
 * Runs an RTK Query hook only while the screen is focused, so that a write does
 * not reload hidden screens. A hidden screen keeps its last `data`.
 */
export const useFocusedQuery = (useQuery, argument) =>
  useQuery(argument, { skip: !useIsFocused() });
