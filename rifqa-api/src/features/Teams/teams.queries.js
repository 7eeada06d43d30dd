const TEAM_COLUMNS = 'id, season_id, name, color, points';

export function selectTeams(executor, { associationId, seasonId }) {
  return executor.queryRows(
    `SELECT ${TEAM_COLUMNS}, rank() OVER (ORDER BY points DESC)
     FROM teams WHERE (association_id, season_id) = ($1, $2)
     ORDER BY points DESC, name`,
    [associationId, seasonId],
  );
}

export function insertTeam(executor, { associationId, seasonId }, { name, color }) {
  return executor.queryRow(
    `INSERT INTO teams (association_id, season_id, name, color) VALUES ($1, $2, $3, $4)
     RETURNING ${TEAM_COLUMNS}`,
    [associationId, seasonId, name, color],
  );
}

export function updateTeam(executor, { associationId, seasonId }, teamId, { name, color }) {
  return executor.queryRow(
    `UPDATE teams SET name = coalesce($4, name), color = coalesce($5, color)
     WHERE (association_id, season_id, id) = ($1, $2, $3)
     RETURNING ${TEAM_COLUMNS}`,
    [associationId, seasonId, teamId, name, color],
  );
}

export function deleteTeam(executor, { associationId, seasonId }, teamId) {
  return executor.queryRow(
    `DELETE FROM teams WHERE (association_id, season_id, id) = ($1, $2, $3)
     RETURNING ${TEAM_COLUMNS}`,
    [associationId, seasonId, teamId],
  );
}

export async function countSeasonTeams(executor, { associationId, seasonId }, teamIds) {
  const { count } = await executor.queryRow(
    'SELECT count(*) FROM teams WHERE (association_id, season_id) = ($1, $2) AND id = ANY($3)',
    [associationId, seasonId, teamIds],
  );
  return count;
}
