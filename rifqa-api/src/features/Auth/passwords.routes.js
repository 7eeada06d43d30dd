import { RefusalError } from 'rifqa-core';
import {
  authRefusals,
  passwordChangeSchema,
  passwordResetSchema,
  passwordSetupSchema,
} from 'rifqa-core/Auth';
import { createInvitationLink } from './invitations.js';
import { changePassword, requestPasswordReset, setUpPassword } from './passwords.service.js';

export function createPasswordRoutes({ keys, mailer, settings }) {
  return [
    {
      method: 'POST',
      path: '/auth/password-reset',
      summary: "Mail a reset link, if the email is an admin's",
      permission: 'anyone',
      body: passwordResetSchema,
      handle(context, { body }) {
        if (!mailer) throw new RefusalError(authRefusals.PASSWORD_MAIL_UNAVAILABLE);
        return requestPasswordReset(context, body);
      },
    },
    {
      method: 'POST',
      path: '/auth/password-setup',
      summary: 'Set a password with an invitation or reset token, and sign in',
      permission: 'anyone',
      body: passwordSetupSchema,
      handle: (context, { body }) => setUpPassword({ ...context, keys }, body),
    },
    {
      method: 'POST',
      path: '/auth/password-change',
      summary: "Change the caller's password and end their other sessions",
      permission: 'admin',
      requiresActiveSeason: false,
      body: passwordChangeSchema,
      handle: (context, { body }) => changePassword(context, body),
    },
    {
      method: 'POST',
      path: '/people/:personId/invitation-link',
      summary: "Create an admin's invitation link, to pass on without mail",
      permission: 'managePeople',
      requiresActiveSeason: false,
      status: 201,
      handle: (context, { params }) =>
        createInvitationLink({ ...context, keys, publicUrl: settings.publicUrl }, params.personId),
    },
  ];
}
