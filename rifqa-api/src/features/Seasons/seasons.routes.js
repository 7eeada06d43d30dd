import { requireFound } from '../../utils/requireFound.js';
import { selectSeason } from './seasons.queries.js';

export function createSeasonsRoutes() {
  return [
    {
      method: 'GET',
      path: '/season',
      summary: "Read the caller's season",
      permission: 'signedIn',
      handle: async (context) => requireFound(await selectSeason(context.database, context)),
    },
  ];
}
