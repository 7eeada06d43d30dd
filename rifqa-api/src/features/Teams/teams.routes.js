import { idField, optionalField, pageQuerySchema } from 'rifqa-core/fields';
import { teamPointsSchema, teamSchema } from 'rifqa-core/Teams';
import { toPage, toSinglePage } from '../../utils/pagination.js';
import { selectPointEntries } from './teamPoints.queries.js';
import { addTeamPoints, undoTeamPoints } from './teamPoints.service.js';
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
    {
      method: 'GET',
      path: '/team-points',
      summary: 'List why points were given, newest first',
      permission: 'member',
      query: pageQuerySchema.extend({ teamId: optionalField(idField()) }),
      handle: async (context, { query }) =>
        toPage(await selectPointEntries(context.database, context, query)),
    },
    {
      method: 'POST',
      path: '/team-points',
      summary: "Add points to a team, within the supervisor's allowance",
      permission: 'addTeamPoints',
      body: teamPointsSchema,
      status: 201,
      idempotent: true,
      handle: (context, { body }) => addTeamPoints(context, body),
    },
    {
      method: 'POST',
      path: '/team-points/:pointEntryId/undo',
      summary: 'Undo points and restore the allowance',
      permission: 'addTeamPoints',
      handle: (context, { params }) => undoTeamPoints(context, params.pointEntryId),
    },
  ];
}
