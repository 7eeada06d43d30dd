import { randomUUID } from 'node:crypto';
import { getDayInZone, RefusalError } from 'rifqa-core';
import {
  deriveTiming,
  listRepeatDays,
  MAX_SEASON_ACTIVITIES,
  resolveOccurrence,
  scheduleRefusals,
} from 'rifqa-core/Schedule';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import * as queries from './schedule.queries.js';

/**
 * Runs `writeActivities(transaction, location)`, which returns the affected activities with the
 * requested one first, and audits it as `action`. Returns that activity as it is now stored.
 */
function changeSchedule(context, action, writeActivities) {
  return context.database.runTransaction(async (transaction) => {
    const location = await queries.lockSchedule(transaction, context);
    const activities = await writeActivities(transaction, location);
    await recordAudit(transaction, context, {
      action,
      targetId: activities[0].id,
      details: { label: activities[0].title, count: activities.length },
    });
    return queries.selectActivity(transaction, context, activities[0].id);
  });
}

async function selectScope(transaction, context, activityId, includeFollowing) {
  const activity = requireFound(await queries.selectActivity(transaction, context, activityId));
  if (!includeFollowing) return [activity];
  return [activity, ...(await queries.selectFollowingActivities(transaction, context, activity))];
}

/** Returns the time columns for `times`, followed by those of an occurrence on each `otherDays`. */
function resolveTimeColumns(location, times, otherDays) {
  const timing = deriveTiming(location, times);
  const occurrences = [
    { startsAt: new Date(times.startsAt), endsAt: new Date(times.endsAt) },
    ...otherDays.map((day) => resolveOccurrence(location, day, timing)),
  ];
  const { startPrayer, startOffsetMinutes } = timing;
  return occurrences.map((occurrence) => ({ ...occurrence, startPrayer, startOffsetMinutes }));
}

export function createActivity(context, { title, type, place, repeat, ...times }) {
  return changeSchedule(context, 'activity.created', async (transaction, location) => {
    const firstDay = getDayInZone(times.startsAt, location.timezone);
    const repeatDays = repeat ? listRepeatDays(firstDay, repeat) : [];
    const seriesId = repeatDays.length > 0 ? randomUUID() : null;
    const activities = resolveTimeColumns(location, times, repeatDays).map((timeColumns) => ({
      id: randomUUID(),
      title,
      type,
      place,
      status: 'scheduled',
      seriesId,
      ...timeColumns,
    }));
    const existingCount = await queries.countActivities(transaction, context);
    if (existingCount + activities.length > MAX_SEASON_ACTIVITIES) {
      throw new RefusalError(scheduleRefusals.SCHEDULE_FULL);
    }
    await queries.upsertActivities(transaction, context, activities);
    return activities;
  });
}

/** Returns each activity's new time columns. The following activities keep their own days. */
function resolveTimeChanges(location, [activity, ...following], timeChanges) {
  if (Object.keys(timeChanges).length === 0) return [];
  // A new startsAt without startPrayer is a wall-clock time.
  const startPrayer = timeChanges.startsAt ? null : activity.startPrayer;
  const followingDays = following.map(({ startsAt }) => getDayInZone(startsAt, location.timezone));
  return resolveTimeColumns(location, { ...activity, startPrayer, ...timeChanges }, followingDays);
}

export function updateActivity(context, activityId, changes) {
  const { includeFollowing, title, type, place, ...timeChanges } = changes;
  return changeSchedule(context, 'activity.updated', async (transaction, location) => {
    const scope = await selectScope(transaction, context, activityId, includeFollowing);
    const timeColumns = resolveTimeChanges(location, scope, timeChanges);
    const activities = scope.map((activity, index) => ({
      ...activity,
      ...timeColumns[index],
      title: title ?? activity.title,
      type: type ?? activity.type,
      place: place ?? activity.place,
    }));
    await queries.upsertActivities(transaction, context, activities);
    return activities;
  });
}

export function setActivityStatus(context, activityId, { status, includeFollowing }) {
  const action = status === 'cancelled' ? 'activity.cancelled' : 'activity.restored';
  return changeSchedule(context, action, async (transaction) => {
    const scope = await selectScope(transaction, context, activityId, includeFollowing);
    const activities = scope.map((activity) => ({ ...activity, status }));
    await queries.upsertActivities(transaction, context, activities);
    return activities;
  });
}

export async function deleteActivity(context, activityId, { includeFollowing }) {
  await changeSchedule(context, 'activity.deleted', async (transaction) => {
    const activities = await selectScope(transaction, context, activityId, includeFollowing);
    const activityIds = activities.map((activity) => activity.id);
    await queries.deleteActivities(transaction, context, activityIds);
    return activities;
  });
}
