import { recordAudit } from '../../utils/auditLog.js';
import { FileResponse } from '../../utils/fileResponse.js';
import { requireFound } from '../../utils/requireFound.js';
import { selectPerson } from '../Participants/directory.queries.js';
import { changePerson } from '../Participants/managedPerson.js';
import { assertFullAdminRemains } from '../Permissions/permissions.service.js';
import { cancelPendingOrders } from '../Store/orders.service.js';
import { erasePersonalRecords, hasNamesake, redactFreeText } from './erasure.queries.js';
import { selectPersonalRecords } from './export.queries.js';
import { buildMentionPattern } from './mentionPattern.js';

// Two words or more, without the punctuation that could match the syntax of a JSON column.
const FULL_NAME_PATTERN = /^\p{L}[^"\\:,]* [^"\\:,]+$/u;

export function exportPersonalData(context, personId) {
  return context.database.runTransaction(async (transaction) => {
    const person = requireFound(await selectPerson(transaction, context, personId));
    const records = await selectPersonalRecords(transaction, context, personId);
    await recordAudit(transaction, context, { action: 'person.exported', personId });
    return new FileResponse({
      content: JSON.stringify({ exportedAt: context.now, person, ...records }, null, 2),
      contentType: 'application/json',
      fileName: 'personal-data.json',
    });
  });
}

/** A single given name, or a name that someone else has too, could mean another person and stays. */
async function redactMentions(transaction, context, { id, displayName, email, phone }) {
  const isDistinctive =
    FULL_NAME_PATTERN.test(displayName) && !(await hasNamesake(transaction, context, id));
  const pattern = buildMentionPattern({ name: isDistinctive ? displayName : null, email, phone });
  if (pattern) await redactFreeText(transaction, context, pattern);
}

export function erasePerson(context, personId) {
  return changePerson(context, personId, async (transaction, person) => {
    if (context.season?.status === 'active') {
      await cancelPendingOrders(transaction, context, { buyerId: personId });
    }
    await redactMentions(transaction, context, person);
    await erasePersonalRecords(transaction, context, personId);
    if (person.role === 'admin') await assertFullAdminRemains(transaction, context);
    await recordAudit(transaction, context, { action: 'person.erased', personId });
  });
}
