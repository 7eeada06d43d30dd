import { RefusalError } from 'rifqa-core';
import { financeRefusals } from 'rifqa-core/Finance';
import { runIdempotentTransaction } from '../../middleware/idempotency.js';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { updateExpenseStatus } from '../Committees/expenses.queries.js';
import { insertFile, loadFileResponse, prepareDocument } from '../Files/files.service.js';
import * as queries from './finance.queries.js';

export async function loadLedgerEntry(executor, context, entryId) {
  return requireFound(await queries.selectLedgerEntry(executor, context, entryId));
}

async function lockUnfrozenEntry(transaction, context, entryId) {
  await queries.lockLedgerEntry(transaction, context, entryId);
  const entry = await loadLedgerEntry(transaction, context, entryId);
  if (entry.isFrozen) throw new RefusalError(financeRefusals.ENTRY_SEASON_CLOSED);
  return entry;
}

export async function loadLedgerDocument(context, entryId) {
  const entry = await loadLedgerEntry(context.database, context, entryId);
  return loadFileResponse(context.database, context, entry.documentFileId);
}

export async function createLedgerEntry(context, entry, upload) {
  const document = upload && (await prepareDocument(upload));
  return runIdempotentTransaction(context, async (transaction) => {
    const { id } = await queries.insertLedgerEntry(transaction, context, {
      ...entry,
      seasonId: context.season?.status === 'active' ? context.seasonId : null,
      documentFileId: document && (await insertFile(transaction, context, document)),
    });
    return loadLedgerEntry(transaction, context, id);
  });
}

/** Reversing the entry of an expense also rejects that expense, which frees its committee's budget. */
export function reverseLedgerEntry(context, entryId, reason) {
  return context.database.runTransaction(async (transaction) => {
    const entry = await lockUnfrozenEntry(transaction, context, entryId);
    if (entry.reversalId || entry.reversalOfId) {
      throw new RefusalError(financeRefusals.ENTRY_ALREADY_REVERSED);
    }
    const { id } = await queries.insertLedgerEntry(transaction, context, {
      ...entry,
      amount: `-${entry.amount}`,
      description: reason,
      documentFileId: null,
      expenseId: null,
      reversalOfId: entryId,
    });
    if (entry.expenseId) {
      const decision = { status: 'rejected', note: reason };
      await updateExpenseStatus(transaction, context, entry.expenseId, decision);
    }
    await recordAudit(transaction, context, {
      action: 'ledgerEntry.reversed',
      targetId: entryId,
      details: { label: entry.amount },
    });
    return loadLedgerEntry(transaction, context, id);
  });
}

export async function attachLedgerDocument(context, entryId, upload) {
  const document = await prepareDocument(upload);
  return context.database.runTransaction(async (transaction) => {
    const entry = await lockUnfrozenEntry(transaction, context, entryId);
    if (entry.documentFileId) throw new RefusalError(financeRefusals.ENTRY_HAS_DOCUMENT);
    const fileId = await insertFile(transaction, context, document);
    await queries.updateLedgerDocument(transaction, context, entryId, fileId);
    await recordAudit(transaction, context, {
      action: 'ledgerEntry.documentAttached',
      targetId: entryId,
      details: { label: entry.amount },
    });
    return loadLedgerEntry(transaction, context, entryId);
  });
}
