import {
  classmateQuerySchema,
  recipientLookupSchema,
  requestStatusQuerySchema,
  transferSchema,
  txnQuerySchema,
} from 'rifqa-core/Bank';
import { pageQuerySchema } from 'rifqa-core/fields';
import { isRequestCommitted } from '../../middleware/idempotency.js';
import { toSinglePage } from '../../utils/pagination.js';
import { selectCoinSupply } from './coinSupply.queries.js';
import { selectClassmates } from './recipients.queries.js';
import { requireRecipient, transferCoins } from './transfers.service.js';
import { undoTxn } from './undo.service.js';
import { getWallet, listOwnTxns, listSeasonTxns } from './wallet.service.js';

export function createBankRoutes({ keys }) {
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
      path: '/classmates',
      summary: 'Search the students who can receive a transfer',
      permission: 'student',
      query: classmateQuerySchema,
      handle: async (context, { query }) =>
        toSinglePage(await selectClassmates(context.database, context, query.search ?? '')),
    },
    {
      method: 'POST',
      path: '/recipient-lookups',
      summary: "Find a transfer's recipient by card number or card code",
      permission: 'student',
      body: recipientLookupSchema,
      handle: (context, { body }) =>
        requireRecipient({ ...context, keys }, { toCardCode: body.cardCode }),
    },
    {
      method: 'POST',
      path: '/transfers',
      summary: 'Transfer coins to another student; the sender pays customs',
      permission: 'student',
      body: transferSchema,
      status: 201,
      idempotent: true,
      handle: (context, { body }) => transferCoins({ ...context, keys }, body),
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
      method: 'POST',
      path: '/txns/:txnId/undo',
      summary: 'Undo a grant, counter sale, fine or transfer with a linked refund',
      permission: 'staff',
      status: 201,
      idempotent: true,
      handle: (context, { params }) => undoTxn(context, params.txnId),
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
