import { peopleQuerySchema } from 'rifqa-core/Participants';
import { listPeople } from './directory.service.js';

export function createParticipantsRoutes() {
  return [
    {
      method: 'GET',
      path: '/people',
      summary: 'Search the people of the season, and the admins',
      permission: 'staff',
      query: peopleQuerySchema,
      handle: (context, { query }) => listPeople(context, query),
    },
  ];
}
