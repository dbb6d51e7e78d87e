/** Converts the outcome of `promise` to the result of an RTK Query `queryFn`. */
export const getQueryResult = promise =>
  promise.then(
    // Immer traverses and freezes every record of a result that is not frozen.
    data => ({ data: Object.freeze(data) }),
    ({ code, message }) => ({ error: { code, message } }),
  );
