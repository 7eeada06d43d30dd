import { excusesRefusals } from './excuses.refusals.js';

/** Returns the refusal that an excuse for `activity` gets at `now`, or null when it is accepted. */
export function findExcuseRefusal(activity, now) {
  if (activity.status === 'cancelled') return excusesRefusals.EXCUSE_NOT_NEEDED;
  if (new Date(activity.startsAt) <= new Date(now)) return excusesRefusals.EXCUSE_TOO_LATE;
  return null;
}
