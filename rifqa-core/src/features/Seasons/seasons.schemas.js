import { z } from 'zod';
import { toZonedDate } from '../../calendar.js';
import {
  coinsField,
  dayField,
  describeRule,
  idField,
  instantField,
  integerField,
  lineField,
  numberField,
  optionalField,
} from '../../fields.js';

const TIMEZONE_PATTERN = /^(UTC|Etc\/GMT[+-](\d|1[0-2])|[A-Za-z]+(\/[A-Za-z_-]+){1,2})$/;

const isKnownTimezone = (name) =>
  TIMEZONE_PATTERN.test(name) && !Number.isNaN(toZonedDate(0, name).getHours());
const hasTwoDecimalsAtMost = (value) => Number(value.toFixed(2)) === value;

const seasonFieldsSchema = z.object({
  name: lineField(80),
  city: lineField(80),
  // Nearer the poles, some days have no sunrise or sunset to compute prayer times from.
  lat: numberField(-65, 65),
  lng: numberField(-180, 180),
  timezone: lineField(60).refine(
    isKnownTimezone,
    describeRule('notTimezone', 'Must be an IANA time zone name'),
  ),
  startDate: dayField(),
  endDate: dayField(),
  salaryCoins: coinsField(0),
  salaryEveryDays: integerField(1, 365),
  customsRatePct: numberField(0, 20).refine(
    hasTwoDecimalsAtMost,
    describeRule('tooManyDecimals', 'Must have at most 2 decimal places'),
  ),
  nextSalaryAt: optionalField(instantField()),
});

export const seasonSchema = seasonFieldsSchema.refine(
  (season) => season.endDate >= season.startDate,
  describeRule('endDateBeforeStart', 'endDate must not be before startDate', 'endDate'),
);

export const seasonChangesSchema = seasonFieldsSchema.partial();

export const CARRY_OVER_PARTS = ['people', 'teams', 'store', 'limits'];

export const carryOverSchema = z.object({
  fromSeasonId: idField(),
  parts: z.array(z.enum(CARRY_OVER_PARTS)).min(1).max(CARRY_OVER_PARTS.length),
});
