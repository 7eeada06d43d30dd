import { guestCodeSchema, guestCodesQuerySchema, guestDeliverySchema } from 'rifqa-core/Guests';
import { toPage } from '../../utils/pagination.js';
import { assertChannelAvailable } from '../CardDistribution/codeDelivery.js';
import { selectGuests } from './guests.queries.js';
import { createGuestCode, getGuestCode, revokeGuestCode, sendGuestCode } from './guests.service.js';

export function createGuestsRoutes({ keys, mailer, sms }) {
  return [
    {
      method: 'GET',
      path: '/guest-codes',
      summary: 'List the guests, without their codes',
      permission: 'inviteGuests',
      query: guestCodesQuerySchema,
      handle: async (context, { query }) =>
        toPage(await selectGuests(context.database, context, query.cursor), (guest) => guest.id),
    },
    {
      method: 'POST',
      path: '/guest-codes',
      summary: 'Create a guest code that expires after some hours',
      permission: 'inviteGuests',
      body: guestCodeSchema,
      status: 201,
      handle: (context, { body }) => createGuestCode({ ...context, keys }, body),
    },
    {
      method: 'GET',
      path: '/guest-codes/:guestId',
      summary: 'Read a guest code and the status of its deliveries',
      permission: 'inviteGuests',
      handle: (context, { params }) => getGuestCode({ ...context, keys }, params.guestId),
    },
    {
      method: 'POST',
      path: '/guest-codes/:guestId/deliveries',
      summary: 'Send a guest code by mail or SMS',
      permission: 'inviteGuests',
      requiresActiveSeason: false,
      body: guestDeliverySchema,
      handle(context, { params, body }) {
        assertChannelAvailable({ mailer, sms }, body.channel);
        return sendGuestCode(context, params.guestId, body);
      },
    },
    {
      method: 'DELETE',
      path: '/guest-codes/:guestId',
      summary: 'Revoke a guest code and sign its guests out',
      permission: 'inviteGuests',
      requiresActiveSeason: false,
      handle: (context, { params }) => revokeGuestCode(context, params.guestId),
    },
  ];
}
