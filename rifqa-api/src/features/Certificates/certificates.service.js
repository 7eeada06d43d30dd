import { RefusalError } from 'rifqa-core';
import { certificatesRefusals } from 'rifqa-core/Certificates';
import { runIdempotentTransaction } from '../../middleware/idempotency.js';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { assertSeasonTeams } from '../Teams/teams.service.js';
import * as queries from './certificates.queries.js';

/** Throws NOT_FOUND unless every id in `personIds` is a student of the caller's season. */
export async function assertSeasonStudents(executor, context, personIds) {
  const studentCount = await queries.countSeasonStudents(executor, context, personIds);
  requireFound(studentCount === new Set(personIds).size);
}

export async function readBatch(executor, context, batchId) {
  const batch = requireFound(await queries.selectBatch(executor, context, batchId));
  const certificates = await queries.selectBatchCertificates(executor, context, batchId);
  requireFound(certificates.length);
  return { ...batch, certificates };
}

/** Writes one certificate for each student that `batch` selects, and returns them. */
export async function writeCertificates(transaction, context, batch) {
  await assertSeasonStudents(transaction, context, batch.personIds);
  await assertSeasonTeams(transaction, context, batch.teamIds);
  const certificates = await queries.insertCertificates(transaction, context, batch);
  if (certificates.length === 0) {
    throw new RefusalError(certificatesRefusals.NO_CERTIFICATE_RECIPIENTS);
  }
  await recordAudit(transaction, context, {
    action: 'certificateBatch.issued',
    targetId: certificates[0].batchId,
    details: { count: certificates.length },
  });
  return certificates;
}

export function issueBatch(context, batch) {
  return runIdempotentTransaction(context, async (transaction) => {
    const [{ batchId }] = await writeCertificates(transaction, context, batch);
    return queries.selectBatch(transaction, context, batchId);
  });
}

export function updateBatch(context, batchId, content) {
  return context.database.runTransaction(async (transaction) => {
    requireFound(await queries.updateBatch(transaction, context, batchId, content));
    await recordAudit(transaction, context, {
      action: 'certificateBatch.updated',
      targetId: batchId,
    });
    return queries.selectBatch(transaction, context, batchId);
  });
}

export function withdrawBatch(context, batchId) {
  return context.database.runTransaction(async (transaction) => {
    requireFound(await queries.deleteBatch(transaction, context, batchId));
    await recordAudit(transaction, context, {
      action: 'certificateBatch.withdrawn',
      targetId: batchId,
    });
  });
}

export function withdrawCertificate(context, certificateId) {
  return context.database.runTransaction(async (transaction) => {
    const { personId } = requireFound(
      await queries.deleteCertificate(transaction, context, certificateId),
    );
    await recordAudit(transaction, context, {
      action: 'certificate.withdrawn',
      targetId: certificateId,
      personId,
    });
  });
}
