import { z } from 'zod';
import {
  idField,
  lineField,
  multilineField,
  optionalField,
  pageQuerySchema,
} from '../../fields.js';

export const FOLLOW_UP_STATUSES = ['open', 'closed'];

export const followUpSchema = z.object({
  studentId: idField(),
  category: lineField(),
  note: multilineField(),
  status: z.enum(FOLLOW_UP_STATUSES).optional(),
});

export const followUpChangesSchema = followUpSchema.omit({ studentId: true }).partial();

export const followUpsQuerySchema = pageQuerySchema.extend({
  studentId: optionalField(idField()),
  status: optionalField(z.enum(FOLLOW_UP_STATUSES)),
});
