import { activityChangesSchema, activitySchema, seriesScopeSchema } from 'rifqa-core/Schedule';
import { FileResponse } from '../../utils/fileResponse.js';
import { selectScheduleJson } from './schedule.queries.js';
import {
  createActivity,
  deleteActivity,
  setActivityStatus,
  updateActivity,
} from './schedule.service.js';

export function createScheduleRoutes() {
  return [
    {
      method: 'GET',
      path: '/schedule',
      summary: "List the season's activities by start time, cancelled ones included",
      permission: 'signedIn',
      handle: async (context) =>
        new FileResponse({
          content: await selectScheduleJson(context.database, context),
          contentType: 'application/json',
        }),
    },
    {
      method: 'POST',
      path: '/activities',
      summary: 'Add an activity, optionally repeated on chosen weekdays',
      permission: 'manageSchedule',
      body: activitySchema,
      status: 201,
      handle: (context, { body }) => createActivity(context, body),
    },
    {
      method: 'PATCH',
      path: '/activities/:activityId',
      summary: 'Edit an activity, and optionally the rest of its series',
      permission: 'manageSchedule',
      body: activityChangesSchema,
      handle: (context, { params, body }) => updateActivity(context, params.activityId, body),
    },
    {
      method: 'POST',
      path: '/activities/:activityId/cancel',
      summary: 'Cancel an activity, and optionally the rest of its series',
      permission: 'manageSchedule',
      body: seriesScopeSchema,
      handle: (context, { params, body }) =>
        setActivityStatus(context, params.activityId, { ...body, status: 'cancelled' }),
    },
    {
      method: 'POST',
      path: '/activities/:activityId/restore',
      summary: 'Undo the cancellation of an activity, and optionally of the rest of its series',
      permission: 'manageSchedule',
      body: seriesScopeSchema,
      handle: (context, { params, body }) =>
        setActivityStatus(context, params.activityId, { ...body, status: 'scheduled' }),
    },
    {
      method: 'DELETE',
      path: '/activities/:activityId',
      summary: 'Delete an activity that has no attendance or excuses',
      permission: 'manageSchedule',
      query: seriesScopeSchema,
      handle: (context, { params, query }) => deleteActivity(context, params.activityId, query),
    },
  ];
}
