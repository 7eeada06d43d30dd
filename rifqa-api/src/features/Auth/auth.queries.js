const SELECT_ACTIVE_ADMIN = `
  SELECT person.association_id, person.id, person.role, person.email, person.password_hash,
         person.withdrawn_abilities, association.name AS association_name
  FROM people person
  JOIN associations association ON association.id = person.association_id
  WHERE person.role = 'admin' AND person.card_status = 'active' AND person.email IS NOT NULL`;

/**
 * The instant at which the code of `person` expires. A season ends with its last day or its closing,
 * whichever is first. A card that was never in a season counts from its holder's creation.
 */
export const CODE_EXPIRY_SQL = `
  CASE person.role
    WHEN 'admin' THEN 'infinity'
    WHEN 'guest' THEN person.guest_expires_at
    ELSE interval '720 hours' + coalesce(
      (SELECT max(least((season.end_date + 1)::timestamp AT TIME ZONE season.timezone, season.closed_at))
       FROM memberships membership
       JOIN seasons season
         ON (season.association_id, season.id) = (membership.association_id, membership.season_id)
       WHERE (membership.association_id, membership.person_id) = (person.association_id, person.id)),
      person.created_at)
  END`;

const SELECT_CARD_HOLDER = `
  SELECT person.association_id, person.id,
         association.requires_phone_approval AND person.role <> 'guest' AS requires_phone_approval
  FROM people person
  JOIN associations association ON association.id = person.association_id
  WHERE person.card_code_hash = $1 AND person.card_status = 'active' AND person.role <> 'admin'
    AND ${CODE_EXPIRY_SQL} > $2`;

export function selectCardHolder(executor, cardCodeHash, now) {
  return executor.queryRow(SELECT_CARD_HOLDER, [cardCodeHash, now]);
}

export function lockCardHolder(transaction, cardCodeHash, now) {
  return transaction.queryRow(`${SELECT_CARD_HOLDER} FOR NO KEY UPDATE OF person`, [
    cardCodeHash,
    now,
  ]);
}

export function selectAdminByEmail(executor, email) {
  return executor.queryRow(`${SELECT_ACTIVE_ADMIN} AND person.email = $1`, [email]);
}

const SELECT_ADMIN_BY_ID = `${SELECT_ACTIVE_ADMIN} AND (person.association_id, person.id) = ($1, $2)`;

export function selectAdmin(executor, { associationId }, personId) {
  return executor.queryRow(SELECT_ADMIN_BY_ID, [associationId, personId]);
}

export function lockAdmin(transaction, { associationId }, personId) {
  return transaction.queryRow(`${SELECT_ADMIN_BY_ID} FOR NO KEY UPDATE OF person`, [
    associationId,
    personId,
  ]);
}

export async function markAdminInvited(executor, { associationId, now }, personId) {
  await executor.execute(
    `UPDATE people SET invited_at = $3
     WHERE (association_id, id) = ($1, $2) AND password_hash IS NULL`,
    [associationId, personId, now],
  );
}

export async function updatePasswordHash(executor, admin, passwordHash) {
  await executor.execute(
    'UPDATE people SET password_hash = $3, invited_at = NULL WHERE (association_id, id) = ($1, $2)',
    [admin.associationId, admin.id, passwordHash],
  );
}

export function selectProfile(executor, { associationId, id, teamId }) {
  return executor.queryRow(
    `SELECT person.display_name, person.avatar, person.card_number, person.guest_expires_at,
            team.name AS team_name, team.color AS team_color,
            association.id AS association_id, association.name AS association_name
     FROM people person
     JOIN associations association ON association.id = $1
     LEFT JOIN teams team ON (team.association_id, team.id) = ($1, $3)
     WHERE (person.association_id, person.id) = ($1, $2)`,
    [associationId, id, teamId],
  );
}

/** Signs a person out on every installation, except in the session `keptSessionId`. */
export async function deletePersonSessions(
  executor,
  { associationId },
  personId,
  keptSessionId = null,
) {
  await executor.execute(
    'DELETE FROM sessions WHERE (association_id, person_id) = ($1, $2) AND id IS DISTINCT FROM $3',
    [associationId, personId, keptSessionId],
  );
}
