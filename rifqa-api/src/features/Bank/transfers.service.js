import { RefusalError } from 'rifqa-core';
import { bankRefusals, computeCustomsFee } from 'rifqa-core/Bank';
import { replayOrRethrow, runIdempotentTransaction } from '../../middleware/idempotency.js';
import { guardRecipientLookup } from '../Auth/attemptLimits.js';
import { findPersonByCard } from '../Participants/cardLookup.js';
import { postCoinTxns } from './ledger.js';
import { selectStudentById } from './recipients.queries.js';

/** A supervisor's card counts as unknown, so that a lookup never confirms a staff sign-in code. */
function findStudentByCard(context, cardCode) {
  return guardRecipientLookup(context, async () => {
    const person = await findPersonByCard(context.database, context, cardCode);
    return person?.role === 'student' ? person : null;
  });
}

/** Returns what the sender may see of a student who can receive their transfer. */
export async function requireRecipient(context, { toCardCode, toPersonId }) {
  const student = toPersonId
    ? await selectStudentById(context.database, context, toPersonId)
    : await findStudentByCard(context, toCardCode);
  if (!student) throw new RefusalError(bankRefusals.RECIPIENT_NOT_FOUND);
  if (student.id === context.caller.id) throw new RefusalError(bankRefusals.TRANSFER_TO_SELF);
  if (student.cardStatus !== 'active') throw new RefusalError(bankRefusals.RECIPIENT_REVOKED);
  const { id, displayName, avatar, teamName, teamColor } = student;
  return { id, displayName, avatar, teamName, teamColor };
}

async function buildTransferEntry(context, { amount, expectedFee, ...recipientKey }) {
  const recipient = await requireRecipient(context, recipientKey);
  const fee = computeCustomsFee(amount, context.season.customsRatePct);
  if (fee !== (expectedFee ?? fee)) throw new RefusalError(bankRefusals.CUSTOMS_CHANGED, { fee });
  return { kind: 'transfer', fromId: context.caller.id, toId: recipient.id, amount, fee };
}

export async function transferCoins(context, transfer) {
  let entry;
  try {
    // Outside the transaction: a failed lookup must stay counted against the sender.
    entry = await buildTransferEntry(context, transfer);
  } catch (error) {
    return replayOrRethrow(context, error);
  }
  return runIdempotentTransaction(context, async (transaction) => {
    const [txn] = await postCoinTxns(transaction, context, [entry]);
    return txn;
  });
}
