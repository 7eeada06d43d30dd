import { hasPermission } from '../../permissions.js';
import { listHeldAbilities } from '../Permissions/index.js';

/**
 * True when `caller` may change `person` or read their code. Either lets the caller sign in as
 * that person, so the caller needs every ability that the person has.
 */
export function canManagePerson(caller, person) {
  const roleAbilities = person.role === 'admin' ? ['managePermissions'] : [];
  return ['managePeople', ...roleAbilities, ...listHeldAbilities(person)].every((ability) =>
    hasPermission(caller, ability),
  );
}

/** True for a student or supervisor who has not joined the season. */
export function isFormerMember({ role, seasonId }) {
  return role !== 'admin' && seasonId === null;
}
