import { RefusalError } from 'rifqa-core';
import { findViolationUndoRefusal } from 'rifqa-core/Violations';
import { runIdempotentTransaction } from '../../middleware/idempotency.js';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { assertWithinCap } from '../Allowance/allowance.service.js';
import { lockWallets, postCoinTxns } from '../Bank/ledger.js';
import { assertChargeableStudent } from '../Counter/payer.js';
import { insertViolation, lockViolation, updateViolationUndoneAt } from './violations.queries.js';

/** Takes `dueCoins`, capped at the balance. `txnId` is null when nothing was taken. */
async function collectFine(transaction, context, { personId, type, dueCoins }) {
  const balances = await lockWallets(transaction, context, [personId]);
  const fineCoins = Math.min(dueCoins, balances.get(personId));
  if (fineCoins === 0) return { fineCoins, txnId: null };
  const [txn] = await postCoinTxns(transaction, context, [
    { kind: 'fine', fromId: personId, amount: fineCoins, note: type },
  ]);
  return { fineCoins, txnId: txn.id };
}

export function createViolation(context, { personId, type, fineCoins: dueCoins }) {
  return runIdempotentTransaction(context, async (transaction) => {
    await assertChargeableStudent(transaction, context, personId);
    await assertWithinCap(transaction, context, 'fine', dueCoins);
    const violation = { personId, type, dueCoins };
    const fine = await collectFine(transaction, context, violation);
    return insertViolation(transaction, context, { ...violation, ...fine });
  });
}

export function undoViolation(context, violationId) {
  const { caller: person, now, season } = context;
  return runIdempotentTransaction(context, async (transaction) => {
    const violation = requireFound(await lockViolation(transaction, context, violationId));
    const refusal = findViolationUndoRefusal({ person, violation, now, timezone: season.timezone });
    if (refusal) throw new RefusalError(refusal);

    const { personId, type, fineCoins, txnId } = violation;
    if (txnId) {
      await postCoinTxns(transaction, context, [
        { kind: 'refund', toId: personId, amount: fineCoins, refundOfId: txnId, note: type },
      ]);
    }
    await recordAudit(transaction, context, {
      action: 'violation.undone',
      targetId: violationId,
      personId,
      details: { amount: fineCoins },
    });
    return updateViolationUndoneAt(transaction, context, violationId);
  });
}
