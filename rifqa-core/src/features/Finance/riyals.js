import { describeRule, riyalsField } from '../../fields.js';

/** Converts a decimal string to whole halalas (1/100 riyal). A half rounds away from zero. */
export function toHalalas(decimal) {
  const [whole, fraction = ''] = decimal.replace('-', '').split('.');
  const digits = fraction.padEnd(3, '0');
  const halalas = Number(whole + digits.slice(0, 2)) + (digits[2] >= '5' ? 1 : 0);
  return decimal.startsWith('-') ? -halalas : halalas;
}

/** Converts whole halalas to a decimal string with two places. */
export function toRiyals(halalas) {
  const digits = String(Math.abs(halalas)).padStart(3, '0');
  return `${halalas < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const positiveRiyalsField = () =>
  riyalsField().refine(
    (decimal) => /[1-9]/.test(decimal),
    describeRule('notPositiveRiyals', 'Must be greater than 0'),
  );
