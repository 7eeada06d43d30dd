// An in-memory API for the main calls. rifqa-api/test/standInApi.test.js holds it to the real one.
import { AxiosError } from 'axios';
import { commonRefusals, hasPermission, RefusalError } from 'rifqa-core';
import { createAuthRoutes } from './authRoutes.js';
import { createSeasonRoutes } from './seasonRoutes.js';
import { createSeed } from './seed.js';

const SLOW_RESPONSE_MS = 5200;
const JSON_HEADERS = { 'content-type': 'application/json' };

const waitFor = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));
const toJsonValue = (value) => value && JSON.parse(JSON.stringify(value));

/**
 * Returns `{ seed, isSlow, handleRequest, adapter }`. `adapter` is for axios. While `isSlow` is
 * true, a request takes effect but its response comes after the client's timeout.
 */
export function createStandInApi() {
  const seed = createSeed();
  const sessions = new Map();
  // Maps 'METHOD /path' to [permission, successStatus, handle(body, caller)].
  const routes = { ...createAuthRoutes(seed, sessions), ...createSeasonRoutes(seed) };
  const api = { seed, isSlow: false };

  function runRoute({ method, path, body, token }) {
    if (!routes[`${method} ${path}`]) throw new RefusalError(commonRefusals.NOT_FOUND);
    const [permission, status, handle] = routes[`${method} ${path}`];
    const caller = [...sessions.values()].find((session) => session.token === token)?.person;
    if (!hasPermission(caller, permission)) {
      throw new RefusalError(caller ? commonRefusals.NOT_ALLOWED : commonRefusals.NOT_SIGNED_IN);
    }
    const fields = body instanceof FormData ? Object.fromEntries(body) : body;
    return { status, body: toJsonValue(handle(fields, caller)) };
  }

  api.handleRequest = (request) => {
    try {
      return runRoute(request);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      return {
        status: error.status,
        body: { ...error.details, code: error.code, message: error.message },
      };
    }
  };

  api.adapter = async (config) => {
    const { status, body } = api.handleRequest({
      method: config.method.toUpperCase(),
      path: config.url,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.replace('Bearer ', ''),
    });
    if (api.isSlow) {
      await waitFor(Math.min(config.timeout, SLOW_RESPONSE_MS));
      if (config.timeout < SLOW_RESPONSE_MS) {
        throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED);
      }
    }
    const response = { status, data: body, headers: JSON_HEADERS, config };
    if (status < 400) return response;
    throw new AxiosError(body.message, AxiosError.ERR_BAD_REQUEST, config, null, response);
  };

  return api;
}
