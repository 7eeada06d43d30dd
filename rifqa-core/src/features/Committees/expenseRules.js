import { hasPermission } from '../../permissions.js';

/** True for the committee's treasurer and for an admin who manages finance. */
export function isExpenseReviewer(person, committeeId) {
  return (
    hasPermission(person, 'manageFinance') ||
    (person.committeeId === committeeId && person.committeeRole === 'treasurer')
  );
}
