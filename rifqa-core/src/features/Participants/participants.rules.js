import { hasPermission } from '../../permissions.js';

/**
 * True when `caller` may change `person`. Whoever edits an admin's email can take that account
 * over, so the caller needs managePermissions and every ability that the admin has.
 */
export function canManagePerson(caller, person) {
  if (!hasPermission(caller, 'managePeople')) return false;
  if (person.role !== 'admin') return true;
  return (
    hasPermission(caller, 'managePermissions') &&
    caller.withdrawnAbilities.every((ability) => person.withdrawnAbilities.includes(ability))
  );
}
