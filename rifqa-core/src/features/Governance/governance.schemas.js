import { z } from 'zod';
import { booleanField, dayField, idField, lineField, optionalField } from '../../fields.js';

const editableFieldsSchema = z.object({
  title: lineField(200),
  date: dayField(),
  meetingId: optionalField(idField()),
  isPublished: booleanField().optional(),
});

export const governanceItemSchema = editableFieldsSchema.extend({
  kind: z.enum(['meeting', 'decision']).default('meeting'),
});

export const governanceItemChangesSchema = editableFieldsSchema
  .extend({ removeDocument: booleanField() })
  .partial();
