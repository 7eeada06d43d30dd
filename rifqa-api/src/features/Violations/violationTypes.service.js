import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { rethrowAsFieldError } from '../../utils/uniqueField.js';
import * as queries from './violationTypes.queries.js';

/** Runs `writeType(transaction)`, which returns the type or null, and audits it as `action`. */
function changeViolationType(context, action, writeType) {
  return context.database
    .runTransaction(async (transaction) => {
      const violationType = requireFound(await writeType(transaction));
      const { id, name, fineCoins } = violationType;
      await recordAudit(transaction, context, {
        action,
        targetId: id,
        details: { label: name, fineCoins },
      });
      return violationType;
    })
    .catch(rethrowAsFieldError('violation_types_name_unique', 'name'));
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
