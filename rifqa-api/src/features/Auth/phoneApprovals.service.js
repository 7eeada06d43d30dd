import { hasPermission } from 'rifqa-core';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import * as queries from './phoneApprovals.queries.js';
import { deleteSession } from './sessions.queries.js';

/** Returns the roles whose held phones `caller` decides, besides those of their own card. */
function listDecidableRoles(caller) {
  if (!hasPermission(caller, 'approvePhones')) return [];
  return caller.role === 'admin' ? ['student', 'supervisor'] : ['student'];
}

export function listPhoneApprovals({ database, caller }) {
  return queries.selectPhoneApprovals(database, caller, listDecidableRoles(caller));
}

/** Approval lifts the hold on the session `sessionId`, and rejection ends the session. */
export function decidePhoneApproval(context, sessionId, { status }) {
  const { database, caller } = context;
  const isApproved = status === 'approved';
  return database.runTransaction(async (transaction) => {
    const session = requireFound(
      await queries.lockPhoneApproval(transaction, caller, listDecidableRoles(caller), sessionId),
    );
    if (isApproved) await queries.releaseSession(transaction, session);
    else await deleteSession(transaction, session);
    await recordAudit(transaction, context, {
      action: isApproved ? 'phone.approved' : 'phone.rejected',
      personId: session.personId,
    });
    return { id: sessionId, status };
  });
}

/** Turning approval off also releases the phones that are waiting for it. */
export function setPhonePolicy(context, policy) {
  return context.database.runTransaction(async (transaction) => {
    await queries.updatePhonePolicy(transaction, context, policy);
    if (!policy.requiresPhoneApproval) await queries.releaseAllSessions(transaction, context);
    await recordAudit(transaction, context, {
      action: policy.requiresPhoneApproval ? 'phonePolicy.enabled' : 'phonePolicy.disabled',
    });
    return policy;
  });
}
