import { createAssociation } from '../../../dev/fixtures.js';
import { createHttpClient, requireSuccess } from '../../../dev/httpClient.js';

export async function createManagedAssociation(server, options) {
  const association = await createAssociation(server, options);
  return { association, admin: await association.addPerson('admin') };
}

/** Reads every page of GET /people. */
export async function listPeople(caller, query) {
  const people = [];
  let cursor = '';
  do {
    const page = await requireSuccess(
      caller.api.get(`/people?${new URLSearchParams({ ...query, cursor })}`),
    );
    people.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return people;
}

export async function getSignInStatus(server, code) {
  return (await createHttpClient(server.url).post('/auth/card', { code })).status;
}
