import {
  commonRefusals,
  createFieldError,
  hasPermission,
  parseInput,
  RefusalError,
} from 'rifqa-core';
import { CERTIFICATE_TEMPLATE_NAMES, certificateBatchSchema } from 'rifqa-core/Certificates';
import { detectTextDirection } from 'rifqa-core/Markdown';
import { runIdempotentTransaction } from '../../middleware/idempotency.js';
import { recordAudit } from '../../utils/auditLog.js';
import { toPage } from '../../utils/pagination.js';
import { requireFound } from '../../utils/requireFound.js';
import { assertSeasonStudents, writeCertificates } from '../Certificates/certificates.service.js';
import * as queries from './news.queries.js';

export async function listPosts(context, query) {
  const memberId = hasPermission(context.caller, 'member') ? context.caller.id : null;
  return toPage(await queries.selectFeed(context.database, context, { ...query, memberId }));
}

/** The entry has no label, because a title can name a child and audit entries outlive erasure. */
function auditPost(transaction, context, action, post) {
  return recordAudit(transaction, context, { action, targetId: post.id, personId: post.personId });
}

/** Issues `post` as a batch of one, on the first template and in the language of its title. */
async function writeCertificatePost(transaction, context, { title, bodyMd, personId }) {
  if (!hasPermission(context.caller, 'issueCertificates')) {
    throw new RefusalError(commonRefusals.NOT_ALLOWED);
  }
  if (!personId) throw createFieldError('personId', 'required', 'A certificate requires personId');
  const batch = parseInput(certificateBatchSchema, {
    template: CERTIFICATE_TEMPLATE_NAMES[0],
    language: detectTextDirection(title) === 'ltr' ? 'en' : 'ar',
    title,
    bodyMd,
    personIds: [personId],
  });
  const [certificate] = await writeCertificates(transaction, context, batch);
  return certificate;
}

export function publishPost(context, input) {
  return runIdempotentTransaction(context, async (transaction) => {
    if (input.type === 'certificate') return writeCertificatePost(transaction, context, input);
    if (input.personId) await assertSeasonStudents(transaction, context, [input.personId]);
    const post = await queries.insertPost(transaction, context, input);
    await auditPost(transaction, context, 'post.published', post);
    return post;
  });
}

export function updatePost(context, postId, changes) {
  return context.database.runTransaction(async (transaction) => {
    if (changes.personId) await assertSeasonStudents(transaction, context, [changes.personId]);
    const post = requireFound(await queries.updatePost(transaction, context, postId, changes));
    await auditPost(transaction, context, 'post.updated', post);
    return post;
  });
}

export function withdrawPost(context, postId) {
  return context.database.runTransaction(async (transaction) => {
    const post = requireFound(await queries.deletePost(transaction, context, postId));
    await auditPost(transaction, context, 'post.withdrawn', post);
  });
}
