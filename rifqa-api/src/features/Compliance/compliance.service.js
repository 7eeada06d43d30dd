import { runAuditedChange } from '../../utils/auditLog.js';
import * as queries from './compliance.queries.js';

function changeItem(context, action, writeItem) {
  return runAuditedChange(context, writeItem, (item) => ({
    action,
    targetId: item.id,
    details: { label: item.title, dueDate: item.dueDate, done: item.done },
  }));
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
