import {
  cardSignInSchema,
  refreshSchema,
  sessionRevocationSchema,
  staffSignInSchema,
} from 'rifqa-core/Auth';
import { getProfile, refreshSession, signInWithCard, signInWithPassword } from './auth.service.js';
import { getInstallId } from './clientIdentity.js';
import { createPasswordRoutes } from './passwords.routes.js';
import { createPhoneApprovalRoutes } from './phoneApprovals.routes.js';
import { deleteInstallationSession, deleteSession } from './sessions.queries.js';

export function createAuthRoutes({ keys, mailer, sms, settings }) {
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
      path: '/auth/refresh',
      summary: 'Exchange a refresh token for new tokens',
      permission: 'anyone',
      body: refreshSchema,
      handle: (context, { body }) => refreshSession({ ...context, keys }, body),
    },
    {
      method: 'POST',
      path: '/auth/sign-out',
      summary: 'End the current session',
      permission: 'signedIn',
      requiresActiveSeason: false,
      handle: (context) => deleteSession(context.database, context.caller),
    },
    {
      method: 'POST',
      path: '/auth/revoke',
      summary: 'End a session of this installation whose tokens are already deleted',
      permission: 'anyone',
      body: sessionRevocationSchema,
      handle: ({ database, request }, { body }) =>
        deleteInstallationSession(database, body, getInstallId(request)),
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
    ...createPasswordRoutes({ keys, mailer, settings }),
    ...createPhoneApprovalRoutes(),
  ];
}
