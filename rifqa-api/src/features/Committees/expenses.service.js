import { commonRefusals, getDayInZone, hasPermission, RefusalError } from 'rifqa-core';
import { committeesRefusals, isExpenseReviewer, parseInvoiceQr } from 'rifqa-core/Committees';
import { runIdempotentTransaction } from '../../middleware/idempotency.js';
import { recordAudit } from '../../utils/auditLog.js';
import { toPage } from '../../utils/pagination.js';
import { requireFound } from '../../utils/requireFound.js';
import {
  deleteStoredFile,
  insertFile,
  loadFileResponse,
  prepareImage,
} from '../Files/files.service.js';
import { insertLedgerEntry } from '../Finance/finance.queries.js';
import * as queries from './expenses.queries.js';

const DECISION_AUDIT_ENTRIES = {
  approved: { action: 'expense.approved' },
  rejected: { action: 'expense.rejected' },
};

/** Returns the only committee whose expenses `caller` may read, or null when they may read all. */
function getReadableCommitteeId(caller) {
  if (hasPermission(caller, 'manageFinance')) return null;
  if (!caller.committeeId) throw new RefusalError(commonRefusals.NOT_ALLOWED);
  return caller.committeeId;
}

function auditExpense(transaction, context, expense, { action }) {
  return recordAudit(transaction, context, {
    action,
    targetId: expense.id,
    personId: expense.by,
    details: { label: expense.committeeName, riyals: expense.amount },
  });
}

export async function listExpenses(context, filter) {
  const { database, caller } = context;
  const committeeId = getReadableCommitteeId(caller) ?? filter.committeeId;
  if (filter.committeeId) requireFound(filter.committeeId === committeeId);
  return toPage(await queries.selectExpenses(database, context, { ...filter, committeeId }));
}

export async function loadExpense(executor, context, expenseId) {
  const committeeId = getReadableCommitteeId(context.caller);
  const expense = requireFound(await queries.selectExpense(executor, context, expenseId));
  requireFound(committeeId === null || committeeId === expense.committeeId);
  return expense;
}

export async function loadInvoicePhoto(context, expenseId) {
  const expense = await loadExpense(context.database, context, expenseId);
  return loadFileResponse(context.database, context, expense.invoiceFileId);
}

export async function submitExpense(context, { amount, description, invoiceQr }, upload) {
  const photo = await prepareImage(upload);
  const scannedInvoice = invoiceQr ? parseInvoiceQr(invoiceQr) : null;
  return runIdempotentTransaction(context, async (transaction) => {
    const invoiceFileId = await insertFile(transaction, context, photo);
    const expense = { amount, description, invoiceFileId, scannedInvoice };
    const row = await queries.insertExpense(transaction, context, expense);
    if (!row) throw new RefusalError(committeesRefusals.INVOICE_ALREADY_CLAIMED);
    return queries.selectExpense(transaction, context, row.id);
  });
}

function assertUndecided(expense) {
  if (expense.status !== 'submitted') {
    throw new RefusalError(committeesRefusals.EXPENSE_ALREADY_DECIDED);
  }
}

function postExpenseToLedger(transaction, context, expense) {
  return insertLedgerEntry(transaction, context, {
    seasonId: context.seasonId,
    direction: 'outgoing',
    amount: expense.amount,
    category: 'committees',
    fund: 'unrestricted',
    description: expense.description,
    date: getDayInZone(expense.at, context.season.timezone),
    documentFileId: expense.invoiceFileId,
    expenseId: expense.id,
  });
}

export function decideExpense(context, expenseId, decision) {
  return context.database.runTransaction(async (transaction) => {
    await queries.lockExpense(transaction, context, expenseId);
    const expense = await loadExpense(transaction, context, expenseId);
    if (!isExpenseReviewer(context.caller, expense.committeeId)) {
      throw new RefusalError(commonRefusals.NOT_ALLOWED);
    }
    if (expense.by === context.caller.id) throw new RefusalError(committeesRefusals.OWN_EXPENSE);
    assertUndecided(expense);

    await queries.updateExpenseStatus(transaction, context, expenseId, decision);
    if (decision.status === 'approved') await postExpenseToLedger(transaction, context, expense);
    await auditExpense(transaction, context, expense, DECISION_AUDIT_ENTRIES[decision.status]);
    return queries.selectExpense(transaction, context, expenseId);
  });
}

export function withdrawExpense(context, expenseId) {
  return context.database.runTransaction(async (transaction) => {
    await queries.lockExpense(transaction, context, expenseId);
    const expense = await loadExpense(transaction, context, expenseId);
    if (expense.by !== context.caller.id) throw new RefusalError(commonRefusals.NOT_ALLOWED);
    assertUndecided(expense);

    await queries.deleteExpense(transaction, context, expenseId);
    await deleteStoredFile(transaction, context, expense.invoiceFileId);
    await auditExpense(transaction, context, expense, { action: 'expense.withdrawn' });
  });
}
