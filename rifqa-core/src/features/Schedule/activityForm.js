// Converts between an activity and the form's values, which are wall-clock days and times.
import { z } from 'zod';
import { getDayInZone, getInstantInZone, getTimeInZone, MINUTE_MS } from '../../calendar.js';
import { dayField, describeRule, integerField } from '../../fields.js';
import { PRAYERS } from '../../prayerTimes.js';
import { RefusalError } from '../../refusals.js';
import {
  deriveTiming,
  listRepeatDays,
  MAX_PRAYER_OFFSET_MINUTES,
  resolveStart,
} from './occurrences.js';
import { activitySchema, repeatSchema } from './schedule.schemas.js';

const MAX_DURATION_MINUTES = 24 * 60;
const DEFAULT_VALUES = {
  title: '',
  type: 'activity',
  place: '',
  startMode: 'clock',
  startTime: '16:00',
  endTime: '17:30',
  hasEndDay: false,
  endDay: '',
  startPrayer: 'asr',
  startOffsetMinutes: 20,
  durationMinutes: 90,
  isRepeated: false,
};

const timeField = () => z.iso.time({ precision: -1 });

// A field is optional here because the form hides it in some modes. A visible blank one fails.
const visibleTimesSchema = z.object({
  day: dayField(),
  startTime: timeField().optional(),
  endTime: timeField().optional(),
  endDay: dayField().optional(),
  startPrayer: z.enum(PRAYERS).optional(),
  startOffsetMinutes: integerField(0, MAX_PRAYER_OFFSET_MINUTES).optional(),
  durationMinutes: integerField(1, MAX_DURATION_MINUTES).optional(),
  repeat: repeatSchema.optional(),
});

function pickVisibleTimes(values) {
  const { day, startTime, endTime, startPrayer, startOffsetMinutes, durationMinutes } = values;
  const repeat = values.isRepeated ? values.repeat : undefined;
  if (values.startMode === 'prayer') {
    return { day, startPrayer, startOffsetMinutes, durationMinutes, repeat };
  }
  return { day, startTime, endTime, endDay: values.hasEndDay ? values.endDay : undefined, repeat };
}

function toRequestTimes(location, times) {
  const { day, endDay = day, endTime, startPrayer = null, durationMinutes, repeat } = times;
  const startsAt = resolveStart(location, day, times);
  const endsAt = startPrayer
    ? new Date(startsAt.getTime() + durationMinutes * MINUTE_MS)
    : getInstantInZone(endDay, endTime, location.timezone);
  return { startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString(), startPrayer, repeat };
}

/** Applies the server's rules, and reports a violation at the form's own field. */
function checkRequestTimes(location, times, context) {
  try {
    deriveTiming(location, times);
    if (times.repeat) listRepeatDays(getDayInZone(times.startsAt, location.timezone), times.repeat);
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    const [[fieldName, { code, message }]] = Object.entries(error.details.fields);
    const formFieldName = fieldName === 'endsAt' ? 'endTime' : fieldName;
    context.addIssue({ code: 'custom', ...describeRule(code, message, formFieldName) });
  }
  return times;
}

/** Parses form values to the `{ startsAt, endsAt, startPrayer, repeat }` of a request. */
export function createActivityTimesSchema(location) {
  return z
    .preprocess(pickVisibleTimes, visibleTimesSchema)
    .transform((times, context) =>
      checkRequestTimes(location, toRequestTimes(location, times), context),
    );
}

/** Parses form values to the body of a request that creates or edits an activity. */
export function createActivityFormSchema(location) {
  return activitySchema
    .pick({ title: true, type: true, place: true })
    .and(createActivityTimesSchema(location));
}

export function createBlankActivityValues(season, now) {
  const today = getDayInZone(now, season.timezone);
  const day = today > season.startDate ? today : season.startDate;
  return { ...DEFAULT_VALUES, day, repeat: { weekdays: [], until: season.endDate } };
}

export function toActivityValues({ timezone }, activity) {
  const { title, type, place, startsAt, endsAt, startPrayer, startOffsetMinutes } = activity;
  const day = getDayInZone(startsAt, timezone);
  const endDay = getDayInZone(endsAt, timezone);
  return {
    ...DEFAULT_VALUES,
    title,
    type,
    place,
    day,
    startTime: getTimeInZone(startsAt, timezone),
    endTime: getTimeInZone(endsAt, timezone),
    hasEndDay: endDay !== day,
    endDay,
    durationMinutes: Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS),
    ...(startPrayer && { startMode: 'prayer', startPrayer, startOffsetMinutes }),
  };
}
