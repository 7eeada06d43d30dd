import { z } from 'zod';
import {
  idField,
  lineField,
  multilineField,
  optionalField,
  pageQuerySchema,
} from '../../fields.js';

/** The types that every member reads. A certificate is private to its owner and to staff. */
export const SHARED_POST_TYPES = ['news', 'honour'];
const POST_TYPES = [...SHARED_POST_TYPES, 'certificate'];

export const sharedPostSchema = z.object({
  type: z.enum(SHARED_POST_TYPES),
  title: lineField(160),
  bodyMd: optionalField(multilineField(10_000)),
  personId: optionalField(idField()),
});

export const postSchema = sharedPostSchema.extend({ type: z.enum(POST_TYPES) });

export const feedQuerySchema = pageQuerySchema.extend({ type: optionalField(z.enum(POST_TYPES)) });
