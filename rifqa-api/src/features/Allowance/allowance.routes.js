import { dailyLimitsSchema, grantSchema, supervisorLimitsSchema } from 'rifqa-core/Allowance';
import { toSinglePage } from '../../utils/pagination.js';
import {
  getOwnAllowance,
  listAllowances,
  resetSupervisorLimits,
  setDefaultLimits,
  setSupervisorLimits,
} from './allowance.service.js';
import { grantCoins } from './grants.service.js';

export function createAllowanceRoutes() {
  return [
    {
      method: 'POST',
      path: '/grants',
      summary: 'Grant coins to a student, within the daily allowance',
      permission: 'grantCoins',
      body: grantSchema,
      status: 201,
      idempotent: true,
      handle: (context, { body }) => grantCoins(context, body),
    },
    {
      method: 'GET',
      path: '/me/allowance',
      summary: "Read today's allowance; an admin's limits are null",
      permission: 'staff',
      handle: getOwnAllowance,
    },
    {
      method: 'GET',
      path: '/allowances',
      summary: "List each supervisor's limits and today's usage",
      permission: 'manageLimits',
      handle: async (context) => toSinglePage(await listAllowances(context)),
    },
    {
      method: 'PUT',
      path: '/people/:personId/limits',
      summary: "Set a supervisor's daily limits and sale and fine caps",
      permission: 'manageLimits',
      body: supervisorLimitsSchema,
      handle: (context, { params, body }) => setSupervisorLimits(context, params.personId, body),
    },
    {
      method: 'DELETE',
      path: '/people/:personId/limits',
      summary: "Return a supervisor to the season's default limits",
      permission: 'manageLimits',
      handle: (context, { params }) => resetSupervisorLimits(context, params.personId),
    },
    {
      method: 'PUT',
      path: '/season/default-limits',
      summary: 'Set the daily limits of supervisors who have none of their own',
      permission: 'manageLimits',
      body: dailyLimitsSchema,
      handle: (context, { body }) => setDefaultLimits(context, body),
    },
  ];
}
