const ALLOWED_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)\S/i;
const RTL_LETTER_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** True for a web, mail or phone URL. It fits markdown-it's `validateLink`. */
export function isAllowedLink(url) {
  return ALLOWED_LINK_PATTERN.test(url);
}

/** Returns 'rtl' or 'ltr' from the first letter of `text`, or null when it has no letter. */
export function detectTextDirection(text) {
  const firstLetter = text.match(/\p{L}/u)?.[0];
  if (!firstLetter) return null;
  return RTL_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}
