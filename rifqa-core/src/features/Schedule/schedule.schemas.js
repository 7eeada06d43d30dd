import { z } from 'zod';
import {
  booleanField,
  dayField,
  instantField,
  integerField,
  lineField,
  optionalField,
} from '../../fields.js';
import { PRAYERS } from '../../prayerTimes.js';

export const ACTIVITY_TYPES = ['activity', 'trip'];

/** `weekdays` count from 0 for Sunday. `until` is the last day that can hold an occurrence. */
export const repeatSchema = z.object({
  weekdays: z.array(integerField(0, 6)).min(1).max(7),
  until: dayField(),
});

/** With `startPrayer`, other occurrences keep the offset of `startsAt` from that prayer. */
export const activitySchema = z.object({
  title: lineField(),
  type: z.enum(ACTIVITY_TYPES),
  place: lineField(),
  startsAt: instantField(),
  endsAt: instantField(),
  startPrayer: optionalField(z.enum(PRAYERS)),
  repeat: repeatSchema.nullish(),
});

/** `includeFollowing` extends a change to the later occurrences of the activity's series. */
export const seriesScopeSchema = z.object({ includeFollowing: booleanField().optional() });

export const activityChangesSchema = activitySchema
  .omit({ repeat: true })
  .partial()
  .extend(seriesScopeSchema.shape);
