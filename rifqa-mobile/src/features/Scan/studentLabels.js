import { formatCode } from 'rifqa-core';
import { isolateLtr } from '../../services/formatters';
import { i18n } from '../../services/i18n';

/** A student who joined after the roster was cached has no name on this phone. */
export function getStudentName(student) {
  return student.displayName ?? i18n.t('scan.unlistedStudent');
}

/** Returns the team and the card number, which tell namesakes apart. */
export function describeStudent({ teamName, cardNumber }) {
  return [teamName, cardNumber && isolateLtr(formatCode(cardNumber))].filter(Boolean).join(' · ');
}
