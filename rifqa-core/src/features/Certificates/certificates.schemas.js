import { z } from 'zod';
import { booleanField, describeRule, idField, lineField, optionalField } from '../../fields.js';
import { CERTIFICATE_TEMPLATE_NAMES } from './certificateTemplates.js';

/** `bodyMd` keeps the name of the post's field, but a certificate prints it as plain text. */
export const certificateContentSchema = z.object({
  template: z.enum(CERTIFICATE_TEMPLATE_NAMES),
  language: z.enum(['ar', 'en']),
  title: lineField(80),
  bodyMd: optionalField(lineField(280)),
  signatory: optionalField(lineField(80)),
});

export const certificateBatchSchema = certificateContentSchema
  .extend({
    personIds: z.array(idField()).max(3000).default([]),
    teamIds: z.array(idField()).max(200).default([]),
    includesAllStudents: booleanField().default(false),
  })
  .refine(
    (batch) => batch.includesAllStudents || batch.teamIds.length + batch.personIds.length > 0,
    describeRule(
      'noCertificateRecipients',
      'One of personIds, teamIds and includesAllStudents must select a student',
      'personIds',
    ),
  );
