import { normalizeSearchText } from 'rifqa-core';

// Patterns match the result of `toKey`.
const PERSON = 'students?|participants?|members?|طالبه?|طلاب|طالبات|مشارك(ه|ين|ون|ات)?|عضو';
const NAME_QUALIFIER = `${PERSON}|full|display|first|given|اول|كاملا?|بالكامل|رباعيا?|ثلاثيا?`;
const CONTACT_QUALIFIER = `${PERSON}|parents?|guardians?|contact|number|no|address|رقم|عنوان|وليامر|اب|ام|للتواصل|الكتروني|كتروني|\\d`;

function buildHeadingPattern(nouns, qualifiers) {
  return new RegExp(`^(${qualifiers}){0,3}(${nouns}){1,2}(${qualifiers}){0,3}$`);
}

const HEADING_PATTERNS = {
  displayName: buildHeadingPattern(`names?|اسما?|${PERSON}`, NAME_QUALIFIER),
  familyName: /^(lastname|familyname|surname|(اسم)?عايله|اسماخير|لقب)$/,
  role: buildHeadingPattern('role|دور|صفه', PERSON),
  team: buildHeadingPattern('team|group|فريق|مجموعه|اسره', `${PERSON}|name|اسم`),
  phone: buildHeadingPattern(
    'phone|telephone|tel|mobile|cell|whatsapp|جوال|هاتف|موبايل|محمول|واتساب|تواصل',
    CONTACT_QUALIFIER,
  ),
  email: buildHeadingPattern('e?mail|بريد|ايميل', CONTACT_QUALIFIER),
};

const ROLE_PATTERNS = {
  student: new RegExp(`^(${PERSON})$`),
  supervisor: /^(supervisors?|مشرف(ه|ين|ون|ات)?)$/,
  admin: /^(admin|administrator|مديره?|اداريه?|مسوول)$/,
};

/** Folds spelling, and drops the Arabic article and everything but letters and digits. */
function toKey(text) {
  return normalizeSearchText(text)
    .split(/[^\p{L}\d]+/u)
    .map((word) => word.replace(/^ال/, ''))
    .join('');
}

function findPatternName(patterns, text) {
  const key = toKey(text);
  return Object.keys(patterns).find((name) => patterns[name].test(key)) ?? null;
}

/** Returns the field that a heading names, or null. A remark in brackets is ignored. */
export const matchHeading = (text) => findPatternName(HEADING_PATTERNS, text.replace(/\(.*\)/, ''));

/** Returns the role that a cell names, or null. */
export const matchRole = (text) => findPatternName(ROLE_PATTERNS, text);

/** True for the marks that people type in place of a missing value. */
export function isPlaceholder(text) {
  return /^(\p{Pd}*|n\/a|na|none|null|لا ?يوجد|بدون)$/u.test(normalizeSearchText(text));
}

/** True for the label of a row that sums the roster up. */
export function isTotalLabel(text) {
  return /^((grand|sub)?total|مجموع|اجمالي|عدد)(كلي|طلاب|مشاركين)?\d*$/.test(toKey(text));
}
