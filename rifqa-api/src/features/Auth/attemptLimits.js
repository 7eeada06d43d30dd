import { createHash } from 'node:crypto';
import { commonRefusals, DAY_MS, MINUTE_MS, RefusalError } from 'rifqa-core';
import * as queries from './attemptLimits.queries.js';

const CONSECUTIVE_FAILURE_LIMIT = {
  maxAttempts: 3,
  windowMs: DAY_MS,
  lockoutMs: MINUTE_MS,
  isResetBySuccess: true,
};

/** A success never resets a ceiling: a client with one valid code could otherwise guess forever. */
function defineCeiling(maxAttempts, durationMs) {
  return { maxAttempts, windowMs: durationMs, lockoutMs: durationMs, isResetBySuccess: false };
}

/** Reaching `maxAttempts` within `windowMs` locks the subject out for `lockoutMs`. */
export const ATTEMPT_LIMITS = {
  signInByAddress: defineCeiling(500, 30 * MINUTE_MS),
  signInByInstallation: CONSECUTIVE_FAILURE_LIMIT,
  signInByEmail: CONSECUTIVE_FAILURE_LIMIT,
  passwordChangeByPerson: CONSECUTIVE_FAILURE_LIMIT,
  passwordResetByAddress: defineCeiling(30, 15 * MINUTE_MS),
  passwordResetByEmail: defineCeiling(3, 15 * MINUTE_MS),
  recipientBySender: defineCeiling(20, 10 * MINUTE_MS),
};

/** Returns the counter of `subject` under ATTEMPT_LIMITS[limitName]. */
export function describeCounter(limitName, subject) {
  const subjectHash = createHash('sha256').update(subject).digest('base64url');
  return { ...ATTEMPT_LIMITS[limitName], key: `${limitName}:${subjectHash}` };
}

const listKeys = (counters) => counters.map((counter) => counter.key);

/** Returns the seconds until none of `counters` is locked out, or 0. */
async function getLockoutSeconds(executor, counters, now) {
  const rows = await queries.selectLiveCounters(executor, listKeys(counters), now);
  const remainingDurationsMs = rows.map((row) => {
    const { maxAttempts, lockoutMs } = counters.find((counter) => counter.key === row.key);
    return row.attemptCount < maxAttempts ? 0 : Math.min(row.expiresAt - now, lockoutMs);
  });
  return Math.ceil(Math.max(0, ...remainingDurationsMs) / 1000);
}

async function assertNotLockedOut(executor, counters, now) {
  const retryAfter = await getLockoutSeconds(executor, counters, now);
  if (retryAfter > 0) throw new RefusalError(commonRefusals.TOO_MANY_ATTEMPTS, { retryAfter });
}

/** Runs `update(transaction)` with exclusive access to `counters`, or throws TOO_MANY_ATTEMPTS. */
function updateCounters({ database, now }, counters, update) {
  return database.runTransaction(async (transaction) => {
    await queries.lockCounters(transaction, listKeys(counters));
    await assertNotLockedOut(transaction, counters, now);
    return update(transaction);
  });
}

/** Counts one attempt and returns the seconds of the lockout that it started, or 0. */
export function countAttempt(context, counters) {
  return updateCounters(context, counters, async (transaction) => {
    for (const counter of counters) {
      await queries.incrementCounter(transaction, counter, context.now);
    }
    return getLockoutSeconds(transaction, counters, context.now);
  });
}

/**
 * Returns the truthy result of `verify()`. A falsy one is counted and thrown as `createError()`.
 * The lockout is checked again under a lock before either outcome is revealed, so parallel requests
 * learn no more than sequential ones, and `verify` holds no connection while it hashes.
 */
export async function guardAttempt(context, { counters, verify, createError }) {
  await assertNotLockedOut(context.database, counters, context.now);
  const result = await verify();
  if (!result) {
    const retryAfter = await countAttempt(context, counters);
    const error = createError();
    if (retryAfter > 0) error.details.retryAfter = retryAfter;
    throw error;
  }
  const resetKeys = listKeys(counters.filter((counter) => counter.isResetBySuccess));
  await updateCounters(context, counters, (transaction) =>
    queries.deleteCounters(transaction, resetKeys),
  );
  return result;
}

const listCardLookupCounters = ({ caller }) => [describeCounter('recipientBySender', caller.id)];

/** Throws TOO_MANY_ATTEMPTS past the caller's limit. It uses the pool: call it outside a transaction. */
export async function countUnknownCard(context) {
  await countAttempt(context, listCardLookupCounters(context));
}

/** Call it after a lookup found a card and before revealing that, so that parallel misses count. */
export function assertCardLookupsAllowed(executor, context) {
  return assertNotLockedOut(executor, listCardLookupCounters(context), context.now);
}
