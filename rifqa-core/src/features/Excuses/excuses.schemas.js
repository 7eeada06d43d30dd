import { z } from 'zod';
import { booleanField, idField, multilineField, pageQuerySchema } from '../../fields.js';

export const excuseSchema = z.object({ activityId: idField(), reason: multilineField(500) });

/** Only a request with `isCorrection` replaces an earlier decision. */
export const excuseDecisionSchema = z.object({
  status: z.enum(['approved', 'rejected']),
  isCorrection: booleanField().optional(),
});

export const excuseQuerySchema = pageQuerySchema.extend({ isDecided: booleanField().optional() });
