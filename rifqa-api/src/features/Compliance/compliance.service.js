import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import * as queries from './compliance.queries.js';

/** Runs `writeItem(transaction)`, which returns the item or null, and audits it as `action`. */
function changeItem(context, action, writeItem) {
  return context.database.runTransaction(async (transaction) => {
    const item = requireFound(await writeItem(transaction));
    await recordAudit(transaction, context, {
      action,
      targetId: item.id,
      details: { label: item.title, dueDate: item.dueDate, done: item.done },
    });
    return item;
  });
}

export function createComplianceItem(context, item) {
  return changeItem(context, 'complianceItem.created', (transaction) =>
    queries.insertComplianceItem(transaction, context, item),
  );
}

export function updateComplianceItem(context, itemId, changes) {
  return changeItem(context, 'complianceItem.updated', (transaction) =>
    queries.updateComplianceItem(transaction, context, itemId, changes),
  );
}

export async function deleteComplianceItem(context, itemId) {
  await changeItem(context, 'complianceItem.deleted', (transaction) =>
    queries.deleteComplianceItem(transaction, context, itemId),
  );
}
