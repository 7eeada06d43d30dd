import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { describeRule, lineField } from '../../fields.js';
import { normalizeDigits } from '../../text.js';

const PARSE_OPTIONS = { defaultCountry: 'SA', extract: false };

/** A phone number, parsed to E.164. A number without a country code is Saudi. */
export const phoneField = () =>
  lineField(40).transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(normalizeDigits(text), PARSE_OPTIONS);
    if (phoneNumber?.isValid()) return phoneNumber.number;
    context.issues.push({
      code: 'custom',
      input: text,
      ...describeRule('notPhone', 'Must be a phone number such as 0501234567 or +966501234567'),
    });
    return z.NEVER;
  });
