export const CONSECUTIVE_ABSENCE_THRESHOLD = 3;
export const UNREWARDED_DAY_THRESHOLD = 14;

/** The flags that put a student on the "needs attention" list, most urgent first. */
export const ATTENTION_FLAGS = ['repeatedAbsence', 'unrewarded'];
export const STUDENT_FLAGS = [...ATTENTION_FLAGS, 'openNote', 'pendingOrder'];
