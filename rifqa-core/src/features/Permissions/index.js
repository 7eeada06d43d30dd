import { z } from 'zod';
import { ABILITIES, listRoleAbilities } from '../../permissions.js';
import { defineRefusals } from '../../refusals.js';

export const permissionsRefusals = defineRefusals({
  LAST_FULL_ADMIN: [409, 'The association must keep one admin with every ability'],
  ABILITY_NOT_HELD: [403, 'This needs an ability that you do not have'],
});

/** `abilities` maps an ability to true (grant) or false (withdraw). Omitted ones are unchanged. */
export const abilityChangesSchema = z.object({
  abilities: z.partialRecord(z.enum(ABILITIES), z.boolean()),
});

export function listHeldAbilities({ role, withdrawnAbilities }) {
  return listRoleAbilities(role).filter((ability) => !withdrawnAbilities.includes(ability));
}
