import { ATTENTION_FLAGS } from 'rifqa-core/FollowUp';
import { runAuditedChange } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { selectStudentFlags } from './followUp.queries.js';
import * as noteQueries from './notes.queries.js';
import {
  countViolations,
  selectAttendanceHistory,
  selectStudentExcuses,
  selectStudents,
} from './students.queries.js';

/** The audit entry omits the category and the note, which are free text about a child. */
function changeNote(context, action, writeNote) {
  return runAuditedChange(context, writeNote, (note) => ({
    action,
    targetId: note.id,
    personId: note.studentId,
  }));
}

export function updateNote(context, followUpId, changes) {
  return changeNote(context, 'followUp.updated', (transaction) =>
    noteQueries.updateNote(transaction, context, followUpId, changes),
  );
}

export async function deleteNote(context, followUpId) {
  await changeNote(context, 'followUp.deleted', (transaction) =>
    noteQueries.deleteNote(transaction, context, followUpId),
  );
}

/** Returns the index in ATTENTION_FLAGS of the most urgent of `flags`, or -1. */
const getUrgencyIndex = (flags) => ATTENTION_FLAGS.findIndex((flag) => flags.includes(flag));

/** Returns the students with an active card and an attention flag, most urgent first. */
export async function listStudentsNeedingAttention(context) {
  const rows = await selectStudentFlags(context.database, context, null);
  const flagsById = new Map(
    rows.filter((row) => getUrgencyIndex(row.flags) >= 0).map((row) => [row.personId, row.flags]),
  );
  const students = await selectStudents(context.database, context, [...flagsById.keys()]);
  return students
    .filter((student) => student.cardStatus === 'active')
    .map((student) => ({ ...student, flags: flagsById.get(student.id) }))
    .sort((first, second) => getUrgencyIndex(first.flags) - getUrgencyIndex(second.flags));
}

export async function loadStudentProfile(context, personId) {
  const { database } = context;
  const student = requireFound((await selectStudents(database, context, [personId]))[0]);
  const [[{ flags }], violationCount, attendance, excuses] = await Promise.all([
    selectStudentFlags(database, context, [personId]),
    countViolations(database, context, personId),
    selectAttendanceHistory(database, context, student),
    selectStudentExcuses(database, context, personId),
  ]);
  return { ...student, flags, violationCount, attendance, excuses };
}
