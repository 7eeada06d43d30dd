import { createAssociation } from '../../../dev/fixtures.js';
import { buildFormData } from '../../../dev/httpClient.js';
import { buildSampleJpeg } from '../../../dev/sampleFiles.js';

const invoice = await buildSampleJpeg();

/** Creates an association with an admin and a committee of SAR 1,000, its member and treasurer. */
export async function createCommitteeFixture(server, committeeColumns) {
  const association = await createAssociation(server);
  const committee = await association.addCommittee(committeeColumns);
  const committeeId = committee.id;
  return {
    association,
    committee,
    admin: await association.addPerson('admin'),
    member: await association.addPerson('student', { committeeId }),
    treasurer: await association.addPerson('student', { committeeId, committeeRole: 'treasurer' }),
  };
}

export function submitExpense(person, fields, headers) {
  const formData = buildFormData({ amount: '100', description: 'Paint', invoice, ...fields });
  return person.api.post('/expenses', formData, headers);
}

export function decideExpense(person, expense, status, note) {
  return person.api.post(`/expenses/${expense.id}/decision`, { status, note });
}
