import { exportParamsSchema, exportQuerySchema } from 'rifqa-core/Reports';
import { buildExport, getSeasonReport } from './reports.service.js';

export function createReportsRoutes() {
  return [
    {
      method: 'GET',
      path: '/exports/:kind',
      summary: 'Download participants, attendance, coins or finance as xlsx',
      permission: 'exportData',
      params: exportParamsSchema,
      query: exportQuerySchema,
      handle: (context, { params, query }) => buildExport(context, params.kind, query.language),
    },
    {
      method: 'GET',
      path: '/season/report',
      summary: 'Read the figures of the season report',
      permission: 'exportData',
      handle: getSeasonReport,
    },
  ];
}
