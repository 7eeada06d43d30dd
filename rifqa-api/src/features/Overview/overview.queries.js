export function selectSeasonCounts(executor, { associationId, seasonId }) {
  return executor.queryRow(
    `SELECT count(*) FILTER (WHERE role = 'student' AND card_status = 'active') AS student_count,
            count(*) FILTER (WHERE role = 'supervisor' AND card_status = 'active') AS supervisor_count,
            coalesce(sum(balance), 0)::bigint AS coins_in_circulation,
            (SELECT count(*) FROM teams WHERE (association_id, season_id) = ($1, $2)) AS team_count,
            (SELECT count(*) FROM activities
             WHERE (association_id, season_id, status) = ($1, $2, 'scheduled')) AS activity_count
     FROM memberships membership
     JOIN people person ON (person.association_id, person.id) = ($1, membership.person_id)
     WHERE (membership.association_id, membership.season_id) = ($1, $2)`,
    [associationId, seasonId],
  );
}

export function selectDayActivities(executor, { associationId, seasonId, season }, day) {
  return executor.queryRows(
    `SELECT activity.id, activity.title, activity.type, activity.starts_at,
            count(*) FILTER (WHERE attendance.status = 'present') AS present_count,
            count(*) FILTER (WHERE attendance.status = 'excused') AS excused_count
     FROM activities activity
     LEFT JOIN attendance ON (attendance.association_id, attendance.activity_id) = ($1, activity.id)
     WHERE (activity.association_id, activity.season_id, activity.status) = ($1, $2, 'scheduled')
       AND (activity.starts_at AT TIME ZONE $3)::date = $4
     GROUP BY activity.association_id, activity.id
     ORDER BY activity.starts_at`,
    [associationId, seasonId, season?.timezone, day],
  );
}

/** Counts the distinct students present on each day, from `firstDay` or else the season's start. */
export function selectAttendanceDays(executor, { associationId, seasonId, season }, firstDay) {
  return executor.queryRows(
    `SELECT day.date, count(DISTINCT attendance.person_id) AS present_count
     FROM activities activity
     CROSS JOIN LATERAL (SELECT (activity.starts_at AT TIME ZONE $3)::date AS date) day
     JOIN attendance ON (attendance.association_id, attendance.activity_id) = ($1, activity.id)
     WHERE (activity.association_id, activity.season_id, activity.status) = ($1, $2, 'scheduled')
       AND attendance.status = 'present' AND ($4::date IS NULL OR day.date >= $4)
     GROUP BY day.date ORDER BY day.date`,
    [associationId, seasonId, season?.timezone, firstDay],
  );
}

export function selectWaitingCounts(executor, { associationId, seasonId }, today) {
  return executor.queryRow(
    `SELECT (SELECT count(*) FROM expenses expense
             JOIN committees committee
               ON (committee.association_id, committee.season_id, committee.id)
                = ($1, $2, expense.committee_id)
             WHERE expense.association_id = $1 AND expense.status = 'submitted') AS expense_count,
            (SELECT count(*) FROM compliance_items
             WHERE association_id = $1 AND NOT done AND due_date < $3) AS overdue_count`,
    [associationId, seasonId, today],
  );
}
