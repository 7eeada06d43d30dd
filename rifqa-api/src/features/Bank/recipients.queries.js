import { normalizeSearchText } from 'rifqa-core';
import { ROWS_PER_PAGE } from '../../utils/pagination.js';

// What one student may see of another.
const CLASSMATE_COLUMNS = `
  person.id, person.display_name, person.avatar, team.name AS team_name, team.color AS team_color`;

const SEASON_STUDENTS = `
  people person
  JOIN memberships membership
    ON (membership.association_id, membership.season_id, membership.person_id) = ($1, $2, person.id)
  LEFT JOIN teams team ON (team.association_id, team.id) = ($1, membership.team_id)
  WHERE person.association_id = $1 AND person.role = 'student' AND person.erased_at IS NULL`;

export function selectStudentById(executor, { associationId, seasonId }, personId) {
  return executor.queryRow(
    `SELECT ${CLASSMATE_COLUMNS}, person.card_status FROM ${SEASON_STUDENTS} AND person.id = $3`,
    [associationId, seasonId, personId],
  );
}

export async function selectActiveStudentIds(executor, { associationId, seasonId }) {
  const rows = await executor.queryRows(
    `SELECT person.id FROM ${SEASON_STUDENTS} AND person.card_status = 'active'`,
    [associationId, seasonId],
  );
  return rows.map((row) => row.id);
}

/** Returns at most ROWS_PER_PAGE matches: the caller's latest recipients first, then teammates. */
export function selectClassmates(executor, { associationId, seasonId, caller }, searchText) {
  return executor.queryRows(
    `WITH last_transfer AS (
       SELECT to_id, max(seq) AS seq FROM coin_txns
       WHERE (association_id, season_id, from_id, kind) = ($1, $2, $3, 'transfer')
       GROUP BY to_id
     )
     SELECT ${CLASSMATE_COLUMNS} FROM ${SEASON_STUDENTS}
       AND person.card_status = 'active' AND person.id <> $3
       AND NOT EXISTS (
         SELECT FROM unnest($5::text[]) word
         WHERE strpos(replace(person.search_name, ' ', ''), word) = 0
       )
     ORDER BY array_position(ARRAY(SELECT to_id FROM last_transfer ORDER BY seq DESC), person.id),
              (team.id = $4) IS TRUE DESC, person.search_name, person.id
     LIMIT ${ROWS_PER_PAGE}`,
    [associationId, seasonId, caller.id, caller.teamId, normalizeSearchText(searchText).split(' ')],
  );
}
