const STAFF_COLUMNS = 'id, role, display_name, avatar, withdrawn_abilities, invited_at';
const IS_ACTIVE_STAFF = `role IN ('admin', 'supervisor') AND card_status = 'active' AND erased_at IS NULL`;

export function selectStaff(executor, { associationId }) {
  return executor.queryRows(
    `SELECT ${STAFF_COLUMNS} FROM people WHERE association_id = $1 AND ${IS_ACTIVE_STAFF}
     ORDER BY role, search_name, id`,
    [associationId],
  );
}

export function lockStaffMember(transaction, { associationId }, personId) {
  return transaction.queryRow(
    `SELECT ${STAFF_COLUMNS} FROM people
     WHERE (association_id, id) = ($1, $2) AND ${IS_ACTIVE_STAFF} FOR NO KEY UPDATE`,
    [associationId, personId],
  );
}

export function updateWithdrawnAbilities(executor, { associationId }, personId, abilities) {
  return executor.queryRow(
    `UPDATE people SET withdrawn_abilities = $3 WHERE (association_id, id) = ($1, $2)
     RETURNING ${STAFF_COLUMNS}`,
    [associationId, personId, abilities],
  );
}

/** Serialises, until commit, the transactions that change who the association's admins are. */
export async function lockAdminRoster(transaction, { associationId }) {
  await transaction.execute(`SELECT pg_advisory_xact_lock(hashtextextended('admins:' || $1, 0))`, [
    associationId,
  ]);
}

/** An invited admin does not count: a mistyped email would leave nobody who can sign in. */
export function selectAnyFullAdmin(executor, { associationId }) {
  return executor.queryRow(
    `SELECT id FROM people
     WHERE association_id = $1 AND ${IS_ACTIVE_STAFF} AND role = 'admin'
       AND withdrawn_abilities = '{}' AND invited_at IS NULL
     LIMIT 1`,
    [associationId],
  );
}
