import { cardSignInSchema, staffSignInSchema } from 'rifqa-core/Auth';
import { deleteSession } from './auth.queries.js';
import { getProfile, signInWithCard, signInWithPassword } from './auth.service.js';

export function createAuthRoutes({ keys, mailer, sms }) {
  return [
    {
      method: 'POST',
      path: '/auth/card',
      summary: 'Sign in with a card code or a guest code',
      permission: 'anyone',
      body: cardSignInSchema,
      handle: (context, { body }) => signInWithCard({ ...context, keys }, body),
    },
    {
      method: 'POST',
      path: '/auth/staff',
      summary: 'Sign in as an admin',
      permission: 'anyone',
      body: staffSignInSchema,
      handle: (context, { body }) => signInWithPassword({ ...context, keys }, body),
    },
    {
      method: 'POST',
      path: '/auth/sign-out',
      summary: 'End the current session',
      permission: 'signedIn',
      requiresActiveSeason: false,
      handle: (context) => deleteSession(context.database, context, context.caller.sessionId),
    },
    {
      method: 'GET',
      path: '/me',
      summary: 'Read the signed-in person',
      permission: 'signedIn',
      handle: getProfile,
    },
    {
      method: 'GET',
      path: '/delivery-channels',
      summary: 'Read which channels can deliver a code',
      permission: 'staff',
      handle: () => ({ mail: mailer !== null, sms: sms !== null }),
    },
  ];
}
