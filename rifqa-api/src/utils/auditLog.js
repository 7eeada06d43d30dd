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
