import { commonRefusals, hasPermission, RefusalError } from 'rifqa-core';
import { toPage } from '../../utils/pagination.js';
import { requireFound } from '../../utils/requireFound.js';
import { selectPeople } from './directory.queries.js';

const omitContactDetails = ({ email, phone, ...person }) => person;

/** Throws NOT_FOUND unless `teamId` is absent or names a team of the season. */
export async function assertSeasonTeam(executor, { associationId, seasonId }, teamId) {
  if (!teamId) return;
  requireFound(
    await executor.queryRow(
      'SELECT id FROM teams WHERE (association_id, season_id, id) = ($1, $2, $3)',
      [associationId, seasonId, teamId],
    ),
  );
}

export async function listPeople(context, query) {
  const canManagePeople = hasPermission(context.caller, 'managePeople');
  if (query.status === 'former' && !canManagePeople) {
    throw new RefusalError(commonRefusals.NOT_ALLOWED);
  }
  await assertSeasonTeam(context.database, context, query.teamId);
  const people = await selectPeople(context.database, context, query);
  return toPage(canManagePeople ? people : people.map(omitContactDetails), (person) => person.id);
}
