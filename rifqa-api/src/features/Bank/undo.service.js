import { RefusalError } from 'rifqa-core';
import { bankRefusals, findUndoRefusal } from 'rifqa-core/Bank';
import { runIdempotentTransaction } from '../../middleware/idempotency.js';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { restoreAllowance } from '../Allowance/allowance.service.js';
import { restoreSaleStock } from '../Counter/counter.queries.js';
import { markViolationUndone } from '../Violations/violations.queries.js';
import { lockWallets, postCoinTxns } from './ledger.js';
import { lockTxn } from './txns.queries.js';

async function revertSideEffects(transaction, context, txn) {
  if (txn.kind === 'counter') await restoreSaleStock(transaction, context, txn.id);
  if (txn.kind === 'fine') await markViolationUndone(transaction, context, txn.id);
  // A prize comes from its committee's budget, which the refund's committeeId restores.
  if (txn.kind === 'grant' && !txn.committeeId) {
    const spending = { supervisorId: txn.by, spentAt: txn.createdAt, coins: txn.amount };
    await restoreAllowance(transaction, context, spending);
  }
}

async function assertCoinsUnspent(transaction, context, { fromId, toId, amount }) {
  const balances = await lockWallets(transaction, context, [fromId, toId].filter(Boolean));
  const balance = balances.get(toId);
  if (balance < amount) {
    throw new RefusalError(bankRefusals.COINS_ALREADY_SPENT, { amount, balance });
  }
}

/** Posts and returns the refund that reverses CoinTxn `txnId`. A transfer's fee is not refunded. */
export function undoTxn(context, txnId) {
  const { caller, now, season } = context;
  return runIdempotentTransaction(context, async (transaction) => {
    const txn = requireFound(await lockTxn(transaction, context, txnId));
    const refusal = findUndoRefusal({ person: caller, txn, now, timezone: season.timezone });
    if (refusal) throw new RefusalError(refusal);

    await revertSideEffects(transaction, context, txn);
    if (txn.toId) await assertCoinsUnspent(transaction, context, txn);
    const { fromId, toId, amount, note, committeeId } = txn;
    const [refund] = await postCoinTxns(transaction, context, [
      { kind: 'refund', fromId: toId, toId: fromId, amount, note, committeeId, refundOfId: txnId },
    ]);
    await recordAudit(transaction, context, {
      action: 'coinTxn.undone',
      targetId: txnId,
      personId: fromId ?? toId,
      details: { kind: txn.kind, amount },
    });
    return refund;
  });
}
