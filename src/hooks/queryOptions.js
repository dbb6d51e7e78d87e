/**
 * Options of an RTK Query hook. Its caller re-renders for new data or an error,
 * and not each time that a read starts or ends.
 */
export const DATA_ONLY_OPTIONS = {
  selectFromResult: ({ data, isError }) => ({ data, isError }),
};
