import { RefusalError } from 'rifqa-core';
import { attendanceRefusals } from 'rifqa-core/Attendance';
import { scanRefusals } from 'rifqa-core/Scan';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { selectActivity } from '../Schedule/schedule.queries.js';
import * as queries from './attendance.queries.js';

const REFUSALS_BY_CODE = { ...attendanceRefusals, ...scanRefusals };

export async function markPresent(context, scan) {
  // A phone's clock can run ahead.
  const scannedAt = scan.scannedAt && new Date(Math.min(Date.parse(scan.scannedAt), context.now));
  const { refusalCode, ...attendance } = requireFound(
    await queries.upsertPresence(context.database, context, { ...scan, scannedAt }),
  );
  if (refusalCode) throw new RefusalError(REFUSALS_BY_CODE[refusalCode]);
  if (!attendance.id) throw new RefusalError(attendanceRefusals.ALREADY_MARKED);
  return attendance;
}

export async function listMarks(context, activityId) {
  requireFound(await selectActivity(context.database, context, activityId));
  return queries.selectMarks(context.database, context, activityId);
}

/**
 * Sets the mark at `markKey` (`{ activityId, personId }`) to `requestedStatus`, 'excused' or
 * 'absent'. A student with an approved excuse is never absent.
 */
export function correctMark(context, markKey, requestedStatus) {
  return context.database.runTransaction(async (transaction) => {
    const activity = requireFound(await selectActivity(transaction, context, markKey.activityId));
    const attendee = requireFound(await queries.selectAttendee(transaction, context, markKey));
    const status = attendee.hasApprovedExcuse ? 'excused' : requestedStatus;
    const writeMark = status === 'excused' ? queries.upsertExcusedMark : queries.deleteMark;
    const changedRowCount = await writeMark(transaction, context, markKey);
    if (changedRowCount > 0) {
      await recordAudit(transaction, context, {
        action: 'attendance.corrected',
        targetId: activity.id,
        personId: markKey.personId,
        details: { label: activity.title, status },
      });
    }
    return { ...markKey, status };
  });
}
