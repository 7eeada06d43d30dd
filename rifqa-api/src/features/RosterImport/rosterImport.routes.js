import { rosterImportQuerySchema, rosterImportSchema } from 'rifqa-core/RosterImport';
import { previewImport, saveImport } from './rosterImport.service.js';

export function createRosterImportRoutes({ keys }) {
  return [
    {
      method: 'POST',
      path: '/people/import',
      summary: 'Preview or import a roster from xlsx, CSV or pasted cells',
      permission: 'managePeople',
      upload: { field: 'file', required: false },
      query: rosterImportQuerySchema,
      body: rosterImportSchema,
      status: 201,
      getStatus: ({ query }) => (query.preview ? 200 : 201),
      handle: (context, { query, body, file }) =>
        query.preview
          ? previewImport(context, file, body)
          : saveImport({ ...context, keys }, file, body),
    },
  ];
}
