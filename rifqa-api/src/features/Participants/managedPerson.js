import { RefusalError } from 'rifqa-core';
import { canManagePerson, participantsRefusals } from 'rifqa-core/Participants';
import { requireFound } from '../../utils/requireFound.js';
import { selectPerson } from './directory.queries.js';
import { lockPerson } from './participants.queries.js';

export function assertCanManage({ caller }, person) {
  if (!canManagePerson(caller, person)) {
    throw new RefusalError(participantsRefusals.PERSON_NOT_MANAGEABLE);
  }
}

/** Locks and returns a person of the directory whom the caller may change. */
async function lockManagedPerson(transaction, context, personId) {
  await lockPerson(transaction, context, personId);
  const person = requireFound(await selectPerson(transaction, context, personId));
  assertCanManage(context, person);
  return person;
}

/** Runs `callback(transaction, person)` with the person locked. */
export function changePerson(context, personId, callback) {
  return context.database.runTransaction(async (transaction) =>
    callback(transaction, await lockManagedPerson(transaction, context, personId)),
  );
}
