// A "timing" is the part of an activity's times that does not depend on its day:
// `{ startTime, startPrayer, startOffsetMinutes, durationMs }`.
import {
  addCalendarDays,
  DAY_MS,
  getDayInZone,
  getInstantInZone,
  getTimeInZone,
  MINUTE_MS,
} from '../../calendar.js';
import { prayerTimesOn } from '../../prayerTimes.js';
import { createFieldError } from '../../validation.js';

export const MAX_PRAYER_OFFSET_MINUTES = 180;
const MAX_ACTIVITY_DAYS = 30;
const MAX_REPEAT_DAYS = 366;

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(day) {
  return new Date(`${day}T00:00:00Z`).getUTCDay();
}

/** Returns the instant at which `timing` starts on `day` at `location`. */
export function resolveStart(location, day, { startTime, startPrayer, startOffsetMinutes }) {
  if (!startPrayer) return getInstantInZone(day, startTime, location.timezone);
  const prayerTime = prayerTimesOn(location, day)[startPrayer];
  return new Date(prayerTime.getTime() + startOffsetMinutes * MINUTE_MS);
}

export function resolveOccurrence(location, day, timing) {
  const startsAt = resolveStart(location, day, timing);
  return { startsAt, endsAt: new Date(startsAt.getTime() + timing.durationMs) };
}

function computePrayerOffset(location, startsAt, prayer) {
  const prayerTime = prayerTimesOn(location, getDayInZone(startsAt, location.timezone))[prayer];
  const offsetMinutes = Math.round((new Date(startsAt) - prayerTime) / MINUTE_MS);
  if (offsetMinutes >= 0 && offsetMinutes <= MAX_PRAYER_OFFSET_MINUTES) return offsetMinutes;
  throw createFieldError(
    'startPrayer',
    'invalid',
    `startsAt must be 0 to ${MAX_PRAYER_OFFSET_MINUTES} minutes after startPrayer`,
  );
}

/** Returns the timing of an activity, or throws a field error when its times are inconsistent. */
export function deriveTiming(location, { startsAt, endsAt, startPrayer = null }) {
  const durationMs = new Date(endsAt) - new Date(startsAt);
  if (durationMs <= 0) {
    throw createFieldError('endsAt', 'endNotAfterStart', 'endsAt must be after startsAt');
  }
  if (durationMs > MAX_ACTIVITY_DAYS * DAY_MS) {
    const message = `endsAt must be within ${MAX_ACTIVITY_DAYS} days of startsAt`;
    throw createFieldError('endsAt', 'activityTooLong', message);
  }
  return {
    startTime: getTimeInZone(startsAt, location.timezone),
    startPrayer,
    startOffsetMinutes: startPrayer ? computePrayerOffset(location, startsAt, startPrayer) : null,
    durationMs,
  };
}

/** Returns the days after `firstDay` that `repeat` selects, or throws a field error. */
export function listRepeatDays(firstDay, { weekdays, until }) {
  if (until <= firstDay || until > addCalendarDays(firstDay, MAX_REPEAT_DAYS)) {
    const message = `repeat.until must be 1 to ${MAX_REPEAT_DAYS} days after startsAt`;
    throw createFieldError('repeat.until', 'repeatOutOfRange', message);
  }
  const days = [];
  for (let day = addCalendarDays(firstDay, 1); day <= until; day = addCalendarDays(day, 1)) {
    if (weekdays.includes(getWeekday(day))) days.push(day);
  }
  return days;
}
