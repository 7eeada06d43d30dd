import express from 'express';
import { commonRefusals, hasPermission, PERMISSION_NAMES, RefusalError } from 'rifqa-core';
import { FileResponse } from '../utils/fileResponse.js';
import { createAuthenticator } from './authentication.js';
import { readIdempotency } from './idempotency.js';
import { assertFiltersExist } from './queryFilters.js';
import { resolveSeason } from './seasonScope.js';
import { queueUpload } from './uploadQueue.js';
import { readInput } from './validation.js';

function assertRouteDeclaration({ method, path, permission }) {
  if (!PERMISSION_NAMES.includes(permission)) {
    throw new Error(`Route ${method} ${path} declares unknown permission "${permission}"`);
  }
}

function sendResult(response, status, result) {
  if (result === undefined) response.status(204).end();
  else if (result instanceof FileResponse) result.send(response);
  else response.status(status).json(result);
}

function createRouteHandler(route, { database, clock, authenticate }) {
  return async (request, response) => {
    const context = { database, request, now: clock.now() };
    if (route.permission !== 'anyone') {
      const { caller, currentSeason } = await authenticate(request, context.now);
      if (!hasPermission(caller, route.permission)) {
        throw new RefusalError(commonRefusals.NOT_ALLOWED);
      }
      context.caller = caller;
      context.associationId = caller.associationId;
      context.season = await resolveSeason(context, route, currentSeason);
      context.seasonId = context.season?.id ?? null;
    }

    async function handleRequest() {
      const input = await readInput(route, request, response);
      if (input.query) await assertFiltersExist(context, input.query);
      if (route.idempotent) context.idempotency = readIdempotency(request, input);
      const status = route.getStatus?.(input) ?? route.status ?? 200;
      sendResult(response, status, await route.handle(context, input));
    }
    await (route.upload ? queueUpload(request, handleRequest) : handleRequest());
  };
}

/**
 * Mounts the route table. A route is an object with:
 * - `method`, `path`, `summary`, and `permission` (one of PERMISSION_NAMES)
 * - `params`, `query`, `body`: zod schemas. Without `params`, every path parameter is a UUID.
 * - `upload`: `{ field, required }` for a multipart file
 * - `status`: the success status. The default is 200, or 204 when `handle` returns undefined.
 * - `getStatus(input)`: overrides `status` for one request
 * - `idempotent`: reads Idempotency-Key for `runIdempotentTransaction`
 * - `requiresActiveSeason`: defaults to true for every method but GET
 * - `handle(context, { params, query, body, file })`, where `context` is
 *   `{ database, request, now, caller, associationId, season, seasonId }`
 */
export function createApiRouter({ routes, database, keys, clock }) {
  const authenticate = createAuthenticator({ database, keys });
  // Express tests routes one by one, so each first path segment gets a router of its own.
  const routersBySegment = new Map();
  const getFirstSegment = (path) => path.split('/', 2)[1];

  for (const route of routes) {
    assertRouteDeclaration(route);
    const segment = getFirstSegment(route.path);
    if (!routersBySegment.has(segment)) routersBySegment.set(segment, express.Router());
    const handler = createRouteHandler(route, { database, clock, authenticate });
    routersBySegment.get(segment)[route.method.toLowerCase()](route.path, handler);
  }

  return (request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    return router ? router(request, response, next) : next();
  };
}
