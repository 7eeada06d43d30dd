import { pageQuerySchema } from 'rifqa-core/fields';
import { violationSchema, violationsQuerySchema, violationTypeSchema } from 'rifqa-core/Violations';
import { toPage, toSinglePage } from '../../utils/pagination.js';
import { selectViolations } from './violations.queries.js';
import { createViolation, undoViolation } from './violations.service.js';
import { selectViolationTypes } from './violationTypes.queries.js';
import {
  createViolationType,
  deleteViolationType,
  updateViolationType,
} from './violationTypes.service.js';

async function listViolations(context, filters) {
  return toPage(await selectViolations(context.database, context, filters));
}

export function createViolationsRoutes() {
  return [
    {
      method: 'GET',
      path: '/violations',
      summary: "List the season's violations, newest first",
      permission: 'staff',
      query: violationsQuerySchema,
      handle: (context, { query }) => listViolations(context, query),
    },
    {
      method: 'GET',
      path: '/me/violations',
      summary: "List the caller's violations, newest first",
      permission: 'student',
      query: pageQuerySchema,
      handle: (context, { query }) =>
        listViolations(context, { ...query, personId: context.caller.id }),
    },
    {
      method: 'POST',
      path: '/violations',
      summary: 'Record a violation. The result has dueCoins (asked) and fineCoins (taken)',
      permission: 'recordViolations',
      body: violationSchema,
      status: 201,
      idempotent: true,
      handle: (context, { body }) => createViolation(context, body),
    },
    {
      method: 'POST',
      path: '/violations/:violationId/undo',
      summary: 'Undo a violation and refund the coins it took',
      permission: 'recordViolations',
      idempotent: true,
      handle: (context, { params }) => undoViolation(context, params.violationId),
    },
    {
      method: 'GET',
      path: '/violation-types',
      summary: "List the association's usual violation types and fines",
      permission: 'staff',
      handle: async (context) =>
        toSinglePage(await selectViolationTypes(context.database, context)),
    },
    {
      method: 'POST',
      path: '/violation-types',
      summary: 'Add a violation type',
      permission: 'manageLimits',
      requiresActiveSeason: false,
      body: violationTypeSchema,
      status: 201,
      handle: (context, { body }) => createViolationType(context, body),
    },
    {
      method: 'PATCH',
      path: '/violation-types/:violationTypeId',
      summary: 'Rename a violation type or change its fine',
      permission: 'manageLimits',
      requiresActiveSeason: false,
      body: violationTypeSchema.partial(),
      handle: (context, { params, body }) =>
        updateViolationType(context, params.violationTypeId, body),
    },
    {
      method: 'DELETE',
      path: '/violation-types/:violationTypeId',
      summary: 'Delete a violation type',
      permission: 'manageLimits',
      requiresActiveSeason: false,
      handle: (context, { params }) => deleteViolationType(context, params.violationTypeId),
    },
  ];
}
