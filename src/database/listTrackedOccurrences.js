/**
 * Returns the tracked calendar event occurrences that start at one of
 * `startTimes`, as `{ id, startAt }`.
 */
export const listTrackedOccurrences = (transaction, startTimes) =>
  transaction.execute(
    `SELECT calendar_event_id AS id, calendar_event_start_at AS startAt
      FROM entries INDEXED BY tracked_events
      WHERE calendar_event_id IS NOT NULL
        AND calendar_event_start_at IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(startTimes)],
  );
