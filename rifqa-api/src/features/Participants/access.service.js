import { commonRefusals, RefusalError } from 'rifqa-core';
import { participantsRefusals } from 'rifqa-core/Participants';
import { recordAudit } from '../../utils/auditLog.js';
import { deletePersonSessions } from '../Auth/auth.queries.js';
import { enqueueAdminInvitation } from '../Auth/invitations.js';
import { deleteCodeDeliveries } from '../CardDistribution/codeDelivery.js';
import { assertFullAdminRemains } from '../Permissions/permissions.service.js';
import { decryptCardCode } from './cardCodes.js';
import { replaceCard } from './cardIssuing.js';
import { changePerson } from './managedPerson.js';
import { selectCard, updateCardStatus } from './participants.queries.js';

function assertCardHolder(person) {
  if (person.role === 'admin') throw new RefusalError(participantsRefusals.ADMIN_HAS_NO_CARD);
}

export function assertActiveCard(person) {
  assertCardHolder(person);
  if (person.cardStatus !== 'active') throw new RefusalError(participantsRefusals.CARD_NOT_ACTIVE);
}

/** Returns `{ cardCode, cardNumber }`. Both are null for an admin. */
export async function loadCard(executor, context, personId) {
  const { cardNumber, cardCodeEncrypted } = await selectCard(executor, context, personId);
  const cardCode = cardCodeEncrypted && decryptCardCode(context.keys, cardCodeEncrypted);
  return { cardCode, cardNumber };
}

export function revealCard(context, personId) {
  return changePerson(context, personId, async (transaction, person) => {
    assertActiveCard(person);
    await recordAudit(transaction, context, { action: 'card.viewed', personId });
    return loadCard(transaction, context, personId);
  });
}

export function reissueCard(context, personId) {
  return changePerson(context, personId, async (transaction, person) => {
    assertCardHolder(person);
    await replaceCard(transaction, context, personId);
    await deletePersonSessions(transaction, context, personId);
    await deleteCodeDeliveries(transaction, context, personId);
    await recordAudit(transaction, context, { action: 'card.reissued', personId });
    return loadCard(transaction, context, personId);
  });
}

/** For an admin, this suspends their email sign-in. */
export function revokeCard(context, personId) {
  return changePerson(context, personId, async (transaction, person) => {
    if (person.cardStatus === 'revoked') return;
    await updateCardStatus(transaction, context, personId, 'revoked');
    await deletePersonSessions(transaction, context, personId);
    if (person.role === 'admin') {
      await assertFullAdminRemains(transaction, context);
      await recordAudit(transaction, context, { action: 'person.suspended', personId });
    } else {
      await deleteCodeDeliveries(transaction, context, personId);
      await recordAudit(transaction, context, { action: 'card.revoked', personId });
    }
  });
}

/** Lifts an admin's suspension, and invites them again if they have not chosen a password yet. */
export function inviteAdmin(context, personId) {
  return changePerson(context, personId, async (transaction, person) => {
    if (person.role !== 'admin') throw new RefusalError(commonRefusals.NOT_FOUND);
    if (person.cardStatus === 'revoked') {
      await updateCardStatus(transaction, context, personId, 'active');
      await recordAudit(transaction, context, { action: 'person.reinstated', personId });
    }
    if (person.invitedAt) {
      await enqueueAdminInvitation(transaction, context, personId);
      await recordAudit(transaction, context, { action: 'person.invited', personId });
    }
  });
}
