import { dayField } from 'rifqa-core/fields';

const daySchema = dayField();

/** The wallet whose side of `txn` a season-wide list shows. */
export const getDefaultOwnerId = (txn) => txn.fromId ?? txn.toId;

/** Returns the signed change that `txn` made to the wallet of `ownerId`. */
export function getBalanceChange(txn, ownerId) {
  return txn.toId === ownerId ? txn.amount : -(txn.amount + txn.fee);
}

function getTitleKey(txn, ownerId) {
  if (txn.kind === 'transfer') return txn.toId === ownerId ? 'transferIn' : 'transferOut';
  if (txn.kind === 'refund') return `refund.${txn.refundOfKind}`;
  return txn.committeeId ? 'prize' : txn.kind;
}

export function describeTxnTitle(t, txn, ownerId) {
  const { fromName, toName, byName } = txn;
  return t(`bank.txnTitles.${getTitleKey(txn, ownerId)}`, { fromName, toName, byName });
}

/** A salary's note is the day on which it fell due, which matters only when it was paid later. */
export function describeTxnNote(t, txn, { formatDay, getDay }) {
  if (txn.kind !== 'salary' || !daySchema.safeParse(txn.note).success) return txn.note;
  if (txn.note === getDay(txn.createdAt)) return null;
  return t('bank.salaryFor', { day: formatDay(txn.note, 'd MMMM') });
}
