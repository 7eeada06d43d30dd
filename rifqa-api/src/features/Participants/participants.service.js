import { listRoleAbilities, parseInput, RefusalError } from 'rifqa-core';
import { participantsRefusals, personSchema } from 'rifqa-core/Participants';
import { runIdempotentTransaction } from '../../middleware/idempotency.js';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { rethrowAsFieldError } from '../../utils/uniqueField.js';
import { deletePersonSessions } from '../Auth/auth.queries.js';
import { enqueueAdminInvitation } from '../Auth/invitations.js';
import { deleteCodeDeliveries } from '../CardDistribution/codeDelivery.js';
import {
  assertFullAdminRemains,
  listInheritedWithdrawals,
} from '../Permissions/permissions.service.js';
import { loadCard } from './access.service.js';
import { insertCardHolders, replaceCard } from './cardIssuing.js';
import { selectPerson } from './directory.queries.js';
import { assertCanManage, changePerson } from './managedPerson.js';
import * as queries from './participants.queries.js';

const FOREIGN_KEY_VIOLATION = '23503';
const NO_ASSIGNMENT = { teamId: null, committeeId: null, committeeRole: null };

const rethrowEmailTaken = rethrowAsFieldError('people_admin_email_unique', 'email', 'emailTaken');

/** A new admin lacks the abilities that their creator lacks. */
async function addAdmin(transaction, context, person) {
  const admin = {
    ...person,
    withdrawnAbilities: listInheritedWithdrawals(context.caller, 'admin'),
  };
  assertCanManage(context, admin);
  const { id } = await queries.insertAdmin(transaction, context, admin);
  await enqueueAdminInvitation(transaction, context, id);
  return id;
}

async function addCardHolder(transaction, context, person) {
  await queries.lockRoster(transaction, context);
  const [holder] = await insertCardHolders(transaction, context, [person]);
  await queries.upsertMemberships(transaction, context, [holder]);
  return holder.id;
}

export async function createPerson(context, person) {
  const addPerson = person.role === 'admin' ? addAdmin : addCardHolder;
  // The result is stored with the Idempotency-Key, so it holds the id and not the card code.
  const { id } = await runIdempotentTransaction(context, async (transaction) => {
    const personId = await addPerson(transaction, context, person);
    const details = { role: person.role };
    await recordAudit(transaction, context, { action: 'person.created', personId, details });
    return { id: personId };
  }).catch(rethrowEmailTaken);
  return {
    ...requireFound(await selectPerson(context.database, context, id)),
    ...(await loadCard(context.database, context, id)),
  };
}

/** Returns `person` with `changes` and with what follows from their role. */
function applyChanges({ caller }, person, changes) {
  const updated = { ...person, ...changes };
  parseInput(personSchema, updated);
  const withdrawnAbilities = listRoleAbilities(updated.role).filter(
    (ability) =>
      person.withdrawnAbilities.includes(ability) || caller.withdrawnAbilities.includes(ability),
  );
  // A treasurer who moves to another committee joins it as a member.
  if (updated.committeeId !== person.committeeId) updated.committeeRole = changes.committeeRole;
  return { ...updated, withdrawnAbilities, ...(updated.role === 'admin' && NO_ASSIGNMENT) };
}

async function updateAccess(transaction, context, person, updated) {
  const hasNewRole = updated.role !== person.role;
  const hasNewEmail = updated.email !== person.email;
  if (hasNewRole) await deletePersonSessions(transaction, context, person.id);
  if (hasNewRole && person.role === 'admin') {
    await assertFullAdminRemains(transaction, context);
    await replaceCard(transaction, context, person.id);
  }
  if (updated.role === 'admin' && (hasNewRole || (hasNewEmail && person.invitedAt))) {
    await deleteCodeDeliveries(transaction, context, person.id);
    await enqueueAdminInvitation(transaction, context, person.id);
  }
  if (hasNewEmail) await deleteCodeDeliveries(transaction, context, person.id, ['mail']);
  if (updated.phone !== person.phone) {
    await deleteCodeDeliveries(transaction, context, person.id, ['sms']);
  }
}

export function updatePerson(context, personId, changes) {
  return changePerson(context, personId, async (transaction, person) => {
    const updated = applyChanges(context, person, changes);
    assertCanManage(context, updated);
    await queries.updatePerson(transaction, context, updated);

    const isDemoted = person.role === 'admin' && updated.role !== 'admin';
    const isReassigned = Object.keys(NO_ASSIGNMENT).some((key) => updated[key] !== person[key]);
    const isSeasonActive = context.season?.status === 'active';
    // A promotion leaves a closed season's membership as it was.
    if (isDemoted || (isReassigned && (isSeasonActive || updated.role !== 'admin'))) {
      await queries.lockRoster(transaction, context);
      await queries.upsertMemberships(transaction, context, [updated]);
    }
    await updateAccess(transaction, context, person, updated);

    if (updated.role === person.role) {
      await recordAudit(transaction, context, { action: 'person.updated', personId });
    } else {
      const details = { from: person.role, to: updated.role };
      await recordAudit(transaction, context, { action: 'person.roleChanged', personId, details });
    }
    return selectPerson(transaction, context, personId);
  }).catch(rethrowEmailTaken);
}

/** Adds someone from an earlier season to the active one. Their card stays the same. */
export function addToSeason(context, personId) {
  return changePerson(context, personId, async (transaction, person) => {
    if (person.role === 'admin') throw new RefusalError(participantsRefusals.ADMIN_HAS_NO_CARD);
    if (person.seasonId) return person;
    await queries.lockRoster(transaction, context);
    await queries.upsertMemberships(transaction, context, [person]);
    await recordAudit(transaction, context, { action: 'person.joinedSeason', personId });
    return selectPerson(transaction, context, personId);
  });
}

/** Takes back a mistaken addition. Someone with records in the season stays in it. */
export function removeFromSeason(context, personId) {
  const hasRecordsError = new RefusalError(participantsRefusals.HAS_SEASON_RECORDS);
  return changePerson(context, personId, async (transaction, person) => {
    requireFound(person.seasonId);
    await queries.lockRoster(transaction, context);
    if (await queries.hasActivityRecords(transaction, context, personId)) throw hasRecordsError;
    await queries.deleteMembership(transaction, context, personId).catch((error) => {
      throw error.code === FOREIGN_KEY_VIOLATION ? hasRecordsError : error;
    });
    await deletePersonSessions(transaction, context, personId);
    await recordAudit(transaction, context, { action: 'person.leftSeason', personId });
  });
}
