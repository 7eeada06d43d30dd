import { erasePerson, exportPersonalData } from './personalData.service.js';

export function createPersonalDataRoutes() {
  return [
    {
      method: 'GET',
      path: '/people/:personId/data',
      summary: "Export a person's data as JSON",
      permission: 'exportData',
      handle: (context, { params }) => exportPersonalData(context, params.personId),
    },
    {
      method: 'DELETE',
      path: '/people/:personId',
      summary: 'Erase a person, and keep their amounts without a name',
      permission: 'managePeople',
      requiresActiveSeason: false,
      handle: (context, { params }) => erasePerson(context, params.personId),
    },
  ];
}
