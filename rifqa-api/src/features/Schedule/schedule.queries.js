const ACTIVITY_COLUMNS = `
  id, season_id, title, type, place, starts_at, ends_at, status, series_id, start_prayer,
  start_offset_minutes`;

/** Returns the season's activities as the JSON text of a page. */
export async function selectScheduleJson(executor, { associationId, seasonId }) {
  const { items } = await executor.queryRow(
    `SELECT array_to_string(ARRAY(
       SELECT json_text FROM activities WHERE (association_id, season_id) = ($1, $2)
       ORDER BY starts_at, id), ',') AS items`,
    [associationId, seasonId],
  );
  return `{"items":[${items}],"nextCursor":null}`;
}

/**
 * Returns the season's `{ lat, lng, timezone }`. Its advisory lock serialises the season's schedule
 * changes until the transaction ends.
 */
export function lockSchedule(transaction, { associationId, seasonId }) {
  return transaction.queryRow(
    `SELECT lat, lng, timezone
     FROM seasons, pg_advisory_xact_lock(hashtextextended('schedule:' || $2::uuid, 0))
     WHERE (association_id, id) = ($1, $2)`,
    [associationId, seasonId],
  );
}

export async function countActivities(executor, { associationId, seasonId }) {
  const { count } = await executor.queryRow(
    'SELECT count(*) FROM activities WHERE (association_id, season_id) = ($1, $2)',
    [associationId, seasonId],
  );
  return count;
}

export function selectActivity(executor, { associationId, seasonId }, activityId) {
  return executor.queryRow(
    `SELECT ${ACTIVITY_COLUMNS} FROM activities
     WHERE (association_id, season_id, id) = ($1, $2, $3)`,
    [associationId, seasonId, activityId],
  );
}

export function selectFollowingActivities(executor, { associationId, seasonId }, activity) {
  return executor.queryRows(
    `SELECT ${ACTIVITY_COLUMNS} FROM activities
     WHERE (association_id, season_id, series_id) = ($1, $2, $3) AND starts_at > $4`,
    [associationId, seasonId, activity.seriesId, activity.startsAt],
  );
}

/** Inserts `activities`, or overwrites those whose id exists. */
export function upsertActivities(executor, { associationId, seasonId }, activities) {
  return executor.execute(
    `INSERT INTO activities (association_id, ${ACTIVITY_COLUMNS})
     SELECT $1, id, $2, title, type, place, "startsAt", "endsAt", status, "seriesId",
            "startPrayer", "startOffsetMinutes"
     FROM json_to_recordset($3) AS activity (
       id uuid, title text, type text, place text, "startsAt" timestamptz, "endsAt" timestamptz,
       status text, "seriesId" uuid, "startPrayer" text, "startOffsetMinutes" integer)
     ON CONFLICT (association_id, id) DO UPDATE
     SET title = excluded.title, type = excluded.type, place = excluded.place,
         starts_at = excluded.starts_at, ends_at = excluded.ends_at, status = excluded.status,
         start_prayer = excluded.start_prayer,
         start_offset_minutes = excluded.start_offset_minutes`,
    [associationId, seasonId, JSON.stringify(activities)],
  );
}

export function deleteActivities(executor, { associationId }, activityIds) {
  return executor.execute('DELETE FROM activities WHERE association_id = $1 AND id = ANY ($2)', [
    associationId,
    activityIds,
  ]);
}
