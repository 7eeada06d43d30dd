import { HOUR_MS, MINUTE_MS } from '../../calendar.js';

const ARRIVAL_WINDOW_MS = 15 * MINUTE_MS;
const EARLY_ARRIVAL_WINDOW_MS = 2 * HOUR_MS;

/** Returns the activities that are not cancelled, by the distance of their start from `now`. */
export function listNearestActivities(activities, now) {
  const getDistance = (activity) => Math.abs(Date.parse(activity.startsAt) - now);
  return activities
    .filter((activity) => activity.status === 'scheduled')
    .sort((first, second) => getDistance(first) - getDistance(second));
}

/**
 * Returns the activity that students are arriving for at `now` (epoch milliseconds): one in
 * progress or about to start, or else one that starts within two hours, or else null.
 */
export function findCurrentActivity(activities, now) {
  const unfinished = listNearestActivities(
    activities.filter((activity) => Date.parse(activity.endsAt) > now),
    now,
  );
  const findStartingWithin = (windowMs) =>
    unfinished.find((activity) => Date.parse(activity.startsAt) <= now + windowMs);
  return (
    findStartingWithin(ARRIVAL_WINDOW_MS) ?? findStartingWithin(EARLY_ARRIVAL_WINDOW_MS) ?? null
  );
}
