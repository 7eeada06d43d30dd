import { createFieldError } from 'rifqa-core';
import { runIdempotentTransaction } from '../../middleware/idempotency.js';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import {
  deleteStoredFile,
  insertFile,
  loadFileResponse,
  prepareDocument,
} from '../Files/files.service.js';
import * as queries from './governance.queries.js';

/** Runs `writeItem(transaction)`, which returns the item, and audits it as `action`. */
function changeItem(context, action, writeItem) {
  return runIdempotentTransaction(context, async (transaction) => {
    const item = await writeItem(transaction);
    await recordAudit(transaction, context, {
      action,
      targetId: item.id,
      details: { label: item.title, isPublished: item.isPublished },
    });
    return item;
  });
}

async function assertValidMeeting(executor, context, { kind, meetingId }) {
  if (!meetingId) return;
  const meeting = requireFound(await queries.selectGovernanceItem(executor, context, meetingId));
  if (kind !== 'decision' || meeting.kind !== 'meeting') {
    throw createFieldError('meetingId', 'invalid', 'Must link a decision to a meeting');
  }
}

export async function loadGovernanceDocument(context, itemId) {
  const item = requireFound(await queries.selectGovernanceItem(context.database, context, itemId));
  return loadFileResponse(context.database, context, item.documentFileId);
}

export async function createGovernanceItem(context, item, upload) {
  const document = upload && (await prepareDocument(upload));
  return changeItem(context, 'governanceItem.created', async (transaction) => {
    await assertValidMeeting(transaction, context, item);
    const { id } = await queries.insertGovernanceItem(transaction, context, {
      ...item,
      documentFileId: document && (await insertFile(transaction, context, document)),
    });
    return queries.selectGovernanceItem(transaction, context, id);
  });
}

export async function updateGovernanceItem(context, itemId, changes, upload) {
  const document = upload && (await prepareDocument(upload));
  return changeItem(context, 'governanceItem.updated', async (transaction) => {
    const storedItem = requireFound(await queries.lockGovernanceItem(transaction, context, itemId));
    const item = { ...storedItem, ...changes };
    await assertValidMeeting(transaction, context, item);
    if (document) item.documentFileId = await insertFile(transaction, context, document);
    else if (changes.removeDocument) item.documentFileId = null;

    await queries.updateGovernanceItem(transaction, context, item);
    if (item.documentFileId !== storedItem.documentFileId) {
      await deleteStoredFile(transaction, context, storedItem.documentFileId);
    }
    return queries.selectGovernanceItem(transaction, context, itemId);
  });
}

export async function deleteGovernanceItem(context, itemId) {
  await changeItem(context, 'governanceItem.deleted', async (transaction) => {
    const item = requireFound(await queries.lockGovernanceItem(transaction, context, itemId));
    await queries.deleteGovernanceItem(transaction, context, itemId);
    await deleteStoredFile(transaction, context, item.documentFileId);
    return item;
  });
}
