import { getSeqBound, ROWS_PER_PAGE } from '../../utils/pagination.js';

const MAX_PENDING_ROWS = 200;

const SELECT_EXCUSES = `
  SELECT excuse.id, excuse.seq, excuse.activity_id, excuse.person_id, excuse.reason, excuse.status,
         excuse.decided_by, excuse.created_at, decider.display_name AS decided_by_name,
         person.display_name AS person_name, person.avatar AS person_avatar,
         activity.title AS activity_title, activity.starts_at AS activity_starts_at,
         activity.status AS activity_status
  FROM excuses excuse
  JOIN activities activity
    ON (activity.association_id, activity.season_id, activity.id) = ($1, $2, excuse.activity_id)
  JOIN people person ON (person.association_id, person.id) = ($1, excuse.person_id)
  LEFT JOIN people decider ON (decider.association_id, decider.id) = ($1, excuse.decided_by)
  WHERE excuse.association_id = $1`;

/** Returns the excuse, or null, and locks its row until the transaction ends. */
export function lockExcuse(transaction, { associationId, seasonId }, excuseId) {
  return transaction.queryRow(`${SELECT_EXCUSES} AND excuse.id = $3 FOR UPDATE OF excuse`, [
    associationId,
    seasonId,
    excuseId,
  ]);
}

export function selectOwnExcuses(executor, { associationId, seasonId, caller }, { cursor }) {
  return executor.queryRows(
    `${SELECT_EXCUSES} AND excuse.person_id = $3 AND excuse.seq < $4
     ORDER BY excuse.seq DESC LIMIT ${ROWS_PER_PAGE + 1}`,
    [associationId, seasonId, caller.id, getSeqBound(cursor)],
  );
}

export function selectExcuses(executor, { associationId, seasonId }, { isDecided, cursor }) {
  return executor.queryRows(
    `${SELECT_EXCUSES}
       AND ($3::boolean IS NULL OR (excuse.status <> 'pending') = $3)
       AND excuse.seq < $4
     ORDER BY excuse.seq DESC LIMIT ${ROWS_PER_PAGE + 1}`,
    [associationId, seasonId, isDecided, getSeqBound(cursor)],
  );
}

/** An excuse for a cancelled activity needs no decision, so it is omitted. */
export function selectPendingExcuses(executor, { associationId, seasonId }) {
  return executor.queryRows(
    `${SELECT_EXCUSES} AND excuse.status = 'pending' AND activity.status = 'scheduled'
     ORDER BY activity.starts_at, excuse.seq LIMIT ${MAX_PENDING_ROWS}`,
    [associationId, seasonId],
  );
}

/** Returns `{ id }`, or null when the caller has a pending or approved excuse for the activity. */
export function insertExcuse(executor, { associationId, caller, now }, { activityId, reason }) {
  return executor.queryRow(
    `INSERT INTO excuses (association_id, activity_id, person_id, reason, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING RETURNING id`,
    [associationId, activityId, caller.id, reason, now],
  );
}

export function updateExcuseStatus(executor, { associationId, caller }, excuseId, status) {
  return executor.execute(
    'UPDATE excuses SET status = $3, decided_by = $4 WHERE (association_id, id) = ($1, $2)',
    [associationId, excuseId, status, caller.id],
  );
}

export function deleteExcuse(executor, { associationId }, excuseId) {
  return executor.execute('DELETE FROM excuses WHERE (association_id, id) = ($1, $2)', [
    associationId,
    excuseId,
  ]);
}

/** Keeps an existing row, so that 'present' is never overwritten. */
export function insertExcusedAttendance(executor, { associationId, caller, now }, excuse) {
  return executor.execute(
    `INSERT INTO attendance (association_id, activity_id, person_id, status, marked_by, at)
     VALUES ($1, $2, $3, 'excused', $4, $5)
     ON CONFLICT DO NOTHING`,
    [associationId, excuse.activityId, excuse.personId, caller.id, now],
  );
}

export function deleteExcusedAttendance(executor, { associationId }, excuse) {
  return executor.execute(
    `DELETE FROM attendance
     WHERE (association_id, activity_id, person_id, status) = ($1, $2, $3, 'excused')`,
    [associationId, excuse.activityId, excuse.personId],
  );
}
