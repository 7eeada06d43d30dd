import { getDayInZone } from '../../calendar.js';

/** Returns 'cancelled', 'upcoming', 'inProgress' or 'ended'. */
export function getActivityPhase(activity, now) {
  if (activity.status === 'cancelled') return 'cancelled';
  if (Date.parse(activity.startsAt) > now) return 'upcoming';
  return Date.parse(activity.endsAt) > now ? 'inProgress' : 'ended';
}

/**
 * Groups `activities` (ascending by start) into `[{ day, activities }]`, ascending by day. One that
 * began earlier and runs into `today` is listed under `today`.
 */
export function groupActivitiesByDay(activities, today, timezone) {
  const activitiesByDay = new Map();
  for (const activity of activities) {
    const startDay = getDayInZone(activity.startsAt, timezone);
    const runsIntoToday =
      startDay < today && getDayInZone(Date.parse(activity.endsAt) - 1, timezone) >= today;
    const day = runsIntoToday ? today : startDay;
    if (!activitiesByDay.has(day)) activitiesByDay.set(day, []);
    activitiesByDay.get(day).push(activity);
  }
  return [...activitiesByDay.keys()]
    .sort()
    .map((day) => ({ day, activities: activitiesByDay.get(day) }));
}
