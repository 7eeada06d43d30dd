import { certificateBatchSchema, certificateContentSchema } from 'rifqa-core/Certificates';
import { pageQuerySchema } from 'rifqa-core/fields';
import { toPage } from '../../utils/pagination.js';
import { selectBatches } from './certificates.queries.js';
import {
  issueBatch,
  readBatch,
  updateBatch,
  withdrawBatch,
  withdrawCertificate,
} from './certificates.service.js';

export function createCertificatesRoutes() {
  return [
    {
      method: 'GET',
      path: '/certificate-batches',
      summary: 'List the issued batches of certificates, newest first',
      permission: 'issueCertificates',
      query: pageQuerySchema,
      handle: async (context, { query }) =>
        toPage(await selectBatches(context.database, context, query.cursor)),
    },
    {
      method: 'POST',
      path: '/certificate-batches',
      summary: 'Issue a certificate to students, teams or the whole season',
      permission: 'issueCertificates',
      body: certificateBatchSchema,
      status: 201,
      idempotent: true,
      handle: (context, { body }) => issueBatch(context, body),
    },
    {
      method: 'GET',
      path: '/certificate-batches/:batchId',
      summary: 'Read a batch with its certificates',
      permission: 'issueCertificates',
      handle: (context, { params }) => readBatch(context.database, context, params.batchId),
    },
    {
      method: 'PUT',
      path: '/certificate-batches/:batchId',
      summary: 'Correct the template and wording of a batch',
      permission: 'issueCertificates',
      body: certificateContentSchema,
      handle: (context, { params, body }) => updateBatch(context, params.batchId, body),
    },
    {
      method: 'DELETE',
      path: '/certificate-batches/:batchId',
      summary: 'Withdraw every certificate of a batch',
      permission: 'issueCertificates',
      handle: (context, { params }) => withdrawBatch(context, params.batchId),
    },
    {
      method: 'DELETE',
      path: '/certificates/:certificateId',
      summary: 'Withdraw one certificate',
      permission: 'issueCertificates',
      handle: (context, { params }) => withdrawCertificate(context, params.certificateId),
    },
  ];
}
