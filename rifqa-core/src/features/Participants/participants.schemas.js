import { z } from 'zod';
import { describeRule, emailField, idField, lineField, optionalField } from '../../fields.js';
import { phoneField } from './phoneField.js';

export const PERSON_ROLES = ['student', 'supervisor', 'admin'];
export const COMMITTEE_ROLES = ['member', 'treasurer'];

export const displayNameField = () => lineField(120);

const personFieldsSchema = z.object({
  displayName: displayNameField(),
  role: z.enum(PERSON_ROLES),
  email: optionalField(emailField()),
  phone: optionalField(phoneField()),
  teamId: optionalField(idField()),
  committeeId: optionalField(idField()),
  committeeRole: optionalField(z.enum(COMMITTEE_ROLES)),
});

export const personSchema = personFieldsSchema.refine(
  ({ role, email }) => role !== 'admin' || Boolean(email),
  describeRule('adminNeedsEmail', 'An admin needs an email', 'email'),
);

export const personChangesSchema = personFieldsSchema.partial();

/** `status` 'former' lists the people who are not in the season. */
export const peopleQuerySchema = z.object({
  search: optionalField(lineField(120)),
  role: optionalField(z.enum(PERSON_ROLES)),
  teamId: optionalField(idField()),
  status: optionalField(z.enum(['active', 'revoked', 'unassigned', 'former'])),
  cursor: optionalField(idField()),
});
