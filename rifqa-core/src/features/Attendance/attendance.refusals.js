import { defineRefusals } from '../../refusals.js';

export const attendanceRefusals = defineRefusals({
  ALREADY_MARKED: [409, 'Already marked'],
  ATTENDANCE_CANCELLED: [409, 'A cancelled activity takes no attendance'],
  ATTENDANCE_CLOSED: [409, 'The season was closed before this scan'],
});
