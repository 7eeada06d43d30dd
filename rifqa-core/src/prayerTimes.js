import { CalculationMethod, Coordinates, PrayerTimes, Rounding } from 'adhan';
import { MINUTE_MS, toHijriDate } from './calendar.js';

const RAMADAN_MONTH = 9;
const RAMADAN_ISHA_INTERVAL_MINUTES = 120;

const roundUpToMinute = (date) => new Date(Math.ceil(date.getTime() / MINUTE_MS) * MINUTE_MS);
const roundDownToMinute = (date) => new Date(Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS);

/** Returns the Umm al-Qura times of the city's calendar `day` (YYYY-MM-DD) as Dates. */
export function prayerTimesOn({ lat, lng }, day) {
  const parameters = CalculationMethod.UmmAlQura();
  parameters.rounding = Rounding.None;
  if (toHijriDate(day).month === RAMADAN_MONTH) {
    parameters.ishaInterval = RAMADAN_ISHA_INTERVAL_MINUTES;
  }
  // adhan reads the calendar day through the Date's device-local getters.
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  const localNoon = new Date(year, month - 1, dayOfMonth, 12);
  const times = new PrayerTimes(new Coordinates(lat, lng), localNoon, parameters);
  return {
    fajr: roundUpToMinute(times.fajr),
    sunrise: roundDownToMinute(times.sunrise),
    dhuhr: roundUpToMinute(times.dhuhr),
    asr: roundUpToMinute(times.asr),
    maghrib: roundUpToMinute(times.maghrib),
    isha: roundUpToMinute(times.isha),
  };
}
