import { HOUR_MS, RefusalError } from 'rifqa-core';
import { getGuestCodeStatus, guestsRefusals } from 'rifqa-core/Guests';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { deletePersonSessions } from '../Auth/auth.queries.js';
import { deleteCodeDeliveries, enqueueCodeDelivery } from '../CardDistribution/codeDelivery.js';
import { decryptCardCode, generateCard } from '../Participants/cardCodes.js';
import * as queries from './guests.queries.js';

const getDefaultName = (request) =>
  request.acceptsLanguages('en', 'ar') === 'ar' ? 'زائر' : 'Guest';

export function createGuestCode(context, { hours, displayName }) {
  const card = generateCard(context.keys);
  return context.database.runTransaction(async (transaction) => {
    const guest = await queries.insertGuest(transaction, context, {
      card,
      displayName: displayName ?? getDefaultName(context.request),
      expiresAt: new Date(context.now.getTime() + hours * HOUR_MS),
    });
    await recordAudit(transaction, context, {
      action: 'guestCode.created',
      personId: guest.id,
      details: { hours },
    });
    return { ...guest, code: card.cardCode };
  });
}

/** `code` is null once the guest code has ended. */
export async function getGuestCode(context, guestId) {
  const { cardCodeEncrypted, ...guest } = requireFound(
    await queries.selectGuest(context.database, context, guestId),
  );
  const isActive = getGuestCodeStatus(guest, context.now) === 'active';
  return { ...guest, code: isActive ? decryptCardCode(context.keys, cardCodeEncrypted) : null };
}

export async function sendGuestCode(context, guestId, { channel, language, ...contact }) {
  await context.database.runTransaction(async (transaction) => {
    const guest = requireFound(await queries.selectGuest(transaction, context, guestId));
    if (getGuestCodeStatus(guest, context.now) !== 'active') {
      throw new RefusalError(guestsRefusals.GUEST_CODE_ENDED);
    }
    await queries.updateGuestContact(transaction, context, guestId, contact);
    await enqueueCodeDelivery(transaction, context, { personIds: [guestId], channel, language });
    await recordAudit(transaction, context, {
      action: 'guestCode.sent',
      personId: guestId,
      details: { channel },
    });
  });
}

export async function revokeGuestCode(context, guestId) {
  await context.database.runTransaction(async (transaction) => {
    requireFound(await queries.revokeGuest(transaction, context, guestId));
    await deletePersonSessions(transaction, context, guestId);
    await deleteCodeDeliveries(transaction, context, guestId);
    await recordAudit(transaction, context, { action: 'guestCode.revoked', personId: guestId });
  });
}
