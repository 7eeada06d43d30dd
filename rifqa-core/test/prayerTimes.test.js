import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getDayInZone,
  getInstantInZone,
  listUpcomingPrayers,
  MINUTE_MS,
  prayerTimesOn,
} from '../src/index.js';

const RIYADH = { lat: 24.67, lng: 46.69, timezone: 'Asia/Riyadh' };
const MAKKAH = { lat: 21.427009, lng: 39.828685, timezone: 'Asia/Riyadh' };

// Riyadh: KACST's Umm al-Qura calendar. Makkah: the published times quoted in batoulapps/adhan-js.
const PUBLISHED_TIMES = [
  [RIYADH, '2027-01-01', 'fajr', '05:15'],
  [RIYADH, '2027-01-03', 'sunrise', '06:38'],
  [RIYADH, '2027-02-08', 'isha', '19:44'],
  [RIYADH, '2027-03-09', 'maghrib', '18:00'],
  [MAKKAH, '2016-01-05', 'dhuhr', '12:26'],
  [MAKKAH, '2016-03-05', 'asr', '15:55'],
];

function getIshaIntervalMinutes(day) {
  const { maghrib, isha } = prayerTimesOn(RIYADH, day);
  return (isha - maghrib) / MINUTE_MS;
}

for (const deviceTimezone of ['Pacific/Pago_Pago', 'Asia/Riyadh', 'Pacific/Kiritimati', 'UTC']) {
  test(`times are within a minute of the timetable on a device in ${deviceTimezone}`, () => {
    process.env.TZ = deviceTimezone;
    for (const [location, day, name, time] of PUBLISHED_TIMES) {
      const actual = prayerTimesOn(location, day)[name];
      const expected = getInstantInZone(day, time, location.timezone);
      assert.ok(
        Math.abs(actual - expected) <= MINUTE_MS,
        `${day} ${name}: ${actual.toISOString()}`,
      );
    }
  });
}

test('Isha is 120 minutes after Maghrib on the first and last day of Ramadan', () => {
  assert.deepEqual(['2027-02-08', '2027-03-08'].map(getIshaIntervalMinutes), [120, 120]);
});

test('Isha is 90 minutes after Maghrib on the days around Ramadan', () => {
  assert.deepEqual(['2027-02-07', '2027-03-09'].map(getIshaIntervalMinutes), [90, 90]);
});

test('times fall on the requested day where the zone is a day ahead of the longitude', () => {
  const kiritimati = { lat: 1.87, lng: -157.4, timezone: 'Pacific/Kiritimati' };
  const days = Object.values(prayerTimesOn(kiritimati, '2027-06-21')).map((date) =>
    getDayInZone(date, kiritimati.timezone),
  );
  assert.deepEqual(new Set(days), new Set(['2027-06-21']));
});

test('a day without a sunset still has valid times', () => {
  const times = prayerTimesOn({ lat: 69.65, lng: 18.96, timezone: 'Europe/Oslo' }, '2027-06-21');
  assert.ok(Object.values(times).every((date) => Number.isFinite(date.getTime())));
});

test("the prayer after Isha is tomorrow's Fajr", () => {
  const [next] = listUpcomingPrayers(RIYADH, prayerTimesOn(RIYADH, '2027-01-01').isha, 1);
  assert.deepEqual([next.prayer, next.day], ['fajr', '2027-01-02']);
});
