export function selectCardHolder(executor, cardCodeHash) {
  return executor.queryRow(
    `SELECT association_id, id FROM people
     WHERE card_code_hash = $1 AND card_status = 'active' AND role <> 'admin'`,
    [cardCodeHash],
  );
}

export function selectAdminByEmail(executor, email) {
  return executor.queryRow(
    `SELECT association_id, id, password_hash FROM people
     WHERE email = $1 AND role = 'admin' AND card_status = 'active'`,
    [email],
  );
}

export function selectProfile(executor, { associationId, id, teamId }) {
  return executor.queryRow(
    `SELECT person.display_name, person.avatar, person.card_number,
            team.name AS team_name, team.color AS team_color,
            association.id AS association_id, association.name AS association_name
     FROM people person
     JOIN associations association ON association.id = $1
     LEFT JOIN teams team ON (team.association_id, team.id) = ($1, $3)
     WHERE (person.association_id, person.id) = ($1, $2)`,
    [associationId, id, teamId],
  );
}

export function insertSession(executor, person, now) {
  return executor.queryRow(
    'INSERT INTO sessions (association_id, person_id, created_at) VALUES ($1, $2, $3) RETURNING id',
    [person.associationId, person.id, now],
  );
}

export async function deleteSession(executor, { associationId }, sessionId) {
  await executor.execute('DELETE FROM sessions WHERE (association_id, id) = ($1, $2)', [
    associationId,
    sessionId,
  ]);
}

/** Signs a person out on every installation. */
export async function deletePersonSessions(executor, { associationId }, personId) {
  await executor.execute('DELETE FROM sessions WHERE (association_id, person_id) = ($1, $2)', [
    associationId,
    personId,
  ]);
}
