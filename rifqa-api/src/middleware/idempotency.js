import { createHash } from 'node:crypto';
import { commonRefusals, createFieldError, RefusalError } from 'rifqa-core';
import { IDEMPOTENCY_KEY_TTL_MS } from 'rifqa-core/Bank';

const KEY_PATTERN = /^[\x20-\x7e]{1,200}$/;

/** Returns `{ key, requestHash }`, or null when the request has no Idempotency-Key. */
export function readIdempotency(request, input) {
  const key = request.headers['idempotency-key'];
  if (key === undefined) return null;
  if (!KEY_PATTERN.test(key)) {
    throw createFieldError('Idempotency-Key', 'invalid', 'Must be 1 to 200 ASCII characters');
  }
  const requestHash = createHash('sha256')
    .update(JSON.stringify([request.method, request.path, input.body]))
    .update(input.file?.buffer ?? '')
    .digest();
  return { key, requestHash };
}

function selectStoredResult({ database, associationId, caller }, key) {
  return database.queryRow(
    `SELECT request_hash, response FROM idempotency_keys
     WHERE (association_id, person_id, key) = ($1, $2, $3)`,
    [associationId, caller.id, key],
  );
}

/** True when a request of the caller with Idempotency-Key `key` has committed. */
export async function isRequestCommitted(context, key) {
  return (await selectStoredResult(context, key)) !== null;
}

/** Returns the stored result when the request repeats a committed one, or else throws `error`. */
export async function replayOrRethrow(context, error) {
  const { idempotency } = context;
  const stored = idempotency && (await selectStoredResult(context, idempotency.key));
  if (!stored) throw error;
  if (!stored.requestHash.equals(idempotency.requestHash)) {
    throw new RefusalError(commonRefusals.IDEMPOTENCY_KEY_REUSED);
  }
  return stored.response;
}

/**
 * Runs `callback(transaction)` and commits its result together with the request's key.
 * A repeat always rolls back, on a rule or on the key's unique index, and gets the stored result.
 */
export function runIdempotentTransaction(context, callback) {
  const { database, idempotency, associationId, caller, now } = context;
  if (!idempotency) return database.runTransaction(callback);
  const { key, requestHash } = idempotency;

  return database
    .runTransaction(async (transaction) => {
      const result = await callback(transaction);
      transaction.deferStatement(
        `INSERT INTO idempotency_keys
           (association_id, person_id, key, request_hash, response, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)`,
        [associationId, caller.id, key, requestHash, JSON.stringify(result), now],
      );
      return result;
    })
    .catch((error) => replayOrRethrow(context, error));
}

export async function deleteExpiredIdempotencyKeys(database, now) {
  await database.execute('DELETE FROM idempotency_keys WHERE created_at < $1', [
    new Date(now.getTime() - IDEMPOTENCY_KEY_TTL_MS),
  ]);
}
