import { TZDate, tzOffset } from '@date-fns/tz';
import { IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';

// A "day" is a YYYY-MM-DD string. An "instant" is a Date, an ISO 8601 string or epoch milliseconds.

/** The zone of every Saudi city, and of an association that has no season yet. */
export const DEFAULT_TIMEZONE = 'Asia/Riyadh';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Hermes's Intl time zones are slow and unreliable. Saudi time has no daylight saving, so it needs none.
const DEFAULT_OFFSET_MS = 3 * HOUR_MS;

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Returns a Date whose getters read the wall clock of `timezone`. */
export function toZonedDate(instant, timezone) {
  return new TZDate(new Date(instant).getTime(), timezone);
}

/** Returns a Date whose UTC getters read the wall clock of `timezone`. */
function toWallClock(instant, timezone) {
  const date = new Date(instant);
  const offsetMs =
    timezone === DEFAULT_TIMEZONE ? DEFAULT_OFFSET_MS : tzOffset(timezone, date) * MINUTE_MS;
  return new Date(date.getTime() + offsetMs);
}

export function getDayInZone(instant, timezone) {
  const date = toWallClock(instant, timezone);
  return `${date.getUTCFullYear()}-${padTwoDigits(date.getUTCMonth() + 1)}-${padTwoDigits(date.getUTCDate())}`;
}

/** Returns the wall-clock time as HH:mm. */
export function getTimeInZone(instant, timezone) {
  const date = toWallClock(instant, timezone);
  return `${padTwoDigits(date.getUTCHours())}:${padTwoDigits(date.getUTCMinutes())}`;
}

/** Returns the instant at which the wall clock of `timezone` shows `day` and `time` (HH:mm). */
export function getInstantInZone(day, time, timezone) {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  const fields = [year, month - 1, dayOfMonth, hours, minutes];
  if (timezone === DEFAULT_TIMEZONE) return new Date(Date.UTC(...fields) - DEFAULT_OFFSET_MS);
  return new Date(new TZDate(...fields, timezone).getTime());
}

export function addCalendarDays(day, dayCount) {
  return parseDate(day).add({ days: dayCount }).toString();
}

/** Returns the Umm al-Qura date of `day`. `month` is 1-based. */
export function toHijriDate(day) {
  const hijri = toCalendar(parseDate(day), new IslamicUmalquraCalendar());
  return { year: hijri.year, month: hijri.month, day: hijri.day };
}
