import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { rethrowAsFieldError } from '../../utils/uniqueField.js';
import * as queries from './teams.queries.js';

/** Runs `writeTeam(transaction)`, which returns the team or null, and audits it as `action`. */
function changeTeam(context, action, writeTeam) {
  return context.database
    .runTransaction(async (transaction) => {
      const team = requireFound(await writeTeam(transaction));
      await recordAudit(transaction, context, {
        action,
        targetId: team.id,
        details: { label: team.name },
      });
      return team;
    })
    .catch(rethrowAsFieldError('teams_name_unique', 'name'));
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
