import { complianceItemSchema } from 'rifqa-core/Compliance';
import { toSinglePage } from '../../utils/pagination.js';
import { selectComplianceItems } from './compliance.queries.js';
import {
  createComplianceItem,
  deleteComplianceItem,
  updateComplianceItem,
} from './compliance.service.js';

export function createComplianceRoutes() {
  return [
    {
      method: 'GET',
      path: '/compliance-items',
      summary: 'List the compliance checklist, overdue items first',
      permission: 'manageCompliance',
      handle: async (context) =>
        toSinglePage(await selectComplianceItems(context.database, context)),
    },
    {
      method: 'POST',
      path: '/compliance-items',
      summary: 'Add a checklist item',
      permission: 'manageCompliance',
      requiresActiveSeason: false,
      body: complianceItemSchema,
      status: 201,
      handle: (context, { body }) => createComplianceItem(context, body),
    },
    {
      method: 'PATCH',
      path: '/compliance-items/:complianceItemId',
      summary: 'Edit a checklist item, or mark it done or not done',
      permission: 'manageCompliance',
      requiresActiveSeason: false,
      body: complianceItemSchema.partial(),
      handle: (context, { params, body }) =>
        updateComplianceItem(context, params.complianceItemId, body),
    },
    {
      method: 'DELETE',
      path: '/compliance-items/:complianceItemId',
      summary: 'Delete a checklist item',
      permission: 'manageCompliance',
      requiresActiveSeason: false,
      handle: (context, { params }) => deleteComplianceItem(context, params.complianceItemId),
    },
  ];
}
