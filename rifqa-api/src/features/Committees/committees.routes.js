import {
  committeeMembersSchema,
  committeeRoleSchema,
  committeeSchema,
} from 'rifqa-core/Committees';
import { toSinglePage } from '../../utils/pagination.js';
import { selectCommittees } from './committees.queries.js';
import {
  addMembers,
  createCommittee,
  deleteCommittee,
  loadCommittee,
  removeMember,
  setMemberRole,
  updateCommittee,
} from './committees.service.js';
import { createExpenseRoutes } from './expenses.routes.js';
import { createPrizeRoutes } from './prizes.routes.js';

export function createCommitteesRoutes() {
  return [
    {
      method: 'GET',
      path: '/committees',
      summary: 'List the committees with their budgets and spending',
      permission: 'admin',
      handle: async (context) => toSinglePage(await selectCommittees(context.database, context)),
    },
    {
      method: 'POST',
      path: '/committees',
      summary: 'Create a committee',
      permission: 'manageTeams',
      body: committeeSchema,
      status: 201,
      handle: (context, { body }) => createCommittee(context, body),
    },
    {
      method: 'GET',
      path: '/committees/:committeeId',
      summary: 'Read a committee with its members',
      permission: 'admin',
      handle: (context, { params }) => loadCommittee(context.database, context, params.committeeId),
    },
    {
      method: 'GET',
      path: '/me/committee',
      summary: "Read the caller's committee with its members",
      permission: 'committee',
      handle: (context) => loadCommittee(context.database, context, context.caller.committeeId),
    },
    {
      method: 'PATCH',
      path: '/committees/:committeeId',
      summary: 'Rename a committee or change its budgets',
      permission: 'manageTeams',
      body: committeeSchema.partial(),
      handle: (context, { params, body }) => updateCommittee(context, params.committeeId, body),
    },
    {
      method: 'DELETE',
      path: '/committees/:committeeId',
      summary: 'Delete a committee that has no expenses or prizes',
      permission: 'manageTeams',
      handle: (context, { params }) => deleteCommittee(context, params.committeeId),
    },
    {
      method: 'POST',
      path: '/committees/:committeeId/members',
      summary: 'Add people to a committee, moving them out of any other',
      permission: 'manageTeams',
      body: committeeMembersSchema,
      handle: (context, { params, body }) =>
        addMembers(context, params.committeeId, body.personIds),
    },
    {
      method: 'PATCH',
      path: '/committees/:committeeId/members/:personId',
      summary: 'Make a member the treasurer, or an ordinary member again',
      permission: 'manageTeams',
      body: committeeRoleSchema,
      handle: (context, { params, body }) => setMemberRole(context, { ...params, ...body }),
    },
    {
      method: 'DELETE',
      path: '/committees/:committeeId/members/:personId',
      summary: 'Remove a member from a committee',
      permission: 'manageTeams',
      handle: (context, { params }) => removeMember(context, params),
    },
    ...createExpenseRoutes(),
    ...createPrizeRoutes(),
  ];
}
