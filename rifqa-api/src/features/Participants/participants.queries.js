import { commonRefusals, normalizeSearchText, RefusalError } from 'rifqa-core';

/** Serialises changes to the season's roster, and keeps the season from closing before commit. */
export async function lockRoster(transaction, { associationId, seasonId }) {
  const season = await transaction.queryRow(
    `SELECT id FROM seasons WHERE (association_id, id, status) = ($1, $2, 'active')
     FOR NO KEY UPDATE`,
    [associationId, seasonId],
  );
  if (!season) throw new RefusalError(commonRefusals.NO_ACTIVE_SEASON);
}

export async function lockPerson(transaction, { associationId }, personId) {
  await transaction.execute(
    'SELECT FROM people WHERE (association_id, id) = ($1, $2) FOR NO KEY UPDATE',
    [associationId, personId],
  );
}

export function selectCard(executor, { associationId }, personId) {
  return executor.queryRow(
    'SELECT card_number, card_code_encrypted FROM people WHERE (association_id, id) = ($1, $2)',
    [associationId, personId],
  );
}

export function insertAdmin(executor, { associationId, now }, admin) {
  const { displayName, email, phone, withdrawnAbilities } = admin;
  const searchName = normalizeSearchText(displayName);
  return executor.queryRow(
    `INSERT INTO people (association_id, role, display_name, search_name, email, phone,
                         withdrawn_abilities, created_at)
     VALUES ($1, 'admin', $2, $3, $4, $5, $6, $7) RETURNING id`,
    [associationId, displayName, searchName, email, phone, withdrawnAbilities, now],
  );
}

/** Only an admin keeps a password, and only others keep a card. */
export async function updatePerson(executor, { associationId }, person) {
  const { id, role, displayName, email, phone, withdrawnAbilities } = person;
  const searchName = normalizeSearchText(displayName);
  await executor.execute(
    `UPDATE people
     SET role = $3, display_name = $4, search_name = $5, email = $6, phone = $7,
         withdrawn_abilities = $8,
         password_hash = CASE WHEN $3 = 'admin' THEN password_hash END,
         invited_at = CASE WHEN $3 = 'admin' THEN invited_at END,
         card_number = CASE WHEN $3 <> 'admin' THEN card_number END,
         card_code_hash = CASE WHEN $3 <> 'admin' THEN card_code_hash END,
         card_code_encrypted = CASE WHEN $3 <> 'admin' THEN card_code_encrypted END
     WHERE (association_id, id) = ($1, $2)`,
    [associationId, id, role, displayName, searchName, email, phone, withdrawnAbilities],
  );
}

export async function updateCardStatus(executor, { associationId }, personId, cardStatus) {
  await executor.execute(
    'UPDATE people SET card_status = $3 WHERE (association_id, id) = ($1, $2)',
    [associationId, personId, cardStatus],
  );
}

/** Adds `people` (`{ id, teamId?, committeeId?, committeeRole? }`) to the season, or moves them. */
export async function upsertMemberships(executor, { associationId, seasonId, now }, people) {
  await executor.execute(
    `INSERT INTO memberships
       (association_id, season_id, joined_at, person_id, team_id, committee_id, committee_role)
     SELECT $1, $2, $3, * FROM unnest($4::uuid[], $5::uuid[], $6::uuid[], $7::text[])
     ON CONFLICT (association_id, season_id, person_id) DO UPDATE
       SET team_id = excluded.team_id, committee_id = excluded.committee_id,
           committee_role = excluded.committee_role`,
    [
      associationId,
      seasonId,
      now,
      people.map((person) => person.id),
      people.map((person) => person.teamId),
      people.map((person) => person.committeeId),
      people.map((person) => (person.committeeId ? (person.committeeRole ?? 'member') : null)),
    ],
  );
}

export async function deleteMembership(executor, { associationId, seasonId }, personId) {
  await executor.execute(
    'DELETE FROM memberships WHERE (association_id, season_id, person_id) = ($1, $2, $3)',
    [associationId, seasonId, personId],
  );
}

/** Attendance and excuses refer to the person, so no foreign key protects their membership. */
export async function hasActivityRecords(executor, { associationId, seasonId }, personId) {
  const activity = await executor.queryRow(
    `SELECT id FROM activities WHERE (association_id, season_id) = ($1, $2) AND id IN (
       SELECT activity_id FROM attendance WHERE (association_id, person_id) = ($1, $3)
       UNION ALL
       SELECT activity_id FROM excuses WHERE (association_id, person_id) = ($1, $3))
     LIMIT 1`,
    [associationId, seasonId, personId],
  );
  return activity !== null;
}
