import { createHash } from 'node:crypto';
import { commonRefusals, createFieldError, RefusalError } from 'rifqa-core';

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

/**
 * Runs `callback(transaction)` and commits its result together with the request's key.
 * A repeat always rolls back, on a rule or on the key's unique index, and gets the stored result.
 */
export async function runIdempotentTransaction(context, callback) {
  const { database, idempotency, associationId, caller, now } = context;
  if (!idempotency) return database.runTransaction(callback);
  const primaryKey = [associationId, caller.id, idempotency.key];

  try {
    return await database.runTransaction(async (transaction) => {
      const result = await callback(transaction);
      await transaction.execute(
        `INSERT INTO idempotency_keys
           (association_id, person_id, key, request_hash, response, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)`,
        [...primaryKey, idempotency.requestHash, JSON.stringify(result), now],
      );
      return result;
    });
  } catch (error) {
    const stored = await database.queryRow(
      `SELECT request_hash, response FROM idempotency_keys
       WHERE (association_id, person_id, key) = ($1, $2, $3)`,
      primaryKey,
    );
    if (!stored) throw error;
    if (!stored.requestHash.equals(idempotency.requestHash)) {
      throw new RefusalError(commonRefusals.IDEMPOTENCY_KEY_REUSED);
    }
    return stored.response;
  }
}
