import { runAuditedChange } from '../../utils/auditLog.js';
import { rethrowAsFieldError } from '../../utils/uniqueField.js';
import * as queries from './violationTypes.queries.js';

function changeViolationType(context, action, writeType) {
  return runAuditedChange(context, writeType, ({ id, name, fineCoins }) => ({
    action,
    targetId: id,
    details: { label: name, fineCoins },
  })).catch(rethrowAsFieldError('violation_types_name_unique', 'name'));
}

export function createViolationType(context, values) {
  return changeViolationType(context, 'violationType.created', (transaction) =>
    queries.insertViolationType(transaction, context, values),
  );
}

export function updateViolationType(context, typeId, changes) {
  return changeViolationType(context, 'violationType.updated', (transaction) =>
    queries.updateViolationType(transaction, context, typeId, changes),
  );
}

export async function deleteViolationType(context, typeId) {
  await changeViolationType(context, 'violationType.deleted', (transaction) =>
    queries.deleteViolationType(transaction, context, typeId),
  );
}
