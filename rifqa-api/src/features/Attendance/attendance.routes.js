import { attendanceCorrectionSchema, attendanceSchema } from 'rifqa-core/Attendance';
import { toSinglePage } from '../../utils/pagination.js';
import { selectAttendanceCounts } from './attendance.queries.js';
import { correctMark, listMarks, markPresent } from './attendance.service.js';

export function createAttendanceRoutes() {
  return [
    {
      method: 'POST',
      path: '/attendance',
      summary: 'Mark a student present',
      permission: 'takeAttendance',
      body: attendanceSchema,
      status: 201,
      // Scans that were queued before a season closed still sync.
      requiresActiveSeason: false,
      handle: (context, { body }) => markPresent(context, body),
    },
    {
      method: 'GET',
      path: '/attendance/counts',
      summary: 'Count the present and excused students of each activity',
      permission: 'staff',
      handle: async (context) =>
        toSinglePage(await selectAttendanceCounts(context.database, context)),
    },
    {
      method: 'GET',
      path: '/activities/:activityId/attendance',
      summary: "List an activity's present and excused students",
      permission: 'staff',
      handle: async (context, { params }) =>
        toSinglePage(await listMarks(context, params.activityId)),
    },
    {
      method: 'PUT',
      path: '/activities/:activityId/attendance/:personId',
      summary: 'Correct a mark to excused or absent',
      permission: 'takeAttendance',
      body: attendanceCorrectionSchema,
      handle: (context, { params, body }) => correctMark(context, params, body.status),
    },
  ];
}
