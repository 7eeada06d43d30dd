import { hasPermission, listRoleAbilities, createFieldError, RefusalError } from 'rifqa-core';
import { listHeldAbilities, permissionsRefusals } from 'rifqa-core/Permissions';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import * as queries from './permissions.queries.js';

/**
 * Throws LAST_FULL_ADMIN unless an admin with every ability is left. Call it after the change: of
 * two parallel transactions, the second waits for the first to commit and then sees both changes.
 */
export async function assertFullAdminRemains(transaction, context) {
  await queries.lockAdminRoster(transaction, context);
  if (!(await queries.selectAnyFullAdmin(transaction, context))) {
    throw new RefusalError(permissionsRefusals.LAST_FULL_ADMIN);
  }
}

function assertHoldsAbilities(caller, abilities) {
  if (!abilities.every((ability) => hasPermission(caller, ability))) {
    throw new RefusalError(permissionsRefusals.ABILITY_NOT_HELD);
  }
}

/** Guards an action that would let `caller` sign in as `person` (`{ role, withdrawnAbilities }`). */
export function assertHoldsAbilitiesOf(caller, person) {
  assertHoldsAbilities(caller, listHeldAbilities(person));
}

/** Returns the withdrawn abilities of a person to whom `caller` gives `role`. */
export function listInheritedWithdrawals(caller, role) {
  return listRoleAbilities(role).filter((ability) => !hasPermission(caller, ability));
}

function assertAbilitiesOfRole(role, abilities) {
  const foreignAbility = abilities.find((ability) => !listRoleAbilities(role).includes(ability));
  if (foreignAbility) {
    throw createFieldError(
      `abilities.${foreignAbility}`,
      'invalid',
      `Role ${role} has no ability ${foreignAbility}`,
    );
  }
}

export function changeAbilities(context, personId, { abilities }) {
  return context.database.runTransaction(async (transaction) => {
    const person = requireFound(await queries.lockStaffMember(transaction, context, personId));
    assertAbilitiesOfRole(person.role, Object.keys(abilities));
    const granted = person.withdrawnAbilities.filter((ability) => abilities[ability] === true);
    const withdrawn = listHeldAbilities(person).filter((ability) => abilities[ability] === false);
    if (granted.length === 0 && withdrawn.length === 0) return person;
    // The locked row is newer than context.caller, which predates a parallel withdrawal.
    assertHoldsAbilities(personId === context.caller.id ? person : context.caller, granted);

    const updatedPerson = await queries.updateWithdrawnAbilities(transaction, context, personId, [
      ...person.withdrawnAbilities.filter((ability) => !granted.includes(ability)),
      ...withdrawn,
    ]);
    if (person.role === 'admin') await assertFullAdminRemains(transaction, context);
    await recordAudit(transaction, context, {
      action: 'permissions.changed',
      personId,
      details: { grantedAbilities: granted, withdrawnAbilities: withdrawn },
    });
    return updatedPerson;
  });
}
