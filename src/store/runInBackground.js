/**
 * Logs the failure of work that no user is waiting for and that is retried on
 * the next launch, foreground or write. The returned promise never rejects.
 */
export const runInBackground = (taskName, promise) =>
  promise.catch(error =>
    console.warn(`Background task ${taskName} failed`, error),
  );
