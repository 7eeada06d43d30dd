import { MINUTE_MS } from 'rifqa-core';
import { payDueSalaries } from '../../rifqa-api/src/features/Bank/salary.service.js';
import { requireSuccess } from '../httpClient.js';

const WELCOME_COINS = 60;
const REWARDS_PER_DAY = 5;
const REWARDS = [
  { amount: 10, note: 'الحضور المبكر' },
  { amount: 20, note: 'إتقان حفظ سورة الملك' },
  { amount: 5, note: 'ترتيب القاعة' },
  { amount: 15, note: 'الفوز في المسابقة الثقافية' },
  { amount: 10, note: 'مساعدة زميل' },
  { amount: 20, note: 'إلقاء كلمة بعد الصلاة' },
  { amount: 5, note: 'الروح الرياضية' },
];

function grantCoins(supervisor, student, reward) {
  return requireSuccess(supervisor.api.post('/grants', { personId: student.id, ...reward }));
}

function transferCoins(sender, recipient, amount) {
  return requireSuccess(
    sender.api.post('/transfers', { toCardCode: recipient.cardNumber, amount }),
  );
}

/** Rewards the `groupIndex`th group of students, the first of whom also makes a transfer. */
async function seedActivityDay(demo, dayOffset, groupIndex) {
  const { server, students, supervisors } = demo;
  const firstIndex = groupIndex * REWARDS_PER_DAY;
  server.clock.set(demo.getInstant(dayOffset, '16:40'));
  for (let index = firstIndex; index < firstIndex + REWARDS_PER_DAY; index += 1) {
    const supervisor = supervisors[index % 3 === 2 ? 1 : 0];
    await grantCoins(supervisor, students[index], REWARDS[index % REWARDS.length]);
    server.clock.advance(13 * MINUTE_MS);
  }
  await transferCoins(students[firstIndex], students[firstIndex + 1], 15);
}

export async function seedBank(demo) {
  const { server, admin, students, supervisors, getInstant } = demo;
  const paySalaries = (dayOffset) =>
    payDueSalaries(server.database, getInstant(dayOffset, '00:00'));

  server.clock.set(getInstant(-18, '17:00'));
  await requireSuccess(
    admin.api.put(`/people/${supervisors[1].id}/limits`, {
      coinLimit: 150,
      pointLimit: 100,
      saleCap: 120,
      fineCap: 30,
    }),
  );
  const welcomeGift = { amount: WELCOME_COINS, note: 'هدية افتتاح الموسم' };
  await Promise.all(students.map((student) => grantCoins(admin, student, welcomeGift)));

  await seedActivityDay(demo, -13, 0);
  await paySalaries(-11);
  await seedActivityDay(demo, -10, 1);
  await seedActivityDay(demo, -8, 2);
  await seedActivityDay(demo, -6, 3);
  await seedActivityDay(demo, -5, 4);
  await paySalaries(-4);
  await seedActivityDay(demo, -4, 5);

  server.clock.set(getInstant(-3, '16:10'));
  const mistakenGrant = await grantCoins(supervisors[0], students[3], { amount: 50 });
  server.clock.advance(MINUTE_MS);
  await requireSuccess(supervisors[0].api.post(`/txns/${mistakenGrant.id}/undo`));
  await grantCoins(supervisors[0], students[0], REWARDS[1]);
  server.clock.advance(9 * MINUTE_MS);
  await transferCoins(students[2], students[0], 10);
}
