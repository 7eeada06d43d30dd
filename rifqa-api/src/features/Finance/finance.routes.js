import {
  financeSummaryQuerySchema,
  ledgerEntrySchema,
  ledgerQuerySchema,
  ledgerReversalSchema,
} from 'rifqa-core/Finance';
import { toPage } from '../../utils/pagination.js';
import { selectLedgerEntries } from './finance.queries.js';
import {
  attachLedgerDocument,
  createLedgerEntry,
  loadLedgerDocument,
  loadLedgerEntry,
  reverseLedgerEntry,
} from './finance.service.js';
import { selectFinanceSummary } from './financeSummary.js';

export function createFinanceRoutes() {
  return [
    {
      method: 'GET',
      path: '/finance/summary',
      summary: 'Read the riyal totals by fund, month, category and committee',
      permission: 'manageFinance',
      query: financeSummaryQuerySchema,
      handle: (context, { query }) => selectFinanceSummary(context.database, context, query.period),
    },
    {
      method: 'GET',
      path: '/ledger-entries',
      summary: 'List the riyal ledger, last recorded first',
      permission: 'manageFinance',
      query: ledgerQuerySchema,
      handle: async (context, { query }) =>
        toPage(await selectLedgerEntries(context.database, context, query)),
    },
    {
      method: 'POST',
      path: '/ledger-entries',
      summary: 'Record income or an outgoing',
      permission: 'manageFinance',
      requiresActiveSeason: false,
      upload: { field: 'document', required: false },
      body: ledgerEntrySchema,
      status: 201,
      idempotent: true,
      handle: (context, { body, file }) => createLedgerEntry(context, body, file),
    },
    {
      method: 'GET',
      path: '/ledger-entries/:ledgerEntryId',
      summary: 'Read a ledger entry',
      permission: 'manageFinance',
      handle: (context, { params }) =>
        loadLedgerEntry(context.database, context, params.ledgerEntryId),
    },
    {
      method: 'POST',
      path: '/ledger-entries/:ledgerEntryId/reversal',
      summary: 'Cancel a ledger entry with a linked reversal',
      permission: 'manageFinance',
      requiresActiveSeason: false,
      body: ledgerReversalSchema,
      status: 201,
      handle: (context, { params, body }) =>
        reverseLedgerEntry(context, params.ledgerEntryId, body.reason),
    },
    {
      method: 'GET',
      path: '/ledger-entries/:ledgerEntryId/document',
      summary: "Download a ledger entry's document",
      permission: 'manageFinance',
      handle: (context, { params }) => loadLedgerDocument(context, params.ledgerEntryId),
    },
    {
      method: 'PUT',
      path: '/ledger-entries/:ledgerEntryId/document',
      summary: 'Attach a document to a ledger entry that has none',
      permission: 'manageFinance',
      requiresActiveSeason: false,
      upload: { field: 'document', required: true },
      handle: (context, { params, file }) =>
        attachLedgerDocument(context, params.ledgerEntryId, file),
    },
  ];
}
