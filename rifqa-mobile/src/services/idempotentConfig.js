import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Returns a request config whose Idempotency-Key lasts while the calling form is mounted, so that
 * a second submit after a lost response does not create a second record.
 */
export function useIdempotentConfig() {
  const [idempotencyKey] = useState(randomUUID);
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}
