import { z } from 'zod';
import { booleanField, dayField, lineField } from '../../fields.js';

export const complianceItemSchema = z.object({
  title: lineField(200),
  dueDate: dayField(),
  done: booleanField().optional(),
});
