import { requestStatusQuerySchema, txnQuerySchema } from 'rifqa-core/Bank';
import { pageQuerySchema } from 'rifqa-core/fields';
import { isRequestCommitted } from '../../middleware/idempotency.js';
import { selectCoinSupply } from './coinSupply.queries.js';
import { getWallet, listOwnTxns, listSeasonTxns } from './wallet.service.js';

export function createBankRoutes() {
  return [
    {
      method: 'GET',
      path: '/me/wallet',
      summary: 'Read the balance and the next salary',
      permission: 'student',
      handle: getWallet,
    },
    {
      method: 'GET',
      path: '/me/txns',
      summary: "List the caller's coin transactions, newest first",
      permission: 'student',
      query: pageQuerySchema,
      handle: (context, { query }) => listOwnTxns(context, query),
    },
    {
      method: 'GET',
      path: '/me/request-status',
      summary: "Read whether the caller's request with an Idempotency-Key has committed",
      permission: 'member',
      query: requestStatusQuerySchema,
      handle: async (context, { query }) => ({
        isCommitted: await isRequestCommitted(context, query.key),
      }),
    },
    {
      method: 'GET',
      path: '/txns',
      summary: "List the season's coin transactions, newest first",
      permission: 'staff',
      query: txnQuerySchema,
      handle: (context, { query }) => listSeasonTxns(context, query),
    },
    {
      method: 'GET',
      path: '/coin-supply',
      summary: 'Read the coins issued, spent, fined, paid as customs and in circulation',
      permission: 'manageFinance',
      handle: (context) => selectCoinSupply(context.database, context),
    },
  ];
}
