import { z } from 'zod';
import {
  booleanField,
  describeRule,
  emailField,
  lineField,
  multilineField,
  optionalField,
} from '../../fields.js';
import { normalizeCode, normalizeDigits } from '../../text.js';

const MAX_PROFILE_LENGTH = 20_000;
const WEBSITE_URL_PATTERN = /^https?:\/\/[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d+)?([/?#]\S*)?$/iu;

// An association's number is often a landline or a unified 9200 number, so it is kept as typed.
const contactPhoneField = () =>
  lineField(30)
    .transform(normalizeCode)
    .refine(
      (phone) => /^\+?\d{4,15}$/.test(phone),
      describeRule('notContactPhone', 'Must be 4 to 15 digits, with an optional leading +'),
    );

const websiteUrlField = () =>
  lineField(200)
    .transform((text) => (text.includes('://') ? text : `https://${text}`))
    .refine(
      (url) => WEBSITE_URL_PATTERN.test(url),
      describeRule('notWebsiteUrl', 'Must be an http(s) URL'),
    );

export const associationChangesSchema = z.object({
  name: lineField(120).optional(),
  profileMd: optionalField(multilineField(MAX_PROFILE_LENGTH)),
  englishName: optionalField(lineField(120)),
  englishProfileMd: optionalField(multilineField(MAX_PROFILE_LENGTH)),
  licenceNumber: optionalField(lineField(30).transform(normalizeDigits)),
  contactEmail: optionalField(emailField()),
  contactPhone: optionalField(contactPhoneField()),
  websiteUrl: optionalField(websiteUrlField()),
  address: optionalField(lineField(200)),
  removeLogo: booleanField().optional(),
});
