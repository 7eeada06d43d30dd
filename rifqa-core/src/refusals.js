/** An expected failure. The API answers `{ code, message, ...details }` with `status`. */
export class RefusalError extends Error {
  constructor({ status, code, message }, details = {}) {
    super(message);
    this.name = 'RefusalError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Expands `{ code: [status, message] }` to `{ code: { code, status, message } }`. */
export function defineRefusals(definitions) {
  return Object.fromEntries(
    Object.entries(definitions).map(([code, [status, message]]) => [
      code,
      { code, status, message },
    ]),
  );
}

export const commonRefusals = defineRefusals({
  NOT_SIGNED_IN: [401, 'Not signed in'],
  NOT_ALLOWED: [403, 'Not allowed'],
  NOT_FOUND: [404, 'Not found'],
  ALREADY_EXISTS: [409, 'Already exists'],
  STILL_IN_USE: [409, 'Other records refer to this record'],
  NO_ACTIVE_SEASON: [409, 'No season is active'],
  INSUFFICIENT_BALANCE: [409, 'Not enough coins'],
  TOO_LARGE: [413, 'Request too large'],
  INVALID_INPUT: [422, 'Invalid input'],
  IDEMPOTENCY_KEY_REUSED: [422, 'Idempotency-Key was already used with a different request'],
  TOO_MANY_ATTEMPTS: [429, 'Too many attempts'],
  INTERNAL_ERROR: [500, 'Internal server error'],
  SERVICE_UNAVAILABLE: [503, 'Database unavailable'],
});
