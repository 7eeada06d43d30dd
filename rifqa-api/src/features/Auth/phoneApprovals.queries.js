const MAX_LISTED_APPROVALS = 500;

// $2 is the caller, who decides for their own card. $3 lists the roles that they decide for too.
const IS_DECIDABLE = `
  session.association_id = $1 AND session.is_held AND NOT session.is_superseded
  AND (person.association_id, person.id) = ($1, session.person_id)
  AND (person.id = $2 OR person.role = ANY($3))`;

export function selectPhoneApprovals(executor, caller, roles) {
  return executor.queryRows(
    `SELECT session.id, session.created_at, session.person_id,
            person.display_name, person.avatar, person.role
     FROM sessions session, people person
     WHERE ${IS_DECIDABLE}
     ORDER BY session.created_at DESC, session.id
     LIMIT ${MAX_LISTED_APPROVALS}`,
    [caller.associationId, caller.id, roles],
  );
}

export function lockPhoneApproval(transaction, caller, roles, sessionId) {
  return transaction.queryRow(
    `SELECT session.association_id, session.id AS session_id, session.person_id
     FROM sessions session, people person
     WHERE ${IS_DECIDABLE} AND session.id = $4
     FOR UPDATE OF session`,
    [caller.associationId, caller.id, roles, sessionId],
  );
}

export async function releaseSession(executor, { associationId, sessionId }) {
  await executor.execute(
    'UPDATE sessions SET is_held = false WHERE (association_id, id) = ($1, $2)',
    [associationId, sessionId],
  );
}

export async function releaseAllSessions(executor, { associationId }) {
  await executor.execute(
    'UPDATE sessions SET is_held = false WHERE association_id = $1 AND is_held',
    [associationId],
  );
}

export function selectPhonePolicy(executor, { associationId }) {
  return executor.queryRow('SELECT requires_phone_approval FROM associations WHERE id = $1', [
    associationId,
  ]);
}

export async function updatePhonePolicy(executor, { associationId }, { requiresPhoneApproval }) {
  await executor.execute('UPDATE associations SET requires_phone_approval = $2 WHERE id = $1', [
    associationId,
    requiresPhoneApproval,
  ]);
}
