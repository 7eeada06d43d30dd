const SELECT_SEASON_STUDENTS = `
  SELECT person.id, person.display_name, person.avatar, person.role, person.card_status,
         membership.team_id, team.name AS team_name, team.color AS team_color,
         membership.balance, membership.joined_at
  FROM memberships membership
  JOIN people person ON (person.association_id, person.id) = ($1, membership.person_id)
  LEFT JOIN teams team ON (team.association_id, team.id) = ($1, membership.team_id)
  WHERE (membership.association_id, membership.season_id) = ($1, $2)
    AND membership.person_id = ANY ($3) AND person.role = 'student' AND person.erased_at IS NULL
  ORDER BY person.search_name, person.id`;

export function selectStudents(executor, { associationId, seasonId }, personIds) {
  return executor.queryRows(SELECT_SEASON_STUDENTS, [associationId, seasonId, personIds]);
}

/**
 * Returns the student's record at each activity, newest first. `status` is present, excused or
 * absent. Absent needs an ended activity that started after `joinedAt` and had somebody present.
 */
export function selectAttendanceHistory(executor, { associationId, seasonId, now }, student) {
  return executor.queryRows(
    `SELECT activity.id AS activity_id, activity.title, activity.starts_at,
            coalesce(own.status, 'absent') AS status
     FROM activities activity
     LEFT JOIN attendance own
       ON (own.association_id, own.activity_id, own.person_id) = ($1, activity.id, $3)
     WHERE (activity.association_id, activity.season_id, activity.status) = ($1, $2, 'scheduled')
       AND (own.status = 'present'
         OR (own.status = 'excused' AND activity.ends_at <= $5)
         OR (activity.starts_at >= $4 AND activity.ends_at <= $5 AND EXISTS (
               SELECT FROM attendance
               WHERE (association_id, activity_id, status) = ($1, activity.id, 'present'))))
     ORDER BY activity.starts_at DESC`,
    [associationId, seasonId, student.id, student.joinedAt, now],
  );
}

export function selectStudentExcuses(executor, { associationId, seasonId }, personId) {
  return executor.queryRows(
    `SELECT excuse.id, excuse.reason, excuse.status, activity.title, activity.starts_at
     FROM excuses excuse
     JOIN activities activity ON (activity.association_id, activity.id) = ($1, excuse.activity_id)
     WHERE (excuse.association_id, activity.season_id, excuse.person_id) = ($1, $2, $3)
     ORDER BY excuse.seq DESC`,
    [associationId, seasonId, personId],
  );
}

/** An undone violation is not counted. */
export async function countViolations(executor, { associationId, seasonId }, personId) {
  const { count } = await executor.queryRow(
    `SELECT count(*) FROM violations
     WHERE (association_id, season_id, person_id) = ($1, $2, $3) AND undone_at IS NULL`,
    [associationId, seasonId, personId],
  );
  return count;
}
