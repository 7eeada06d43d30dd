import { normalizeSearchText } from 'rifqa-core';
import { recordAudit } from '../../utils/auditLog.js';
import { selectAdmin } from './auth.queries.js';

/** Inserts an association and returns its first admin, who is invited if `passwordHash` is null. */
export async function enrolAssociation(
  transaction,
  { name, slug, email, adminName, passwordHash },
  now,
) {
  const { id: associationId } = await transaction.queryRow(
    'INSERT INTO associations (name, slug, created_at) VALUES ($1, $2, $3) RETURNING id',
    [name, slug, now],
  );
  const displayName = adminName ?? email.split('@')[0];
  const { id: personId } = await transaction.queryRow(
    `INSERT INTO people
       (association_id, role, display_name, search_name, email, password_hash, invited_at, created_at)
     VALUES ($1, 'admin', $2, $3, $4, $5, $6, $7)
     RETURNING id`,
    [
      associationId,
      displayName,
      normalizeSearchText(displayName),
      email,
      passwordHash,
      passwordHash ? null : now,
      now,
    ],
  );
  const context = { associationId, now };
  await recordAudit(transaction, context, {
    action: 'association.enrolled',
    personId,
    details: { label: name },
  });
  return selectAdmin(transaction, context, personId);
}
