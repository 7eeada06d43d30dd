import { auditQuerySchema } from 'rifqa-core/Audit';
import { toPage } from '../../utils/pagination.js';
import { selectAuditEntries, selectAuditFilters } from './audit.queries.js';

export function createAuditRoutes() {
  return [
    {
      method: 'GET',
      path: '/audit-entries',
      summary: 'List audit entries, newest first',
      permission: 'readAuditLog',
      query: auditQuerySchema,
      handle: async (context, { query }) =>
        toPage(await selectAuditEntries(context.database, context, query)),
    },
    {
      method: 'GET',
      path: '/audit-entries/filters',
      summary: 'List the actions and staff that the audit log can be filtered by',
      permission: 'readAuditLog',
      handle: (context) => selectAuditFilters(context.database, context),
    },
  ];
}
