import { isCardNumber, normalizeCode } from 'rifqa-core';
import { hashCardCode } from './cardCodes.js';

const SELECT_SEASON_MEMBER = `
  SELECT person.id, person.display_name, person.avatar, person.role, person.card_number,
         person.card_status, membership.team_id, team.name AS team_name, team.color AS team_color
  FROM people person
  JOIN memberships membership
    ON (membership.association_id, membership.season_id, membership.person_id) = ($1, $2, person.id)
  LEFT JOIN teams team ON (team.association_id, team.id) = ($1, membership.team_id)
  WHERE person.association_id = $1`;
const SELECT_BY_CARD_NUMBER = `${SELECT_SEASON_MEMBER} AND person.card_number = $3`;
const SELECT_BY_CARD_CODE = `${SELECT_SEASON_MEMBER} AND person.card_code_hash = $3`;

/** Returns the season's member who holds the card, revoked or not, or null. */
export function findPersonByCard(executor, { associationId, seasonId, keys }, codeOrNumber) {
  const text = normalizeCode(codeOrNumber);
  return isCardNumber(text)
    ? executor.queryRow(SELECT_BY_CARD_NUMBER, [associationId, seasonId, text])
    : executor.queryRow(SELECT_BY_CARD_CODE, [associationId, seasonId, hashCardCode(keys, text)]);
}
