// Reads of the people directory. Guests and erased people are never part of it.
import { normalizeCode, normalizeSearchText } from 'rifqa-core';
import { ROWS_PER_PAGE } from '../../utils/pagination.js';

const PERSON_COLUMNS = `
  person.id, person.association_id, person.role, person.display_name, person.avatar, person.email,
  person.phone, person.card_number, person.card_status, membership.season_id, membership.team_id,
  team.name AS team_name, team.color AS team_color, membership.committee_id,
  membership.committee_role`;

// LIMIT forces one key lookup per person. A plain join is planned as a scan per person when the
// statistics predate an import, which takes 20 seconds for 10,000 people.
const DIRECTORY = `
  people person
  LEFT JOIN LATERAL (
    SELECT * FROM memberships WHERE (association_id, season_id, person_id) = ($1, $2, person.id)
    LIMIT 1
  ) membership ON true
  LEFT JOIN teams team ON (team.association_id, team.id) = ($1, membership.team_id)
  WHERE person.association_id = $1 AND person.role <> 'guest' AND person.erased_at IS NULL`;

const IS_FORMER = `(membership.person_id IS NULL AND person.role <> 'admin')`;

const SELECT_PEOPLE = `
  SELECT ${PERSON_COLUMNS} FROM ${DIRECTORY}
    AND ($3::text IS NULL OR person.role = $3)
    AND ($4::uuid IS NULL OR membership.team_id = $4)
    AND CASE $5::text
      WHEN 'former' THEN ${IS_FORMER}
      WHEN 'unassigned'
        THEN NOT ${IS_FORMER} AND person.role = 'student' AND membership.team_id IS NULL
      ELSE NOT ${IS_FORMER} AND person.card_status = coalesce($5, person.card_status)
    END
    AND (replace(person.search_name, ' ', '') LIKE ALL ($6) OR person.card_number = $7)
    AND ($8::uuid IS NULL OR (person.search_name, person.id) >
      (SELECT search_name, id FROM people WHERE (association_id, id) = ($1, $8)))
  ORDER BY person.search_name, person.id
  LIMIT ${ROWS_PER_PAGE + 1}`;

const toContainsPattern = (word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** `search` matches a card number, or names as `matchesSearchText` does. `cursor` is a person id. */
export function selectPeople(executor, { associationId, seasonId }, query) {
  const search = query.search ?? '';
  return executor.queryRows(SELECT_PEOPLE, [
    associationId,
    seasonId,
    query.role,
    query.teamId,
    query.status,
    normalizeSearchText(search).split(' ').map(toContainsPattern),
    normalizeCode(search),
    query.cursor,
  ]);
}

export function selectPeopleCounts(executor, { associationId, seasonId }) {
  return executor.queryRow(
    `SELECT count(*) FILTER (WHERE person.role = 'student' AND NOT ${IS_FORMER}) AS student,
            count(*) FILTER (WHERE person.role = 'supervisor' AND NOT ${IS_FORMER}) AS supervisor,
            count(*) FILTER (WHERE person.role = 'admin') AS admin,
            count(*) FILTER (WHERE ${IS_FORMER}) AS former
     FROM ${DIRECTORY}`,
    [associationId, seasonId],
  );
}

/** `seasonId` of the result is null for a person who is not in the season. */
export function selectPerson(executor, { associationId, seasonId }, personId) {
  return executor.queryRow(
    `SELECT ${PERSON_COLUMNS}, person.withdrawn_abilities, membership.balance,
            person.invited_at,
            (SELECT name FROM committees WHERE (association_id, id) = ($1, membership.committee_id))
              AS committee_name,
            (SELECT coalesce(json_object_agg(channel, status), '{}') FROM code_deliveries
             WHERE (association_id, person_id) = ($1, $3)) AS delivery_statuses
     FROM ${DIRECTORY} AND person.id = $3`,
    [associationId, seasonId, personId],
  );
}

/** Returns everyone whom a roster row can refer to, with their team in the season. */
export function selectRosterCandidates(executor, { associationId, seasonId }) {
  return executor.queryRows(
    `SELECT person.id, person.role, person.display_name, person.email, person.phone,
            team.name AS team, membership.person_id IS NOT NULL AS is_in_season
     FROM ${DIRECTORY} AND (person.role <> 'admin' OR membership.person_id IS NOT NULL)
     ORDER BY is_in_season DESC, person.created_at, person.id`,
    [associationId, seasonId],
  );
}
