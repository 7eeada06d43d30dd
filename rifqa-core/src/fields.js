// Field schemas shared by forms and routes. Each accepts both typed text and the JSON value.
import { z } from 'zod';
import { HEX_COLOR_PATTERN, normalizeCode, normalizeDigits, normalizeLine } from './text.js';

export const MAX_COIN_AMOUNT = 1_000_000;

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
const isStorableText = (text) => !text.includes('\0') && !/\p{Cs}/u.test(text);
const isSupportedYear = (text) => text >= '2000' && text < '2100';

function preprocessText(normalize, schema) {
  return z.preprocess((value) => (typeof value === 'string' ? normalize(value) : value), schema);
}

/** Options for `.refine`: `code` selects the translation `fieldErrors.<code>` in the app. */
export function describeRule(code, message, fieldName) {
  return { message, params: { code }, ...(fieldName && { path: [fieldName] }) };
}

function storableString(maxLength) {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .refine(isStorableText, 'Must not contain NUL or an unpaired surrogate');
}

/** Returns ASCII digits and "." for a typed number. Only well-formed groups of 3 lose commas. */
function normalizeNumberText(text) {
  const ascii = normalizeDigits(normalizeLine(text)).replace('٫', '.').replace(/[٬،]/g, ',');
  return /^\d{1,3}(,\d{3})+(\.\d+)?$/.test(ascii) ? ascii.replaceAll(',', '') : ascii;
}

function parseNumberText(text) {
  const ascii = normalizeNumberText(text);
  return /^-?\d+(\.\d+)?$/.test(ascii) ? Number(ascii) : ascii;
}

export const lineField = (maxLength = 120) =>
  preprocessText(normalizeLine, storableString(maxLength));

export const multilineField = (maxLength = 2000) =>
  preprocessText((text) => text.trim(), storableString(maxLength));

export const integerField = (min, max) =>
  preprocessText(parseNumberText, z.number().min(min).max(max).int());

export const numberField = (min, max) =>
  preprocessText(parseNumberText, z.number().min(min).max(max));

export const coinsField = (min = 1) => integerField(min, MAX_COIN_AMOUNT);

/** A non-negative amount of riyals, parsed to a decimal string with at most two places. */
export const riyalsField = () =>
  z.preprocess(
    (value) =>
      ['string', 'number'].includes(typeof value) ? normalizeNumberText(String(value)) : value,
    z
      .string()
      .min(1)
      .refine(
        (text) => /^\d{1,10}(\.\d{1,2})?$/.test(text),
        describeRule('notRiyals', 'Must be a non-negative decimal with at most 2 places'),
      ),
  );

export const idField = () => z.uuid().toLowerCase();

export const codeField = () => preprocessText(normalizeCode, storableString(64));

export const emailField = () =>
  preprocessText((text) => normalizeLine(text).toLowerCase(), z.email().max(254));

export const colorField = () => z.string().regex(HEX_COLOR_PATTERN);

/** Accepts JSON booleans and the "true" and "false" of query strings and multipart forms. */
export const booleanField = () => z.union([z.boolean(), z.stringbool()]);

export const dayField = () => z.iso.date().refine(isSupportedYear, 'Year must be 2000 to 2099');

/** An ISO 8601 time with an offset, parsed to UTC: PostgreSQL rejects some valid ISO offsets. */
export const instantField = () =>
  z.iso
    .datetime({ offset: true, abort: true })
    .refine(isSupportedYear, 'Year must be 2000 to 2099')
    .overwrite((text) => new Date(text).toISOString());

/** Blank text and null parse to null (clear the value); an absent key stays absent. */
export const optionalField = (schema) =>
  preprocessText(
    (text) => (normalizeLine(text) === '' ? null : text),
    schema.nullable(),
  ).optional();

/** Query of a list that is paged by the `seq` column. */
export const pageQuerySchema = z.object({
  cursor: optionalField(z.string().regex(/^\d{1,15}$/)),
});
