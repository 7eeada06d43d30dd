import pino from 'pino';

// Allow-list: a pg error's `detail` quotes row values and a parser error's `body` quotes input.
function serializeError({ name, code, message, constraint, stack }) {
  return { name, code, message, constraint, stack };
}

export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
