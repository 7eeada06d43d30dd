import { teamSchema } from 'rifqa-core/Teams';
import { toSinglePage } from '../../utils/pagination.js';
import { selectTeams } from './teams.queries.js';
import { createTeam, deleteTeam, updateTeam } from './teams.service.js';

export function createTeamsRoutes() {
  return [
    {
      method: 'GET',
      path: '/teams',
      summary: 'List the teams, ranked by points',
      permission: 'member',
      handle: async (context) => toSinglePage(await selectTeams(context.database, context)),
    },
    {
      method: 'POST',
      path: '/teams',
      summary: 'Create a team',
      permission: 'manageTeams',
      body: teamSchema,
      status: 201,
      handle: (context, { body }) => createTeam(context, body),
    },
    {
      method: 'PATCH',
      path: '/teams/:teamId',
      summary: 'Rename or recolour a team',
      permission: 'manageTeams',
      body: teamSchema.partial(),
      handle: (context, { params, body }) => updateTeam(context, params.teamId, body),
    },
    {
      method: 'DELETE',
      path: '/teams/:teamId',
      summary: 'Delete a team that has no members, points or matches',
      permission: 'manageTeams',
      handle: (context, { params }) => deleteTeam(context, params.teamId),
    },
  ];
}
