import { carryOverSchema, seasonChangesSchema, seasonSchema } from 'rifqa-core/Seasons';
import { toSinglePage } from '../../utils/pagination.js';
import { requireFound } from '../../utils/requireFound.js';
import { carryOverSeason } from './carryOver.js';
import { selectSeason, selectSeasons } from './seasons.queries.js';
import * as service from './seasons.service.js';

const SEASON_MANAGEMENT = { permission: 'manageSeasons', requiresActiveSeason: false };

export function createSeasonsRoutes() {
  return [
    {
      method: 'GET',
      path: '/season',
      summary: "Read the caller's season",
      permission: 'signedIn',
      handle: async (context) => requireFound(await selectSeason(context.database, context)),
    },
    {
      method: 'POST',
      path: '/season/carry-over',
      summary: "Copy a closed season's people, teams, store or limits into the active season",
      permission: 'manageSeasons',
      body: carryOverSchema,
      handle: (context, { body }) => carryOverSeason(context, body),
    },
    {
      ...SEASON_MANAGEMENT,
      method: 'GET',
      path: '/seasons',
      summary: 'List the seasons, newest first',
      handle: async (context) => toSinglePage(await selectSeasons(context.database, context)),
    },
    {
      ...SEASON_MANAGEMENT,
      method: 'POST',
      path: '/seasons',
      summary: 'Create a season: active, or a draft while another is active',
      body: seasonSchema,
      status: 201,
      handle: (context, { body }) => service.createSeason(context, body),
    },
    {
      ...SEASON_MANAGEMENT,
      method: 'PATCH',
      path: '/seasons/:seasonId',
      summary: 'Edit a season that is not closed',
      body: seasonChangesSchema,
      handle: (context, { params, body }) => service.updateSeason({ ...context, ...params }, body),
    },
    {
      ...SEASON_MANAGEMENT,
      method: 'DELETE',
      path: '/seasons/:seasonId',
      summary: 'Delete a draft season',
      handle: (context, { params }) => service.deleteSeason({ ...context, ...params }),
    },
    {
      ...SEASON_MANAGEMENT,
      method: 'POST',
      path: '/seasons/:seasonId/activate',
      summary: 'Activate a draft season',
      handle: (context, { params }) => service.activateSeason({ ...context, ...params }),
    },
    {
      ...SEASON_MANAGEMENT,
      method: 'POST',
      path: '/seasons/:seasonId/close',
      summary: 'Close the season: refund pending orders and freeze its records',
      handle: (context, { params }) => service.closeSeason({ ...context, ...params }),
    },
  ];
}
