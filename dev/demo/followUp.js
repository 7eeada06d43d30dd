import { requireSuccess } from '../httpClient.js';

const NOTES = [
  {
    studentIndex: 7,
    dayOffset: -12,
    category: 'السلوك',
    note: 'اختلف مع زميله بعد المباراة. جلسنا معهما وتصافيا، والأمور طيبة الآن.',
    status: 'closed',
  },
  {
    studentIndex: 3,
    dayOffset: -8,
    category: 'الصحة',
    note: 'لديه حساسية من الفول السوداني. يُنبَّه مسؤول الوجبات قبل كل رحلة.',
  },
  {
    studentIndex: 0,
    dayOffset: -4,
    category: 'موهبة',
    note: 'إلقاؤه مميز وواثق من نفسه. نرشّحه لتقديم فقرات الحفل الختامي.',
  },
  {
    studentIndex: -1,
    dayOffset: -1,
    category: 'التواصل مع الأسرة',
    note: 'اتصلت بوالده، والمواصلات هي سبب الغياب. نرتّب له مقعدًا في الحافلة من الأسبوع القادم.',
  },
];

export async function seedFollowUp({ server, students, supervisors, getInstant }) {
  for (const [index, { studentIndex, dayOffset, ...fields }] of NOTES.entries()) {
    server.clock.set(getInstant(dayOffset, '20:15'));
    const { api } = supervisors[index % supervisors.length];
    await requireSuccess(
      api.post('/follow-ups', { studentId: students.at(studentIndex).id, ...fields }),
    );
  }
}
