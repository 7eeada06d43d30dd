import { findUndoRefusal } from '../Bank/index.js';

/** A violation is undone under the rules of a fine, also when it took no coins. */
export function findViolationUndoRefusal({ person, violation, now, timezone }) {
  const { by, at, undoneAt } = violation;
  const txn = { kind: 'fine', by, createdAt: at, isRefunded: Boolean(undoneAt) };
  return findUndoRefusal({ person, txn, now, timezone });
}
