import { peopleQuerySchema, personChangesSchema, personSchema } from 'rifqa-core/Participants';
import { requireFound } from '../../utils/requireFound.js';
import { inviteAdmin, reissueCard, revealCard, revokeCard } from './access.service.js';
import { selectPeopleCounts, selectPerson } from './directory.queries.js';
import { listPeople } from './directory.service.js';
import {
  addToSeason,
  createPerson,
  removeFromSeason,
  updatePerson,
} from './participants.service.js';

// People belong to the association. Only their memberships need an active season.
const ASSOCIATION_ROUTE = { permission: 'managePeople', requiresActiveSeason: false };

export function createParticipantsRoutes({ keys }) {
  return [
    {
      method: 'GET',
      path: '/people',
      summary: 'Search the people of the season, and the admins',
      permission: 'staff',
      query: peopleQuerySchema,
      handle: (context, { query }) => listPeople(context, query),
    },
    {
      ...ASSOCIATION_ROUTE,
      method: 'GET',
      path: '/people-counts',
      summary: 'Count the people by role',
      handle: (context) => selectPeopleCounts(context.database, context),
    },
    {
      ...ASSOCIATION_ROUTE,
      method: 'POST',
      path: '/people',
      summary: 'Add a student or supervisor with a card, or invite an admin',
      body: personSchema,
      status: 201,
      idempotent: true,
      handle: (context, { body }) => createPerson({ ...context, keys }, body),
    },
    {
      ...ASSOCIATION_ROUTE,
      method: 'GET',
      path: '/people/:personId',
      summary: 'Read a person',
      handle: async (context, { params }) =>
        requireFound(await selectPerson(context.database, context, params.personId)),
    },
    {
      ...ASSOCIATION_ROUTE,
      method: 'PATCH',
      path: '/people/:personId',
      summary: "Change a person's details, role, team or committee",
      body: personChangesSchema,
      handle: (context, { params, body }) =>
        updatePerson({ ...context, keys }, params.personId, body),
    },
    {
      ...ASSOCIATION_ROUTE,
      method: 'GET',
      path: '/people/:personId/card',
      summary: "Read a person's card code",
      handle: (context, { params }) => revealCard({ ...context, keys }, params.personId),
    },
    {
      ...ASSOCIATION_ROUTE,
      method: 'POST',
      path: '/people/:personId/card',
      summary: 'Reissue a card, and sign the old one out',
      status: 201,
      handle: (context, { params }) => reissueCard({ ...context, keys }, params.personId),
    },
    {
      ...ASSOCIATION_ROUTE,
      method: 'DELETE',
      path: '/people/:personId/card',
      summary: 'Revoke a card, or suspend an admin',
      handle: (context, { params }) => revokeCard(context, params.personId),
    },
    {
      ...ASSOCIATION_ROUTE,
      method: 'POST',
      path: '/people/:personId/invitation',
      summary: 'Invite an admin again, and lift their suspension',
      handle: (context, { params }) => inviteAdmin(context, params.personId),
    },
    {
      method: 'PUT',
      path: '/people/:personId/membership',
      summary: 'Add someone from an earlier season to the active one',
      permission: 'managePeople',
      handle: (context, { params }) => addToSeason(context, params.personId),
    },
    {
      method: 'DELETE',
      path: '/people/:personId/membership',
      summary: 'Remove someone who has no records in the active season from it',
      permission: 'managePeople',
      handle: (context, { params }) => removeFromSeason(context, params.personId),
    },
  ];
}
