import { excuseDecisionSchema, excuseQuerySchema, excuseSchema } from 'rifqa-core/Excuses';
import { pageQuerySchema } from 'rifqa-core/fields';
import { toPage, toSinglePage } from '../../utils/pagination.js';
import { selectExcuses, selectOwnExcuses, selectPendingExcuses } from './excuses.queries.js';
import { decideExcuse, submitExcuse, withdrawExcuse } from './excuses.service.js';

export function createExcusesRoutes() {
  return [
    {
      method: 'POST',
      path: '/excuses',
      summary: 'Send an excuse for an activity that has not started',
      permission: 'student',
      body: excuseSchema,
      status: 201,
      handle: (context, { body }) => submitExcuse(context, body),
    },
    {
      method: 'GET',
      path: '/me/excuses',
      summary: "List the caller's excuses, newest first",
      permission: 'student',
      query: pageQuerySchema,
      handle: async (context, { query }) =>
        toPage(await selectOwnExcuses(context.database, context, query)),
    },
    {
      method: 'DELETE',
      path: '/excuses/:excuseId',
      summary: "Withdraw one of the caller's pending excuses",
      permission: 'student',
      handle: (context, { params }) => withdrawExcuse(context, params.excuseId),
    },
    {
      method: 'GET',
      path: '/excuses',
      summary: "List the season's excuses, newest first",
      permission: 'decideExcuses',
      query: excuseQuerySchema,
      handle: async (context, { query }) =>
        toPage(await selectExcuses(context.database, context, query)),
    },
    {
      method: 'GET',
      path: '/excuses/pending',
      summary: 'List up to 200 excuses that await a decision, earliest activity first',
      permission: 'decideExcuses',
      handle: async (context) =>
        toSinglePage(await selectPendingExcuses(context.database, context)),
    },
    {
      method: 'POST',
      path: '/excuses/:excuseId/decision',
      summary: 'Approve or reject an excuse, or correct a decision',
      permission: 'decideExcuses',
      body: excuseDecisionSchema,
      handle: (context, { params, body }) => decideExcuse(context, params.excuseId, body),
    },
  ];
}
