/** Converts the outcome of `promise` to the result of an RTK Query `queryFn`. */
export const getQueryResult = promise =>
  promise.then(
    data => ({ data }),
    ({ code, message }) => ({ error: { code, message } }),
  );
