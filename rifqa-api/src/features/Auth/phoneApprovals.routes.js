import { phoneDecisionSchema, phonePolicySchema } from 'rifqa-core/Auth';
import { toSinglePage } from '../../utils/pagination.js';
import { selectPhonePolicy } from './phoneApprovals.queries.js';
import {
  decidePhoneApproval,
  listPhoneApprovals,
  setPhonePolicy,
} from './phoneApprovals.service.js';

export function createPhoneApprovalRoutes() {
  return [
    {
      method: 'GET',
      path: '/phone-approvals',
      summary: 'List the held phones that the caller can decide',
      permission: 'member',
      handle: async (context) => toSinglePage(await listPhoneApprovals(context)),
    },
    {
      method: 'POST',
      path: '/phone-approvals/:approvalId/decision',
      summary: 'Approve or reject a held phone',
      permission: 'member',
      requiresActiveSeason: false,
      body: phoneDecisionSchema,
      handle: (context, { params, body }) => decidePhoneApproval(context, params.approvalId, body),
    },
    {
      method: 'GET',
      path: '/phone-policy',
      summary: 'Read whether a second phone needs approval',
      permission: 'managePermissions',
      handle: (context) => selectPhonePolicy(context.database, context),
    },
    {
      method: 'PUT',
      path: '/phone-policy',
      summary: 'Set whether a second phone needs approval',
      permission: 'managePermissions',
      requiresActiveSeason: false,
      body: phonePolicySchema,
      handle: (context, { body }) => setPhonePolicy(context, body),
    },
  ];
}
