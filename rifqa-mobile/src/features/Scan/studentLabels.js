import { formatCode } from 'rifqa-core';
import { isolateLtr } from '../../services/formatters';
import { i18n } from '../../services/i18n';

/** A student who joined after the roster was cached has no name on this phone. */
export function getStudentName(student) {
  return student.displayName ?? i18n.t('scan.unlistedStudent');
}

// A no-break space keeps the two groups of digits on one line.
const formatCardNumber = (cardNumber) => isolateLtr(formatCode(cardNumber).replace(' ', '\u00a0'));

/** Returns the team and the card number, which tell namesakes apart. */
export function describeStudent({ teamName, cardNumber }) {
  return [teamName, cardNumber && formatCardNumber(cardNumber)].filter(Boolean).join(' · ');
}
