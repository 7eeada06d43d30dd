import { createUnlistedStudent } from '../Scan/index.js';

/** True when the server's marks, requested at `requestedAt`, cannot be relied on to hold `scan`. */
function isAheadOfServer(scan, requestedAt) {
  if (scan.state === 'refused') return false;
  return scan.state === 'pending' || scan.sentAt >= requestedAt;
}

/**
 * Returns a Map from person id to `{ status, at, isFlagged, isPending? }` for one activity: the
 * server's marks (`items`), with this phone's `scans` applied over them.
 */
export function mergeMarks({ items, requestedAt }, scans) {
  const marks = new Map(items.map((mark) => [mark.personId, mark]));
  for (const scan of scans) {
    if (isAheadOfServer(scan, requestedAt) && marks.get(scan.personId)?.status !== 'present') {
      marks.set(scan.personId, {
        personId: scan.personId,
        cardNumber: scan.cardNumber,
        status: 'present',
        at: scan.scannedAt,
        isFlagged: scan.isFlagged,
        isPending: scan.state === 'pending',
      });
    }
  }
  return marks;
}

/**
 * Returns `{ present, excused, absent }`, each a list of `{ student, mark }`. A student whose card
 * is revoked, or who joined after the activity ended, is not absent.
 */
export function buildRoll({ activity, students, marks }) {
  const roll = { present: [], excused: [], absent: [] };
  const unlistedMarks = new Map(marks);
  const endsAt = new Date(activity.endsAt).toISOString();
  for (const student of students) {
    const mark = marks.get(student.id);
    const isExpected = student.cardStatus === 'active' && student.joinedAt < endsAt;
    if (mark || isExpected) roll[mark?.status ?? 'absent'].push({ student, mark });
    unlistedMarks.delete(student.id);
  }
  for (const mark of unlistedMarks.values()) {
    roll[mark.status].push({ student: createUnlistedStudent(mark), mark });
  }
  return roll;
}
