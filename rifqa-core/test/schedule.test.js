import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createActivityFormSchema,
  createBlankActivityValues,
  groupActivitiesByDay,
  toActivityValues,
} from '../src/features/Schedule/index.js';
import { MINUTE_MS, prayerTimesOn, validateInput } from '../src/index.js';

const SEASON = {
  lat: 24.67,
  lng: 46.69,
  timezone: 'Asia/Riyadh',
  startDate: '2027-01-01',
  endDate: '2027-03-01',
};
const formSchema = createActivityFormSchema(SEASON);

function validateForm(overrides) {
  const blankValues = createBlankActivityValues(SEASON, '2027-01-10T07:00:00Z');
  return validateInput(formSchema, {
    ...blankValues,
    title: 'Camp',
    place: 'Thumamah',
    ...overrides,
  });
}

test("the form's times are read in the season's time zone", () => {
  assert.equal(validateForm({ startTime: '16:30' }).data.startsAt, '2027-01-10T13:30:00.000Z');
});

test("a start after a prayer uses that day's prayer time", () => {
  const { data } = validateForm({ startMode: 'prayer', startOffsetMinutes: '٢٠' });
  assert.equal(Date.parse(data.startsAt) - prayerTimesOn(SEASON, '2027-01-10').asr, 20 * MINUTE_MS);
});

test('an end before the start is an error at the end time', () => {
  assert.equal(validateForm({ endTime: '15:00' }).fields.endTime.code, 'endNotAfterStart');
});

test('a blank date is required', () => {
  assert.equal(validateForm({ day: '' }).fields.day.code, 'required');
});

test('a blank field that the form hides is not an error', () => {
  assert.equal(validateForm({ startMode: 'prayer', startTime: '' }).fields, undefined);
});

test('a repeat without weekdays is an error', () => {
  assert.equal(validateForm({ isRepeated: true }).fields['repeat.weekdays'].code, 'tooFew');
});

test('an overnight trip keeps its times through the form', () => {
  const times = { startsAt: '2027-01-14T13:00:00.000Z', endsAt: '2027-01-16T07:00:00.000Z' };
  const values = toActivityValues(SEASON, {
    title: 'Camp',
    type: 'trip',
    place: 'Thumamah',
    ...times,
  });
  const { startsAt, endsAt } = formSchema.parse(values);
  assert.deepEqual({ startsAt, endsAt }, times);
});

test("an activity is grouped under the season's day, not the UTC day", () => {
  const activity = { startsAt: '2027-01-14T22:00:00Z', endsAt: '2027-01-14T23:00:00Z' };
  assert.equal(
    groupActivitiesByDay([activity], '2027-01-10', SEASON.timezone)[0].day,
    '2027-01-15',
  );
});

test('a trip that began yesterday and is still running is grouped under today', () => {
  const trip = { startsAt: '2027-01-14T13:00:00Z', endsAt: '2027-01-16T07:00:00Z' };
  assert.equal(groupActivitiesByDay([trip], '2027-01-15', SEASON.timezone)[0].day, '2027-01-15');
});
