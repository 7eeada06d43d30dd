import { MINUTE_MS } from 'rifqa-core';
import { requireSuccess } from '../httpClient.js';

const ARRIVAL_INTERVAL_MS = MINUTE_MS / 3;
// These students missed the latest activities, which puts them on the follow-up list.
const LAPSED_STUDENT_INDEXES = [10, 21];
const LAPSED_ACTIVITY_COUNT = 5;

/** `age` is the number of activities that started after this one. */
function hasAttended({ studentIndex, age, isInProgress }) {
  if (LAPSED_STUDENT_INDEXES.includes(studentIndex)) return age >= LAPSED_ACTIVITY_COUNT;
  // The students with demo logins are left for the user to scan.
  if (isInProgress) return studentIndex > 1 && studentIndex % 3 !== 0;
  return (studentIndex + age * 3) % (5 + ((age * 7) % 12)) !== 1;
}

export async function seedAttendance(demo) {
  const now = demo.server.clock.now().getTime();
  const startedActivities = demo.activities
    .filter(({ status, startsAt }) => status === 'scheduled' && Date.parse(startsAt) <= now)
    .reverse();

  for (const [age, activity] of startedActivities.entries()) {
    const { api } = demo.supervisors[age % demo.supervisors.length];
    const excusedMarks = await requireSuccess(api.get(`/activities/${activity.id}/attendance`));
    const isInProgress = Date.parse(activity.endsAt) > now;
    const attendees = demo.students.filter(
      (student, studentIndex) =>
        hasAttended({ studentIndex, age, isInProgress }) &&
        !excusedMarks.items.some(({ personId }) => personId === student.id),
    );
    await Promise.all(
      attendees.map(({ id: personId }, index) => {
        const scannedAt = new Date(Date.parse(activity.startsAt) - index * ARRIVAL_INTERVAL_MS);
        return requireSuccess(
          api.post('/attendance', { activityId: activity.id, personId, scannedAt }),
        );
      }),
    );
  }
}
