import { buildLeagueTable } from 'rifqa-core/League';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { selectTeams } from '../Teams/teams.queries.js';
import * as queries from './league.queries.js';

export async function getLeague(context) {
  // Matches are read first, so that every team they name is in the list read afterwards.
  const matches = await queries.selectMatches(context.database, context);
  const teams = await selectTeams(context.database, context);
  return { matches, table: buildLeagueTable(teams, matches) };
}

/** Runs `writeMatch(transaction)`, which returns the match or null, and audits it as `action`. */
function changeMatch(context, action, writeMatch) {
  return context.database.runTransaction(async (transaction) => {
    const match = requireFound(await writeMatch(transaction));
    const teams = await selectTeams(transaction, context);
    const getTeamName = (teamId) => teams.find((team) => team.id === teamId).name;
    const label = `${getTeamName(match.homeTeamId)} ${match.homeScore} – ${match.awayScore} ${getTeamName(match.awayTeamId)}`;
    await recordAudit(transaction, context, { action, targetId: match.id, details: { label } });
    return match;
  });
}

export function createMatch(context, match) {
  return changeMatch(context, 'match.created', (transaction) =>
    queries.insertMatch(transaction, context, match),
  );
}

export function updateMatch(context, matchId, match) {
  return changeMatch(context, 'match.updated', (transaction) =>
    queries.updateMatch(transaction, context, matchId, match),
  );
}

export async function deleteMatch(context, matchId) {
  await changeMatch(context, 'match.deleted', (transaction) =>
    queries.deleteMatch(transaction, context, matchId),
  );
}
