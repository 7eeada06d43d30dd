import { RefusalError } from 'rifqa-core';
import { cardDistributionRefusals, PRINT_BATCH_SIZE } from 'rifqa-core/CardDistribution';
import { canManagePerson } from 'rifqa-core/Participants';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { signPrintedToken } from '../Card/qrToken.js';
import { assertActiveCard } from '../Participants/access.service.js';
import { decryptCardCode } from '../Participants/cardCodes.js';
import { changePerson } from '../Participants/managedPerson.js';
import { assertSeasonTeams } from '../Teams/teams.service.js';
import * as queries from './cardDistribution.queries.js';
import { enqueueCodeDelivery } from './codeDelivery.js';

async function assertAudience(context, { teamId, personIds }) {
  if (teamId) await assertSeasonTeams(context.database, context, [teamId]);
  if (!personIds) return;
  const memberCount = await queries.countSeasonMembers(context.database, context, personIds);
  requireFound(memberCount === new Set(personIds).size);
}

/** A card holds the public number and its QR. Only a slip holds the sign-in code. */
function toPrintItem(
  { keys, seasonId },
  kind,
  { cardCodeEncrypted, withdrawnAbilities, ...holder },
) {
  if (kind === 'slips') return { ...holder, cardCode: decryptCardCode(keys, cardCodeEncrypted) };
  const { id: personId, cardNumber } = holder;
  return { ...holder, qrToken: signPrintedToken(keys, { personId, seasonId, cardNumber }) };
}

export async function createCardPrint(context, { kind, cursor, ...audience }) {
  await assertAudience(context, audience);
  const offset = Number(cursor ?? 0);
  const holders = await queries.selectCardHolders(context.database, context, audience, offset);
  const items = holders
    .slice(0, PRINT_BATCH_SIZE)
    .filter((holder) => kind === 'cards' || canManagePerson(context.caller, holder))
    .map((holder) => toPrintItem(context, kind, holder));
  const details = { count: items.length };
  await recordAudit(
    context.database,
    context,
    kind === 'slips'
      ? { action: 'card.slipsPrinted', details }
      : { action: 'card.printed', details },
  );
  const hasMore = holders.length > PRINT_BATCH_SIZE;
  return { items, nextCursor: hasMore ? String(offset + PRINT_BATCH_SIZE) : null };
}

export function sendCode(context, personId, { channel, language }) {
  return changePerson(context, personId, async (transaction, person) => {
    assertActiveCard(person);
    if (!(channel === 'mail' ? person.email : person.phone)) {
      throw new RefusalError(cardDistributionRefusals.NO_DELIVERY_ADDRESS);
    }
    const delivery = { personIds: [personId], channel, language };
    const queuedCount = await enqueueCodeDelivery(transaction, context, delivery);
    const details = { channel };
    await recordAudit(transaction, context, { action: 'card.codeSent', personId, details });
    return { queuedCount };
  });
}

export async function sendCodes(context, request) {
  await assertAudience(context, request);
  return context.database.runTransaction(async (transaction) => {
    const personIds = await queries.selectRecipientIds(transaction, context, request);
    const queuedCount = await enqueueCodeDelivery(transaction, context, { ...request, personIds });
    const details = { channel: request.channel, count: queuedCount };
    await recordAudit(transaction, context, { action: 'card.codesSent', details });
    return { queuedCount };
  });
}

export async function getDeliveryProgress(context, query) {
  await assertAudience(context, query);
  return {
    counts: await queries.selectDeliveryCounts(context.database, context, query),
    failures: await queries.selectDeliveryFailures(context.database, context, query),
  };
}
