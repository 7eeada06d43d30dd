import { requireFound } from './requireFound.js';

/**
 * Writes an audit entry in the transaction of the change it describes.
 * `action` is `<record>.<pastTenseVerb>`; the app translates it as `auditActions.<action>`.
 * `personId` is the person affected. `details` must hold no secret and no person's name or contact
 * data, because entries outlive erasure. `details.label` names the record in the log.
 */
export async function recordAudit(transaction, { associationId, caller, now }, entry) {
  const { action, targetId = null, personId = null, details = {} } = entry;
  await transaction.execute(
    `INSERT INTO audit_entries
       (association_id, actor_id, action, target_id, person_id, details, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [associationId, caller?.id, action, targetId, personId, JSON.stringify(details), now],
  );
}

/**
 * Runs `writeRecord(transaction)`, which returns the record or null for NOT_FOUND, and commits it
 * with the audit entry `buildEntry(record)`. Returns the record.
 */
export function runAuditedChange(context, writeRecord, buildEntry) {
  return context.database.runTransaction(async (transaction) => {
    const record = requireFound(await writeRecord(transaction));
    await recordAudit(transaction, context, buildEntry(record));
    return record;
  });
}
