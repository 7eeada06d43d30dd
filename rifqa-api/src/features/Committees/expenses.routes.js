import {
  expenseDecisionSchema,
  expenseQuerySchema,
  expenseSchema,
  invoiceCheckSchema,
  parseInvoiceQr,
} from 'rifqa-core/Committees';
import { selectInvoiceClaim } from './expenses.queries.js';
import {
  decideExpense,
  listExpenses,
  loadExpense,
  loadInvoicePhoto,
  submitExpense,
  withdrawExpense,
} from './expenses.service.js';

/** The service narrows permission 'member' to the expense's committee and to finance admins. */
export function createExpenseRoutes() {
  return [
    {
      method: 'GET',
      path: '/expenses',
      summary: "List the expenses of the caller's committee, or all of them for a finance admin",
      permission: 'member',
      query: expenseQuerySchema,
      handle: (context, { query }) => listExpenses(context, query),
    },
    {
      method: 'POST',
      path: '/expenses',
      summary: 'Submit an expense with a photo of its invoice',
      permission: 'committee',
      upload: { field: 'invoice', required: true },
      body: expenseSchema,
      status: 201,
      idempotent: true,
      handle: (context, { body, file }) => submitExpense(context, body, file),
    },
    {
      method: 'POST',
      path: '/invoice-checks',
      summary: "Check whether an invoice's QR is already claimed in the association",
      permission: 'committee',
      body: invoiceCheckSchema,
      handle: (context, { body }) =>
        selectInvoiceClaim(context.database, context, parseInvoiceQr(body.invoiceQr)),
    },
    {
      method: 'GET',
      path: '/expenses/:expenseId',
      summary: 'Read an expense',
      permission: 'member',
      handle: (context, { params }) => loadExpense(context.database, context, params.expenseId),
    },
    {
      method: 'GET',
      path: '/expenses/:expenseId/invoice',
      summary: "Download an expense's invoice photo",
      permission: 'member',
      handle: (context, { params }) => loadInvoicePhoto(context, params.expenseId),
    },
    {
      method: 'POST',
      path: '/expenses/:expenseId/decision',
      summary: "Approve or reject another person's expense, as its treasurer or a finance admin",
      permission: 'member',
      body: expenseDecisionSchema,
      handle: (context, { params, body }) => decideExpense(context, params.expenseId, body),
    },
    {
      method: 'DELETE',
      path: '/expenses/:expenseId',
      summary: "Withdraw the caller's own undecided expense",
      permission: 'committee',
      handle: (context, { params }) => withdrawExpense(context, params.expenseId),
    },
  ];
}
