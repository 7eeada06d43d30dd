import {
  CalculationMethod,
  Coordinates,
  PolarCircleResolution,
  PrayerTimes,
  Rounding,
} from 'adhan';
import { addCalendarDays, getDayInZone, MINUTE_MS, toHijriDate } from './calendar.js';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];

const RAMADAN_MONTH = 9;
const RAMADAN_ISHA_INTERVAL_MINUTES = 120;

const roundUpToMinute = (date) => new Date(Math.ceil(date.getTime() / MINUTE_MS) * MINUTE_MS);
const roundDownToMinute = (date) => new Date(Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS);

function createParameters(day) {
  const parameters = CalculationMethod.UmmAlQura();
  parameters.rounding = Rounding.None;
  // The default yields invalid Dates on a day without a sunrise or sunset.
  parameters.polarCircleResolution = PolarCircleResolution.AqrabBalad;
  // adhan omits Umm al-Qura's Ramadan rule.
  if (toHijriDate(day).month === RAMADAN_MONTH) {
    parameters.ishaInterval = RAMADAN_ISHA_INTERVAL_MINUTES;
  }
  return parameters;
}

function calculateSolarDay({ lat, lng }, solarDay, parameters) {
  // adhan reads the calendar day through the Date's device-local getters.
  const [year, month, dayOfMonth] = solarDay.split('-').map(Number);
  const localNoon = new Date(year, month - 1, dayOfMonth, 12);
  return new PrayerTimes(new Coordinates(lat, lng), localNoon, parameters);
}

/** Near the date line, a zone's calendar day can differ by one from its longitude's solar day. */
function calculateCalendarDay(location, day) {
  const parameters = createParameters(day);
  const times = calculateSolarDay(location, day, parameters);
  const dhuhrDay = getDayInZone(times.dhuhr, location.timezone);
  if (dhuhrDay === day) return times;
  return calculateSolarDay(location, addCalendarDays(day, dhuhrDay > day ? -1 : 1), parameters);
}

/**
 * Returns the Umm al-Qura times of calendar `day` (YYYY-MM-DD) at `location`
 * (`{ lat, lng, timezone }`) as Dates. As in the timetable, prayers round up and sunrise down.
 */
export function prayerTimesOn(location, day) {
  const times = calculateCalendarDay(location, day);
  return {
    fajr: roundUpToMinute(times.fajr),
    sunrise: roundDownToMinute(times.sunrise),
    dhuhr: roundUpToMinute(times.dhuhr),
    asr: roundUpToMinute(times.asr),
    maghrib: roundUpToMinute(times.maghrib),
    isha: roundUpToMinute(times.isha),
  };
}

/** Returns the first `count` prayers after `now`, in order, as `{ prayer, day, date }`. */
export function listUpcomingPrayers(location, now, count) {
  const upcomingPrayers = [];
  // At high latitudes the previous day's Isha can fall after midnight.
  const firstDay = addCalendarDays(getDayInZone(now, location.timezone), -1);
  const dayCount = Math.ceil(count / PRAYERS.length) + 2;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const day = addCalendarDays(firstDay, dayIndex);
    const times = prayerTimesOn(location, day);
    for (const prayer of PRAYERS) {
      if (times[prayer] > new Date(now)) upcomingPrayers.push({ prayer, day, date: times[prayer] });
    }
  }
  return upcomingPrayers.slice(0, count);
}
