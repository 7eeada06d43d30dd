export function selectRosterStudents(executor, { associationId, seasonId }) {
  return executor.queryRows(
    `SELECT person.id, person.display_name, person.avatar, person.card_number, person.card_status,
            membership.joined_at, membership.team_id, team.name AS team_name,
            team.color AS team_color
     FROM memberships membership
     JOIN people person ON (person.association_id, person.id) = ($1, membership.person_id)
     LEFT JOIN teams team ON (team.association_id, team.id) = ($1, membership.team_id)
     WHERE (membership.association_id, membership.season_id) = ($1, $2)
       AND person.role = 'student' AND person.erased_at IS NULL
     ORDER BY person.search_name, person.id`,
    [associationId, seasonId],
  );
}
