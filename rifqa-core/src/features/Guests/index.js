import { z } from 'zod';
import { describeRule, emailField, idField, numberField, optionalField } from '../../fields.js';
import { defineRefusals } from '../../refusals.js';
import { codeDeliverySchema } from '../CardDistribution/index.js';
import { displayNameField, phoneField } from '../Participants/index.js';

export const MAX_GUEST_HOURS = 30 * 24;

export const guestsRefusals = defineRefusals({
  GUEST_CODE_ENDED: [409, 'The guest code has expired or was revoked'],
});

export const guestCodeSchema = z.object({
  hours: numberField(0, MAX_GUEST_HOURS).refine(
    (hours) => hours > 0,
    describeRule('noHours', 'Must be greater than 0'),
  ),
  displayName: optionalField(displayNameField()),
});

export const guestDeliverySchema = z.discriminatedUnion('channel', [
  codeDeliverySchema.extend({ channel: z.literal('mail'), email: emailField() }),
  codeDeliverySchema.extend({ channel: z.literal('sms'), phone: phoneField() }),
]);

export const guestCodesQuerySchema = z.object({ cursor: optionalField(idField()) });

/** Returns 'active', 'expired' or 'revoked'. */
export function getGuestCodeStatus({ isRevoked, expiresAt }, now) {
  if (isRevoked) return 'revoked';
  return new Date(expiresAt) > new Date(now) ? 'active' : 'expired';
}
