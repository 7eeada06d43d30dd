const MATCH_COLUMNS =
  'id, season_id, home_team_id, away_team_id, home_score, away_score, played_at';

const listMatchValues = (match) => [
  match.homeTeamId,
  match.awayTeamId,
  match.homeScore,
  match.awayScore,
];

export function selectMatches(executor, { associationId, seasonId }) {
  return executor.queryRows(
    `SELECT ${MATCH_COLUMNS} FROM league_matches WHERE (association_id, season_id) = ($1, $2)
     ORDER BY played_at DESC, id`,
    [associationId, seasonId],
  );
}

export function insertMatch(executor, { associationId, seasonId, now }, match) {
  return executor.queryRow(
    `INSERT INTO league_matches
       (association_id, season_id, home_team_id, away_team_id, home_score, away_score, played_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING ${MATCH_COLUMNS}`,
    [associationId, seasonId, ...listMatchValues(match), match.playedAt ?? now],
  );
}

export function updateMatch(executor, { associationId, seasonId }, matchId, match) {
  return executor.queryRow(
    `UPDATE league_matches
     SET (home_team_id, away_team_id, home_score, away_score, played_at)
       = ($4, $5, $6, $7, coalesce($8, played_at))
     WHERE (association_id, season_id, id) = ($1, $2, $3)
     RETURNING ${MATCH_COLUMNS}`,
    [associationId, seasonId, matchId, ...listMatchValues(match), match.playedAt],
  );
}

export function deleteMatch(executor, { associationId, seasonId }, matchId) {
  return executor.queryRow(
    `DELETE FROM league_matches WHERE (association_id, season_id, id) = ($1, $2, $3)
     RETURNING ${MATCH_COLUMNS}`,
    [associationId, seasonId, matchId],
  );
}
