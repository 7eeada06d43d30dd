import { excusesRefusals } from './excuses.refusals.js';

/** Returns the refusal that an excuse for `activity` gets at `now`, or null when it is accepted. */
export function findExcuseRefusal(activity, now) {
  if (activity.status === 'cancelled') return excusesRefusals.EXCUSE_NOT_NEEDED;
  if (new Date(activity.startsAt) <= new Date(now)) return excusesRefusals.EXCUSE_TOO_LATE;
  return null;
}

/** Returns the `activities` for which a student who already sent `excuses` can send one. */
export function listExcusableActivities(activities, excuses, now) {
  const excusedIds = new Set(
    excuses.filter(({ status }) => status !== 'rejected').map(({ activityId }) => activityId),
  );
  return activities.filter(
    (activity) => !excusedIds.has(activity.id) && findExcuseRefusal(activity, now) === null,
  );
}
