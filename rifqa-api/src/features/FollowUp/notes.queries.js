import { buildOptionalCondition } from '../../utils/optionalCondition.js';
import { getSeqBound, ROWS_PER_PAGE } from '../../utils/pagination.js';

const NOTE_COLUMNS = `
  follow_up.id, follow_up.seq, follow_up.student_id, follow_up.supervisor_id, follow_up.category,
  follow_up.note, follow_up.status, follow_up.at`;

const SELECT_SEASON_NOTES = `
  SELECT ${NOTE_COLUMNS}, student.display_name AS student_name, student.avatar AS student_avatar,
         supervisor.display_name AS supervisor_name
  FROM follow_ups follow_up
  JOIN people student ON (student.association_id, student.id) = ($1, follow_up.student_id)
  JOIN people supervisor
    ON (supervisor.association_id, supervisor.id) = ($1, follow_up.supervisor_id)
  WHERE (follow_up.association_id, follow_up.season_id) = ($1, $2)`;

export function selectNotes(executor, { associationId, seasonId }, { studentId, status, cursor }) {
  return executor.queryRows(
    `${SELECT_SEASON_NOTES}
       AND ${buildOptionalCondition('follow_up.student_id = $3', studentId)}
       AND ($4::text IS NULL OR follow_up.status = $4)
       AND follow_up.seq < $5
     ORDER BY follow_up.seq DESC
     LIMIT ${ROWS_PER_PAGE + 1}`,
    [associationId, seasonId, studentId, status, getSeqBound(cursor)],
  );
}

export function selectNote(executor, { associationId, seasonId }, followUpId) {
  return executor.queryRow(`${SELECT_SEASON_NOTES} AND follow_up.id = $3`, [
    associationId,
    seasonId,
    followUpId,
  ]);
}

/** Returns null when `studentId` is not a student's id. */
export function insertNote(executor, { associationId, seasonId, caller, now }, values) {
  const { studentId, category, note, status = 'open' } = values;
  return executor.queryRow(
    `INSERT INTO follow_ups AS follow_up
       (association_id, season_id, student_id, supervisor_id, at, category, note, status)
     SELECT association_id, $2, id, $4, $5, $6, $7, $8
     FROM people WHERE (association_id, id, role) = ($1, $3, 'student') AND erased_at IS NULL
     RETURNING ${NOTE_COLUMNS}`,
    [associationId, seasonId, studentId, caller.id, now, category, note, status],
  );
}

export function updateNote(executor, { associationId, seasonId }, followUpId, changes) {
  return executor.queryRow(
    `UPDATE follow_ups follow_up
     SET category = coalesce($4, category), note = coalesce($5, note), status = coalesce($6, status)
     WHERE (association_id, season_id, id) = ($1, $2, $3)
     RETURNING ${NOTE_COLUMNS}`,
    [associationId, seasonId, followUpId, changes.category, changes.note, changes.status],
  );
}

export function deleteNote(executor, { associationId, seasonId }, followUpId) {
  return executor.queryRow(
    `DELETE FROM follow_ups follow_up WHERE (association_id, season_id, id) = ($1, $2, $3)
     RETURNING ${NOTE_COLUMNS}`,
    [associationId, seasonId, followUpId],
  );
}
