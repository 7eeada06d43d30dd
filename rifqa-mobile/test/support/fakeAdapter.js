import { AxiosError } from 'axios';
import { commonRefusals, RefusalError } from 'rifqa-core';

const JSON_HEADERS = { 'content-type': 'application/json' };

/** A handler for a request that gets no response. */
export function failWithNetworkError() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Returns a handler that answers with a rifqa-core `refusal`. */
export function refuseWith(refusal, details) {
  return () => {
    throw new RefusalError(refusal, details);
  };
}

/**
 * Creates an axios adapter from `handlers`, which maps 'METHOD /path' to a response body or to a
 * function of `{ body, params, headers }`. Setting `isOffline` fails every request.
 */
export function createFakeServer(handlers) {
  const server = { handlers, requests: [], isOffline: false };

  server.findRequests = (route) => server.requests.filter((request) => request.route === route);

  server.adapter = async (config) => {
    if (server.isOffline) failWithNetworkError();
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers };
    server.requests.push(request);
    const handler =
      route in server.handlers ? server.handlers[route] : refuseWith(commonRefusals.NOT_FOUND);
    try {
      const data = typeof handler === 'function' ? await handler(request) : handler;
      return { status: 200, data, headers: JSON_HEADERS, config };
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      const data = { ...error.details, code: error.code, message: error.message };
      const response = { status: error.status, data, headers: JSON_HEADERS, config };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
  };

  return server;
}
