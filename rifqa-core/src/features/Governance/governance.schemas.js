import { z } from 'zod';
import { booleanField, dayField, idField, lineField, optionalField } from '../../fields.js';

export const GOVERNANCE_KINDS = ['meeting', 'decision'];

const editableFieldsSchema = z.object({
  title: lineField(200),
  date: dayField(),
  meetingId: optionalField(idField()),
  isPublished: booleanField().optional(),
});

export const governanceItemSchema = editableFieldsSchema.extend({
  kind: z.enum(GOVERNANCE_KINDS).default('meeting'),
});

export const governanceItemChangesSchema = editableFieldsSchema
  .extend({ removeDocument: booleanField() })
  .partial();
