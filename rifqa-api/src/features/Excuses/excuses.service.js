import { RefusalError } from 'rifqa-core';
import { excusesRefusals, findExcuseRefusal } from 'rifqa-core/Excuses';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { selectActivity } from '../Schedule/schedule.queries.js';
import * as queries from './excuses.queries.js';

export function submitExcuse(context, body) {
  return context.database.runTransaction(async (transaction) => {
    const activity = requireFound(await selectActivity(transaction, context, body.activityId));
    const refusal = findExcuseRefusal(activity, context.now);
    if (refusal) throw new RefusalError(refusal);
    const inserted = await queries.insertExcuse(transaction, context, body);
    if (!inserted) throw new RefusalError(excusesRefusals.EXCUSE_ALREADY_SENT);
    return queries.lockExcuse(transaction, context, inserted.id);
  });
}

export function withdrawExcuse(context, excuseId) {
  return context.database.runTransaction(async (transaction) => {
    const excuse = await queries.lockExcuse(transaction, context, excuseId);
    requireFound(excuse?.personId === context.caller.id);
    if (excuse.status !== 'pending') throw new RefusalError(excusesRefusals.EXCUSE_ALREADY_DECIDED);
    await queries.deleteExcuse(transaction, context, excuseId);
  });
}

export function decideExcuse(context, excuseId, { status, isCorrection }) {
  return context.database.runTransaction(async (transaction) => {
    const excuse = requireFound(await queries.lockExcuse(transaction, context, excuseId));
    if (excuse.status !== 'pending' && !isCorrection) {
      throw new RefusalError(excusesRefusals.EXCUSE_ALREADY_DECIDED);
    }
    await queries.updateExcuseStatus(transaction, context, excuseId, status);
    if (status === 'approved') {
      await queries.insertExcusedAttendance(transaction, context, excuse);
    } else if (excuse.status === 'approved') {
      await queries.deleteExcusedAttendance(transaction, context, excuse);
    }
    await recordAudit(transaction, context, {
      action: status === 'approved' ? 'excuse.approved' : 'excuse.rejected',
      targetId: excuseId,
      personId: excuse.personId,
      details: { label: excuse.activityTitle },
    });
    return queries.lockExcuse(transaction, context, excuseId);
  });
}
