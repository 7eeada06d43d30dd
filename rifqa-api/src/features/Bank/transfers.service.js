import { RefusalError } from 'rifqa-core';
import { bankRefusals, computeCustomsFee } from 'rifqa-core/Bank';
import { awaitPipeline } from '../../config/pipeline.js';
import { replayOrRethrow, runIdempotentTransaction } from '../../middleware/idempotency.js';
import { assertCardLookupsAllowed, countUnknownCard } from '../Auth/attemptLimits.js';
import { findPersonByCard } from '../Participants/cardLookup.js';
import { postCoinTxns } from './ledger.js';
import { selectStudentById } from './recipients.queries.js';

/** A supervisor's card counts as unknown, so that a lookup never confirms a staff sign-in code. */
async function requireStudent(context, { toCardCode, toPersonId }) {
  if (toPersonId) {
    const student = await selectStudentById(context.database, context, toPersonId);
    if (student) return student;
  } else {
    const person = await findPersonByCard(context.database, context, toCardCode);
    if (person?.role === 'student') return person;
    await countUnknownCard(context);
  }
  throw new RefusalError(bankRefusals.RECIPIENT_NOT_FOUND);
}

async function assertCanReceive(executor, context, student, { toPersonId }) {
  if (!toPersonId) await assertCardLookupsAllowed(executor, context);
  if (student.id === context.caller.id) throw new RefusalError(bankRefusals.TRANSFER_TO_SELF);
  if (student.cardStatus !== 'active') throw new RefusalError(bankRefusals.RECIPIENT_REVOKED);
}

/** Returns what the sender may see of a student who can receive their transfer. */
export async function requireRecipient(context, recipientKey) {
  const student = await requireStudent(context, recipientKey);
  await assertCanReceive(context.database, context, student, recipientKey);
  const { id, displayName, avatar, teamName, teamColor } = student;
  return { id, displayName, avatar, teamName, teamColor };
}

async function postTransfer(transaction, context, student, { amount, expectedFee }) {
  const fee = computeCustomsFee(amount, context.season.customsRatePct);
  if (fee !== (expectedFee ?? fee)) throw new RefusalError(bankRefusals.CUSTOMS_CHANGED, { fee });
  const [txn] = await postCoinTxns(transaction, context, [
    { kind: 'transfer', fromId: context.caller.id, toId: student.id, amount, fee },
  ]);
  return txn;
}

export async function transferCoins(context, transfer) {
  let student;
  try {
    // Outside the transaction: a failed lookup must stay counted against the sender.
    student = await requireStudent(context, transfer);
  } catch (error) {
    return replayOrRethrow(context, error);
  }
  return runIdempotentTransaction(context, async (transaction) => {
    const [, txn] = await awaitPipeline([
      assertCanReceive(transaction, context, student, transfer),
      postTransfer(transaction, context, student, transfer),
    ]);
    return txn;
  });
}
