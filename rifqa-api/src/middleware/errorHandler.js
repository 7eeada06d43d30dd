import { commonRefusals, RefusalError } from 'rifqa-core';
import { isConnectionError } from '../config/database.js';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

function classifyError(error, request) {
  if (error.status === 413) return commonRefusals.TOO_LARGE;
  if (error.status === 404) return commonRefusals.NOT_FOUND;
  if (error.status >= 400 && error.status < 500) return commonRefusals.INVALID_INPUT;
  if (error.code === UNIQUE_VIOLATION) return commonRefusals.ALREADY_EXISTS;
  if (error.code === FOREIGN_KEY_VIOLATION) {
    // Foreign keys include association_id, so this also covers another association's id.
    return request.method === 'DELETE' ? commonRefusals.STILL_IN_USE : commonRefusals.NOT_FOUND;
  }
  if (isConnectionError(error)) return commonRefusals.SERVICE_UNAVAILABLE;
  return commonRefusals.INTERNAL_ERROR;
}

export function createErrorHandler({ logger }) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const refusal =
      error instanceof RefusalError ? error : new RefusalError(classifyError(error, request));
    if (refusal.status >= 500) {
      // Logs the route pattern only: the URL and body can contain a card code.
      logger.error(
        { err: error, method: request.method, route: request.route?.path },
        'Request failed',
      );
    }
    if (refusal.details.retryAfter) response.set('Retry-After', String(refusal.details.retryAfter));
    return response
      .status(refusal.status)
      .json({ ...refusal.details, code: refusal.code, message: refusal.message });
  };
}
