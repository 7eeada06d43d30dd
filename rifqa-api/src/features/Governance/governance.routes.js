import { governanceItemChangesSchema, governanceItemSchema } from 'rifqa-core/Governance';
import { toSinglePage } from '../../utils/pagination.js';
import { selectGovernanceItems } from './governance.queries.js';
import {
  createGovernanceItem,
  deleteGovernanceItem,
  loadGovernanceDocument,
  updateGovernanceItem,
} from './governance.service.js';

const DOCUMENT_UPLOAD = { field: 'document', required: false };

export function createGovernanceRoutes() {
  return [
    {
      method: 'GET',
      path: '/governance-items',
      summary: 'List the meetings and decisions, latest first',
      permission: 'manageGovernance',
      handle: async (context) =>
        toSinglePage(await selectGovernanceItems(context.database, context)),
    },
    {
      method: 'POST',
      path: '/governance-items',
      summary: 'Record a meeting or a decision',
      permission: 'manageGovernance',
      requiresActiveSeason: false,
      upload: DOCUMENT_UPLOAD,
      body: governanceItemSchema,
      status: 201,
      idempotent: true,
      handle: (context, { body, file }) => createGovernanceItem(context, body, file),
    },
    {
      method: 'PATCH',
      path: '/governance-items/:governanceItemId',
      summary: 'Edit, publish or unpublish a meeting or a decision',
      permission: 'manageGovernance',
      requiresActiveSeason: false,
      upload: DOCUMENT_UPLOAD,
      body: governanceItemChangesSchema,
      handle: (context, { params, body, file }) =>
        updateGovernanceItem(context, params.governanceItemId, body, file),
    },
    {
      method: 'DELETE',
      path: '/governance-items/:governanceItemId',
      summary: 'Delete a meeting or a decision with its document',
      permission: 'manageGovernance',
      requiresActiveSeason: false,
      handle: (context, { params }) => deleteGovernanceItem(context, params.governanceItemId),
    },
    {
      method: 'GET',
      path: '/governance-items/:governanceItemId/document',
      summary: 'Download the document of a meeting or a decision',
      permission: 'manageGovernance',
      handle: (context, { params }) => loadGovernanceDocument(context, params.governanceItemId),
    },
  ];
}
