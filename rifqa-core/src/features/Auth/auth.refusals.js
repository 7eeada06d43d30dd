import { defineRefusals } from '../../refusals.js';

export const authRefusals = defineRefusals({
  CODE_NOT_RECOGNISED: [401, 'Code not recognised'],
  WRONG_CREDENTIALS: [401, 'Email or password not recognised'],
  PASSWORD_LINK_INVALID: [401, 'The link has expired or was already used'],
  PASSWORD_MAIL_UNAVAILABLE: [409, 'This server cannot send mail: SMTP_URL is not set'],
  INVITATION_ALREADY_ACCEPTED: [409, 'This admin already has a password'],
});
