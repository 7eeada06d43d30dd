import { commonRefusals, RefusalError } from 'rifqa-core';
import { canUndo } from 'rifqa-core/Bank';
import { teamsRefusals } from 'rifqa-core/Teams';
import { runIdempotentTransaction } from '../../middleware/idempotency.js';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { restoreAllowance, spendAllowance } from '../Allowance/allowance.service.js';
import * as queries from './teamPoints.queries.js';

export function addTeamPoints(context, fields) {
  return runIdempotentTransaction(context, async (transaction) => {
    const entry = requireFound(await queries.insertPointEntry(transaction, context, fields));
    await spendAllowance(transaction, context, { points: entry.points });
    return entry;
  });
}

export function undoTeamPoints(context, entryId) {
  const { database, caller, season, now } = context;
  return database.runTransaction(async (transaction) => {
    const entry = requireFound(await queries.lockPointEntry(transaction, context, entryId));
    if (
      !canUndo({
        person: caller,
        byId: entry.by,
        createdAt: entry.at,
        now,
        timezone: season.timezone,
      })
    ) {
      throw new RefusalError(commonRefusals.NOT_ALLOWED);
    }
    if (entry.undoneAt) throw new RefusalError(teamsRefusals.POINTS_ALREADY_UNDONE);

    const undoneEntry = await queries.markPointEntryUndone(transaction, context, entry);
    await restoreAllowance(transaction, context, {
      supervisorId: entry.by,
      spentAt: entry.at,
      points: entry.points,
    });
    await recordAudit(transaction, context, {
      action: 'team.pointsUndone',
      targetId: entry.id,
      details: { label: entry.teamName, points: entry.points },
    });
    return undoneEntry;
  });
}
