import { commonRefusals, hasPermission, RefusalError } from 'rifqa-core';
import { toPage } from '../../utils/pagination.js';
import { selectPeople } from './directory.queries.js';

const omitContactDetails = ({ email, phone, ...person }) => person;

export async function listPeople(context, query) {
  const canManagePeople = hasPermission(context.caller, 'managePeople');
  if (query.status === 'former' && !canManagePeople) {
    throw new RefusalError(commonRefusals.NOT_ALLOWED);
  }
  const people = await selectPeople(context.database, context, query);
  return toPage(canManagePeople ? people : people.map(omitContactDetails), (person) => person.id);
}
