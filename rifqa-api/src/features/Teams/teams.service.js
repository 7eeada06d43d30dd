import { runAuditedChange } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { rethrowAsFieldError } from '../../utils/uniqueField.js';
import * as queries from './teams.queries.js';

function changeTeam(context, action, writeTeam) {
  return runAuditedChange(context, writeTeam, (team) => ({
    action,
    targetId: team.id,
    details: { label: team.name },
  })).catch(rethrowAsFieldError('teams_name_unique', 'name'));
}

export function createTeam(context, team) {
  return changeTeam(context, 'team.created', (transaction) =>
    queries.insertTeam(transaction, context, team),
  );
}

export function updateTeam(context, teamId, changes) {
  return changeTeam(context, 'team.updated', (transaction) =>
    queries.updateTeam(transaction, context, teamId, changes),
  );
}

export async function deleteTeam(context, teamId) {
  await changeTeam(context, 'team.deleted', (transaction) =>
    queries.deleteTeam(transaction, context, teamId),
  );
}

/** Throws NOT_FOUND unless every id in `teamIds` is a team of the caller's season. */
export async function assertSeasonTeams(executor, context, teamIds) {
  const teamCount = await queries.countSeasonTeams(executor, context, teamIds);
  requireFound(teamCount === new Set(teamIds).size);
}
