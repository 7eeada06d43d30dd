import { RefusalError } from 'rifqa-core';
import { authRefusals } from 'rifqa-core/Auth';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { assertHoldsAbilitiesOf } from '../Permissions/permissions.service.js';
import { markAdminInvited, selectAdmin } from './auth.queries.js';
import { createPasswordLink } from './passwordLinks.js';
import { enqueuePasswordMail } from './passwordMail.js';

/** Queues the mail with which the admin `personId` chooses a password. */
export async function enqueueAdminInvitation(transaction, context, personId) {
  await markAdminInvited(transaction, context, personId);
  await enqueuePasswordMail(transaction, {
    associationId: context.associationId,
    personId,
    purpose: 'invitation',
  });
}

/** Returns `{ url }`, for an invitation that cannot go by mail. The link signs its holder in. */
export async function createInvitationLink(context, personId) {
  const admin = requireFound(await selectAdmin(context.database, context, personId));
  if (admin.passwordHash) throw new RefusalError(authRefusals.INVITATION_ALREADY_ACCEPTED);
  assertHoldsAbilitiesOf(context.caller, admin);
  await recordAudit(context.database, context, { action: 'invitation.linkCreated', personId });
  return { url: createPasswordLink(context, admin, 'invitation') };
}
