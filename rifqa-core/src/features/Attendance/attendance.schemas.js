import { z } from 'zod';
import { booleanField, codeField, idField, instantField, optionalField } from '../../fields.js';

export const attendanceSchema = z.object({
  activityId: idField(),
  personId: idField(),
  scannedAt: optionalField(instantField()),
  // The number on the scanned card. It must still be the student's.
  cardNumber: optionalField(codeField()),
  // True for a printed or expired QR that was accepted offline.
  isFlagged: optionalField(booleanField()),
});

export const attendanceCorrectionSchema = z.object({ status: z.enum(['excused', 'absent']) });
