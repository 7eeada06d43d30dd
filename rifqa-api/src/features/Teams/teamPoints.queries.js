import { getSeqBound, ROWS_PER_PAGE } from '../../utils/pagination.js';

const ENTRY_COLUMNS = `
  entry.id, entry.seq, entry.team_id, entry.points, entry.reason, entry.by_id AS by, entry.at,
  entry.undone_at`;

/** Returns the new entry, or null when the team is not in the season. */
export function insertPointEntry(
  executor,
  { associationId, seasonId, caller, now },
  { teamId, points, reason },
) {
  return executor.queryRow(
    `WITH team AS (
       UPDATE teams SET points = points + $4::integer
       WHERE (association_id, season_id, id) = ($1, $2, $3)
       RETURNING id
     )
     INSERT INTO team_point_entries AS entry (association_id, team_id, points, reason, by_id, at)
     SELECT $1, team.id, $4, $5, $6, $7 FROM team
     RETURNING ${ENTRY_COLUMNS}`,
    [associationId, seasonId, teamId, points, reason, caller.id, now],
  );
}

export function lockPointEntry(transaction, { associationId, seasonId }, entryId) {
  return transaction.queryRow(
    `SELECT ${ENTRY_COLUMNS}, team.name AS team_name
     FROM team_point_entries entry
     JOIN teams team ON (team.association_id, team.season_id, team.id) = ($1, $2, entry.team_id)
     WHERE (entry.association_id, entry.id) = ($1, $3)
     FOR NO KEY UPDATE OF entry`,
    [associationId, seasonId, entryId],
  );
}

export function markPointEntryUndone(executor, { associationId, now }, entry) {
  return executor.queryRow(
    `WITH team AS (UPDATE teams SET points = points - $4 WHERE (association_id, id) = ($1, $3))
     UPDATE team_point_entries entry SET undone_at = $5 WHERE (association_id, id) = ($1, $2)
     RETURNING ${ENTRY_COLUMNS}`,
    [associationId, entry.id, entry.teamId, entry.points, now],
  );
}

export function selectPointEntries(executor, { associationId, seasonId }, { teamId, cursor }) {
  return executor.queryRows(
    `SELECT ${ENTRY_COLUMNS}, team.name AS team_name, team.color AS team_color
     FROM teams team
     CROSS JOIN LATERAL (
       SELECT * FROM team_point_entries
       WHERE (association_id, team_id) = ($1, team.id) AND seq < $4 AND undone_at IS NULL
       ORDER BY seq DESC LIMIT ${ROWS_PER_PAGE + 1}
     ) entry
     WHERE (team.association_id, team.season_id) = ($1, $2) AND ($3::uuid IS NULL OR team.id = $3)
     ORDER BY entry.seq DESC LIMIT ${ROWS_PER_PAGE + 1}`,
    [associationId, seasonId, teamId, getSeqBound(cursor)],
  );
}
