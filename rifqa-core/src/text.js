const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

export const HEX_COLOR_PATTERN = /^#[0-9a-fA-F]{6}$/;

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text) {
  return text
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, (digit) => String(digit.charCodeAt(0) - PERSIAN_ZERO));
}

/** Removes direction marks and collapses whitespace, for single-line input. */
export function normalizeLine(text) {
  return text.replace(DIRECTION_MARKS, '').replace(/\s+/g, ' ').trim();
}

/** Returns a typed code in upper case with ASCII digits and no whitespace or dashes. */
export function normalizeCode(text) {
  return normalizeDigits(text)
    .replace(/[\s\p{Pd}\p{Cf}\u0640]/gu, '')
    .toUpperCase();
}

/** Returns the search key of a name: case, hamza forms, diacritics and tatweel are folded. */
export function normalizeSearchText(text) {
  // NFKD splits a hamza or madda from its carrier letter, so \p{M} removes it as a diacritic.
  return normalizeDigits(normalizeLine(text))
    .normalize('NFKD')
    .replace(/[\p{M}\u0640ء]/gu, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ىی]/g, 'ي')
    .replace(/ة/g, 'ه')
    .toLowerCase();
}

/** True when every word of `searchText` occurs in `name`, ignoring spaces inside `name`. */
export function matchesSearchText(name, searchText) {
  const searchKey = normalizeSearchText(name).replaceAll(' ', '');
  return normalizeSearchText(searchText)
    .split(' ')
    .every((word) => searchKey.includes(word));
}
