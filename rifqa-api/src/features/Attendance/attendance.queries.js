const ATTENDANCE_COLUMNS = 'id, activity_id, person_id, marked_by, at, status, is_flagged';

// A closed season takes only scans that were made before it closed. `$6` is null for "now".
const UPSERT_PRESENCE = `
  WITH target AS (
    SELECT CASE
             WHEN season.status = 'closed' AND ($6 <= season.closed_at) IS NOT TRUE
               THEN 'ATTENDANCE_CLOSED'
             WHEN activity.status = 'cancelled' THEN 'ATTENDANCE_CANCELLED'
             WHEN person.card_status = 'revoked' OR person.card_number <> $8 THEN 'CARD_VOID'
           END AS refusal_code
    FROM activities activity
    JOIN seasons season ON (season.association_id, season.id) = ($1, activity.season_id)
    JOIN memberships membership
      ON (membership.association_id, membership.season_id, membership.person_id)
       = ($1, activity.season_id, $4)
    JOIN people person ON (person.association_id, person.id) = ($1, $4)
    WHERE (activity.association_id, activity.id) = ($1, $3)
      AND (season.id = $2 OR season.status = 'closed')
      AND person.role = 'student'
  ), saved AS (
    INSERT INTO attendance
      (association_id, activity_id, person_id, status, marked_by, at, is_flagged)
    SELECT $1, $3, $4, 'present', $5, coalesce($6, $7), $9 FROM target WHERE refusal_code IS NULL
    ON CONFLICT (association_id, activity_id, person_id) DO UPDATE
      SET (status, marked_by, at, is_flagged)
        = (excluded.status, excluded.marked_by, excluded.at, excluded.is_flagged)
      WHERE attendance.status = 'excused'
    RETURNING ${ATTENDANCE_COLUMNS}
  )
  SELECT target.refusal_code, saved.* FROM target LEFT JOIN saved ON true`;

/**
 * Returns null when the activity or the student is not found. Otherwise the row has `refusalCode`
 * and the Attendance columns, which are null when nothing was saved.
 */
export function upsertPresence(executor, { associationId, seasonId, caller, now }, scan) {
  return executor.queryRow(UPSERT_PRESENCE, [
    associationId,
    seasonId,
    scan.activityId,
    scan.personId,
    caller.id,
    scan.scannedAt,
    now,
    scan.cardNumber,
    Boolean(scan.isFlagged),
  ]);
}

/** Returns `{ hasApprovedExcuse }`, or null when the person is not a student of the season. */
export function selectAttendee(executor, { associationId, seasonId }, { activityId, personId }) {
  return executor.queryRow(
    `SELECT EXISTS (
              SELECT FROM excuses
              WHERE (association_id, activity_id, person_id) = ($1, $3, $4) AND status = 'approved'
            ) AS has_approved_excuse
     FROM memberships membership
     JOIN people person ON (person.association_id, person.id) = ($1, $4)
     WHERE (membership.association_id, membership.season_id, membership.person_id) = ($1, $2, $4)
       AND person.role = 'student'`,
    [associationId, seasonId, activityId, personId],
  );
}

export function selectMarks(executor, { associationId }, activityId) {
  return executor.queryRows(
    `SELECT person_id, status, at, is_flagged FROM attendance
     WHERE (association_id, activity_id) = ($1, $2)
     ORDER BY at, person_id`,
    [associationId, activityId],
  );
}

export function selectAttendanceCounts(executor, { associationId, seasonId }) {
  return executor.queryRows(
    `SELECT attendance.activity_id,
            count(*) FILTER (WHERE attendance.status = 'present') AS present_count,
            count(*) FILTER (WHERE attendance.status = 'excused') AS excused_count
     FROM activities activity
     JOIN attendance ON (attendance.association_id, attendance.activity_id) = ($1, activity.id)
     WHERE (activity.association_id, activity.season_id) = ($1, $2)
     GROUP BY attendance.activity_id`,
    [associationId, seasonId],
  );
}

export function upsertExcusedMark(executor, { associationId, caller, now }, markKey) {
  return executor.execute(
    `INSERT INTO attendance (association_id, activity_id, person_id, status, marked_by, at)
     VALUES ($1, $2, $3, 'excused', $4, $5)
     ON CONFLICT (association_id, activity_id, person_id) DO UPDATE
       SET (status, marked_by, at, is_flagged) = ('excused', $4, $5, false)
       WHERE attendance.status = 'present'`,
    [associationId, markKey.activityId, markKey.personId, caller.id, now],
  );
}

export function deleteMark(executor, { associationId }, { activityId, personId }) {
  return executor.execute(
    'DELETE FROM attendance WHERE (association_id, activity_id, person_id) = ($1, $2, $3)',
    [associationId, activityId, personId],
  );
}
