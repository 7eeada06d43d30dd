import { getOverview } from './overview.service.js';

export function createOverviewRoutes() {
  return [
    {
      method: 'GET',
      path: '/overview',
      summary: "Read today's attendance, its trend and what is waiting",
      permission: 'admin',
      handle: getOverview,
    },
  ];
}
