import { addDays } from 'date-fns/addDays';
import { DAY_MS, getDayInZone, toZonedDate } from '../../calendar.js';
import { hasPermission } from '../../permissions.js';
import { commonRefusals } from '../../refusals.js';
import { bankRefusals } from './bank.refusals.js';

/** The server replays a request's first result for this long. */
export const IDEMPOTENCY_KEY_TTL_MS = 30 * DAY_MS;

// A purchase is absent because cancelling its order refunds it.
const UNDO_ABILITY_BY_KIND = {
  grant: 'grantCoins',
  counter: 'sellAtCounter',
  fine: 'recordViolations',
  transfer: 'manageFinance',
};

/** Returns ceil(amount × customsRatePct / 100). The rate has at most two decimal places. */
export function computeCustomsFee(amount, customsRatePct) {
  // Integer basis points avoid float error: 375 * 8.8 / 100 evaluates to more than 33.
  const basisPoints = Math.round(customsRatePct * 100);
  return Math.ceil((amount * basisPoints) / 10_000);
}

/** `balanceAfter` is negative when the wallet cannot pay the total. */
export function quoteTransfer(amount, { balance, customsRatePct }) {
  const fee = computeCustomsFee(amount, customsRatePct);
  const total = amount + fee;
  return { amount, customsRatePct, fee, total, balanceAfter: balance - total };
}

/** True when the season is active and its `nextSalaryAt` is not after its last day. */
export function hasUpcomingSalary({ status, nextSalaryAt, endDate, timezone }) {
  return status === 'active' && getDayInZone(nextSalaryAt, timezone) <= endDate;
}

/** Returns the same wall-clock time `salaryEveryDays` after `nextSalaryAt`. */
export function getFollowingSalaryTime({ nextSalaryAt, salaryEveryDays, timezone }) {
  return new Date(addDays(toZonedDate(nextSalaryAt, timezone), salaryEveryDays).getTime());
}

/** An admin can undo any entry, and a supervisor only their own on the season's same day. */
export function canUndo({ person, byId, createdAt, now, timezone }) {
  if (hasPermission(person, 'admin')) return true;
  return (
    hasPermission(person, 'staff') &&
    person.id === byId &&
    getDayInZone(createdAt, timezone) === getDayInZone(now, timezone)
  );
}

/** Returns the refusal that stops `person` from undoing `txn`, or null when they can. */
export function findUndoRefusal({ person, txn, now, timezone }) {
  const ability = UNDO_ABILITY_BY_KIND[txn.kind];
  if (!ability) return bankRefusals.TXN_NOT_UNDOABLE;
  if (!canUndo({ person, byId: txn.by, createdAt: txn.createdAt, now, timezone })) {
    return bankRefusals.UNDO_NOT_ALLOWED;
  }
  if (!hasPermission(person, ability)) return commonRefusals.NOT_ALLOWED;
  return txn.isRefunded ? bankRefusals.TXN_ALREADY_UNDONE : null;
}
