import { matchSchema } from 'rifqa-core/League';
import { toSinglePage } from '../../utils/pagination.js';
import { createMatch, deleteMatch, getLeague, updateMatch } from './league.service.js';

export function createLeagueRoutes() {
  return [
    {
      method: 'GET',
      path: '/league-matches',
      summary: 'List the results, newest first, with the league table',
      permission: 'member',
      async handle(context) {
        const { matches, table } = await getLeague(context);
        return { ...toSinglePage(matches), table };
      },
    },
    {
      method: 'POST',
      path: '/league-matches',
      summary: 'Enter a result',
      permission: 'manageLeague',
      body: matchSchema,
      status: 201,
      handle: (context, { body }) => createMatch(context, body),
    },
    {
      method: 'PUT',
      path: '/league-matches/:matchId',
      summary: 'Correct a result',
      permission: 'manageLeague',
      body: matchSchema,
      handle: (context, { params, body }) => updateMatch(context, params.matchId, body),
    },
    {
      method: 'DELETE',
      path: '/league-matches/:matchId',
      summary: 'Delete a result',
      permission: 'manageLeague',
      handle: (context, { params }) => deleteMatch(context, params.matchId),
    },
  ];
}
