import { abilityChangesSchema } from 'rifqa-core/Permissions';
import { toSinglePage } from '../../utils/pagination.js';
import { selectStaff } from './permissions.queries.js';
import { changeAbilities } from './permissions.service.js';

export function createPermissionsRoutes() {
  return [
    {
      method: 'GET',
      path: '/permissions',
      summary: 'List admins and supervisors with their withdrawn abilities',
      permission: 'managePermissions',
      handle: async (context) => toSinglePage(await selectStaff(context.database, context)),
    },
    {
      method: 'PATCH',
      path: '/people/:personId/permissions',
      summary: "Grant or withdraw a staff member's abilities",
      permission: 'managePermissions',
      requiresActiveSeason: false,
      body: abilityChangesSchema,
      handle: (context, { params, body }) => changeAbilities(context, params.personId, body),
    },
  ];
}
