/** Omits the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
const CODE_ALPHABET = '34679ACDEFGHJKMNPRTUWXY';
const CARD_CODE_LENGTH = 8;
const CARD_NUMBER_PATTERN = /^\d{8}$/;

/**
 * Returns a code with at least one letter, so that it is never mistaken for a card number.
 * `randomInt(max)` must return a cryptographically random integer in [0, max).
 */
export function generateCode(randomInt, length = CARD_CODE_LENGTH) {
  let code;
  do {
    code = Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  } while (!/[A-Z]/.test(code));
  return code;
}

function computeLuhnDigit(payload) {
  const sum = [...payload].reverse().reduce((total, character, index) => {
    const value = Number(character) * (index % 2 === 0 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return String((10 - (sum % 10)) % 10);
}

/** Returns seven random digits (no leading zero, which spreadsheets drop) and a Luhn digit. */
export function generateCardNumber(randomInt) {
  const payload = String(1_000_000 + randomInt(9_000_000));
  return payload + computeLuhnDigit(payload);
}

export function isCardNumber(text) {
  return CARD_NUMBER_PATTERN.test(text) && computeLuhnDigit(text.slice(0, 7)) === text[7];
}

/** Splits a card code or card number into two groups of four for display. */
export function formatCode(code) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
