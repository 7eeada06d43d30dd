import { createFieldError } from 'rifqa-core';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { rethrowAsFieldError } from '../../utils/uniqueField.js';
import * as queries from './committees.queries.js';

const rethrowDuplicateName = rethrowAsFieldError('committees_name_unique', 'name');

export async function loadCommittee(executor, context, committeeId) {
  const committee = requireFound(await queries.selectCommittee(executor, context, committeeId));
  return { ...committee, members: await queries.selectMembers(executor, context, committeeId) };
}

/** Runs `applyChange(transaction, committee)` under the committee's lock and returns the result. */
function changeCommittee(context, { committeeId, ...auditEntry }, applyChange) {
  return context.database.runTransaction(async (transaction) => {
    const committee = requireFound(await queries.lockCommittee(transaction, context, committeeId));
    const result = await applyChange(transaction, committee);
    await recordAudit(transaction, context, {
      ...auditEntry,
      targetId: committeeId,
      details: { ...auditEntry.details, label: committee.name },
    });
    return result;
  });
}

export function createCommittee(context, committee) {
  return context.database
    .runTransaction(async (transaction) => {
      const { id } = await queries.insertCommittee(transaction, context, committee);
      const { name, ...budgets } = committee;
      await recordAudit(transaction, context, {
        action: 'committee.created',
        targetId: id,
        details: { label: name, ...budgets },
      });
      return loadCommittee(transaction, context, id);
    })
    .catch(rethrowDuplicateName);
}

export function updateCommittee(context, committeeId, changes) {
  const auditEntry = { committeeId, action: 'committee.updated', details: changes };
  return changeCommittee(context, auditEntry, async (transaction, committee) => {
    const updatedCommittee = { ...committee, ...changes };
    if ((updatedCommittee.budgetCoins ?? 0) < committee.coinsSpent) {
      const message = `Must be at least the ${committee.coinsSpent} coins already paid`;
      throw createFieldError('budgetCoins', 'belowPaidPrizes', message);
    }
    await queries.updateCommittee(transaction, context, updatedCommittee);
    return loadCommittee(transaction, context, committeeId);
  }).catch(rethrowDuplicateName);
}

export function deleteCommittee(context, committeeId) {
  return changeCommittee(context, { committeeId, action: 'committee.deleted' }, (transaction) =>
    queries.deleteCommittee(transaction, context, committeeId),
  );
}

export function addMembers(context, committeeId, personIds) {
  const count = new Set(personIds).size;
  const auditEntry = { committeeId, action: 'committee.membersAdded', details: { count } };
  return changeCommittee(context, auditEntry, async (transaction) => {
    const rowCount = await queries.addMembers(transaction, context, committeeId, personIds);
    requireFound(rowCount === count);
    return loadCommittee(transaction, context, committeeId);
  });
}

/** Appointing a treasurer makes the previous one an ordinary member. */
export function setMemberRole(context, member) {
  const { committeeId, personId, committeeRole } = member;
  const auditEntry = {
    committeeId,
    personId,
    action: 'committee.roleChanged',
    details: { committeeRole },
  };
  return changeCommittee(context, auditEntry, async (transaction) => {
    if (committeeRole === 'treasurer') {
      await queries.demoteTreasurers(transaction, context, committeeId);
    }
    requireFound(await queries.updateMemberRole(transaction, context, member));
    return loadCommittee(transaction, context, committeeId);
  });
}

export function removeMember(context, member) {
  const auditEntry = { ...member, action: 'committee.memberRemoved' };
  return changeCommittee(context, auditEntry, async (transaction) => {
    requireFound(await queries.removeMember(transaction, context, member));
  });
}
