/** Serialises transactions that share a key. Callers list `keys` in one order, so none deadlock. */
export async function lockCounters(transaction, keys) {
  await transaction.execute(
    'SELECT pg_advisory_xact_lock(hashtextextended(key, 0)) FROM unnest($1::text[]) key',
    [keys],
  );
}

export function selectLiveCounters(executor, keys, now) {
  return executor.queryRows(
    'SELECT key, attempt_count, expires_at FROM attempt_counters WHERE key = ANY($1) AND expires_at > $2',
    [keys, now],
  );
}

export async function incrementCounter(executor, { key, maxAttempts, windowMs, lockoutMs }, now) {
  await executor.execute(
    `INSERT INTO attempt_counters AS counter (key, attempt_count, expires_at) VALUES ($1, 1, $4)
     ON CONFLICT (key) DO UPDATE SET
       attempt_count = CASE WHEN counter.expires_at <= $2 THEN 1 ELSE counter.attempt_count + 1 END,
       expires_at = CASE WHEN counter.expires_at <= $2 THEN $4
                         WHEN counter.attempt_count + 1 = $3 THEN $5
                         ELSE counter.expires_at END`,
    [
      key,
      now,
      maxAttempts,
      new Date(now.getTime() + windowMs),
      new Date(now.getTime() + lockoutMs),
    ],
  );
}

export async function deleteCounters(executor, keys) {
  await executor.execute('DELETE FROM attempt_counters WHERE key = ANY($1)', [keys]);
}

export async function deleteExpiredCounters(executor, now) {
  await executor.execute('DELETE FROM attempt_counters WHERE expires_at <= $1', [now]);
}
