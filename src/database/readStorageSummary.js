export const readStorageSummary = async transaction => {
  const [summary] = await transaction.execute(
    `SELECT
      (SELECT count(*) FROM activity_groups) AS groupCount,
      (SELECT count(*) FROM entries) AS entryCount,
      (SELECT count(*) FROM focus_sessions) AS focusSessionCount,
      (SELECT count(*) FROM reflections) AS reflectionCount,
      count(*) AS photoCount,
      total(byte_count) + (
        SELECT page_count * page_size FROM pragma_page_count, pragma_page_size
      ) AS byteCount
    FROM photos WHERE coalesce(entry_id, reflection_id) IS NOT NULL`,
  );
  return summary;
};
