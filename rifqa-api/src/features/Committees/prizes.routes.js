import { prizeSchema } from 'rifqa-core/Committees';
import { pageQuerySchema } from 'rifqa-core/fields';
import { toPage, toSinglePage } from '../../utils/pagination.js';
import { selectPrizes } from './prizes.queries.js';
import { listPrizeBudgets, payPrize } from './prizes.service.js';

export function createPrizeRoutes() {
  return [
    {
      method: 'GET',
      path: '/prize-budgets',
      summary: "List the committees' coin budgets",
      permission: 'grantCoins',
      handle: async (context) => toSinglePage(await listPrizeBudgets(context)),
    },
    {
      method: 'GET',
      path: '/prizes',
      summary: "List the season's prizes, newest first",
      permission: 'grantCoins',
      query: pageQuerySchema,
      handle: async (context, { query }) =>
        toPage(await selectPrizes(context.database, context, query)),
    },
    {
      method: 'POST',
      path: '/prizes',
      summary: "Pay a student a prize from a committee's coin budget",
      permission: 'grantCoins',
      body: prizeSchema,
      status: 201,
      idempotent: true,
      handle: (context, { body }) => payPrize(context, body),
    },
  ];
}
