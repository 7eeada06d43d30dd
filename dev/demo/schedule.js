import { DAY_MS, HOUR_MS, MINUTE_MS } from 'rifqa-core';
import { getWeekday, resolveOccurrence } from 'rifqa-core/Schedule';
import { requireSuccess } from '../httpClient.js';

const FIRST_DAY_OFFSET = -17;
const HALF_HOUR_MS = 30 * MINUTE_MS;

const SERIES = [
  {
    title: 'حلقة القرآن الكريم',
    place: 'مسجد الحي',
    weekdays: [0, 2, 4],
    timing: { startPrayer: 'asr', startOffsetMinutes: 20, durationMs: HOUR_MS },
  },
  {
    title: 'دوري كرة القدم',
    place: 'الملعب الرئيسي',
    weekdays: [1, 3],
    timing: { startPrayer: 'asr', startOffsetMinutes: 30, durationMs: 90 * MINUTE_MS },
  },
  {
    title: 'ورشة الروبوت والبرمجة',
    place: 'قاعة الابتكار',
    weekdays: [0],
    timing: { startPrayer: 'maghrib', startOffsetMinutes: 20, durationMs: HOUR_MS },
  },
  {
    title: 'المسابقة الثقافية',
    place: 'المسرح',
    weekdays: [4],
    timing: { startTime: '21:00', durationMs: HOUR_MS },
  },
];
const TRIPS = [
  { title: 'زيارة المتحف الوطني', place: 'مركز الملك عبدالعزيز التاريخي', dayOffset: -7 },
  { title: 'رحلة روضة خريم', place: 'التجمع عند بوابة الجمعية', dayOffset: 3 },
];
const TRIP_TIMING = { startTime: '08:00', durationMs: 6 * HOUR_MS };

// `activityIndex` counts from the first activity that has not started. A negative one is past.
const EXCUSES = [
  { studentIndex: 0, activityIndex: -6, reason: 'موعد في عيادة الأسنان', status: 'approved' },
  { studentIndex: 9, activityIndex: -5, reason: 'سفر مع العائلة إلى أبها', status: 'approved' },
  { studentIndex: 0, activityIndex: -3, reason: 'أريد مشاهدة المباراة', status: 'rejected' },
  { studentIndex: 12, activityIndex: 0, reason: 'وعكة صحية', status: 'approved' },
  { studentIndex: 6, activityIndex: 1, reason: 'عندي اختبار رياضيات في اليوم التالي' },
  { studentIndex: 15, activityIndex: 2, reason: 'سنسافر إلى مكة لأداء العمرة' },
  { studentIndex: 0, activityIndex: 3, reason: 'زواج خالي في القصيم' },
];

function addActivity(demo, activity) {
  return requireSuccess(demo.admin.api.post('/activities', { type: 'activity', ...activity }));
}

async function addActivities(demo, now) {
  const { season } = demo.association;
  const firstWeek = Array.from({ length: 7 }, (_, index) => demo.getDay(FIRST_DAY_OFFSET + index));
  for (const { weekdays, timing, ...details } of SERIES) {
    const firstDay = firstWeek.find((day) => weekdays.includes(getWeekday(day)));
    await addActivity(demo, {
      ...details,
      ...resolveOccurrence(season, firstDay, timing),
      startPrayer: timing.startPrayer,
      repeat: { weekdays, until: season.endDate },
    });
  }
  for (const { dayOffset, ...details } of TRIPS) {
    const times = resolveOccurrence(season, demo.getDay(dayOffset), TRIP_TIMING);
    await addActivity(demo, { ...details, ...times, type: 'trip' });
  }
  // One activity is in progress, so that Scan has something to mark at any hour.
  const startMs = Math.floor(now / HALF_HOUR_MS) * HALF_HOUR_MS;
  await addActivity(demo, {
    title: 'اللقاء المفتوح',
    place: 'الصالة الكبرى',
    startsAt: new Date(startMs),
    endsAt: new Date(startMs + 3 * HOUR_MS),
  });
}

async function addExcuses(demo, now) {
  const upcomingIndex = demo.activities.findIndex(({ startsAt }) => Date.parse(startsAt) > now);
  for (const { studentIndex, activityIndex, reason, status } of EXCUSES) {
    const activity = demo.activities[upcomingIndex + activityIndex];
    demo.server.clock.set(Math.min(now, Date.parse(activity.startsAt) - DAY_MS));
    const excuse = await requireSuccess(
      demo.students[studentIndex].api.post('/excuses', { activityId: activity.id, reason }),
    );
    if (status) {
      const path = `/excuses/${excuse.id}/decision`;
      await requireSuccess(demo.supervisors[0].api.post(path, { status }));
    }
  }
}

/** Sets `demo.activities` to the season's schedule. */
export async function seedSchedule(demo) {
  const now = demo.server.clock.now().getTime();
  demo.server.clock.set(demo.getInstant(FIRST_DAY_OFFSET - 1, '10:00'));
  await addActivities(demo, now);
  demo.activities = (await requireSuccess(demo.admin.api.get('/schedule'))).items;
  await addExcuses(demo, now);
}
