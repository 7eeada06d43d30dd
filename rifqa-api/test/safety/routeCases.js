// The expected access to every route, written independently of the permission table.
import { buildFormData } from '../../../dev/httpClient.js';
import { accountCases } from './cases/accountCases.js';
import { administrationCases } from './cases/administrationCases.js';
import { coinCases } from './cases/coinCases.js';
import { seasonCases } from './cases/seasonCases.js';

/**
 * Maps 'METHOD /path' to `[actors, ability?, sample?]`.
 * - `actors` get a 2xx. Every other signed-in actor gets 403, or 404 if listed in `hiddenFrom`.
 * - `ability` is the one whose withdrawal takes the route away from staff.
 * - `sample` is a valid request: `{ params, query, body, file, hiddenFrom, status }`. A value
 *   '$name' stands for the scenario's record `name`. Path parameters default to their own name.
 */
export const ROUTE_CASES = {
  ...accountCases,
  ...administrationCases,
  ...coinCases,
  ...seasonCases,
};

export const getRouteKey = (route) => `${route.method} ${route.path}`;

export function getRouteCase(route) {
  const [actors, ability, sample] = ROUTE_CASES[getRouteKey(route)];
  const defaultParams = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, `$${name}`]);
  return {
    actors,
    ability,
    hiddenFrom: [],
    ...sample,
    params: { ...Object.fromEntries(defaultParams), ...sample?.params },
  };
}

const PLACEHOLDER_PATTERN = /"\$(\w+)"/g;
const serializeInput = ({ params, query, body }) => JSON.stringify({ params, query, body });

export function listRecordNames(routeCase) {
  return [...serializeInput(routeCase).matchAll(PLACEHOLDER_PATTERN)].map(([, name]) => name);
}

/** Returns `{ params, query, body, file }` with each placeholder replaced from `records`. */
export function buildInput(routeCase, records) {
  const json = serializeInput(routeCase).replace(PLACEHOLDER_PATTERN, (_match, name) =>
    JSON.stringify(records[name]),
  );
  return { ...JSON.parse(json), file: routeCase.file };
}

export function buildPath(route, { params, query }) {
  const path = route.path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}

export function sendInput(api, route, input) {
  const body = input.file
    ? buildFormData({ ...input.body, [route.upload.field]: input.file })
    : input.body;
  return api.sendRequest(route.method, buildPath(route, input), body);
}
