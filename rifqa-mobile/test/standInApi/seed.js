import { randomUUID } from 'node:crypto';
import { HOUR_MS } from 'rifqa-core';
import { buildPerson, SAMPLE_SEASON } from '../support/samples.js';

export const STAND_IN_ADMIN = { email: 'admin@example.com', password: 'date palm lantern' };
export const STAND_IN_CODES = {
  student: 'ACDE3467',
  classmate: 'FGHJ3467',
  supervisor: 'KMNP3467',
};

/** Returns the stand-in's starting records: a student with 100 coins, and one item in stock. */
export function createSeed() {
  const now = new Date();
  const seasonId = SAMPLE_SEASON.id;
  const buildMember = (role, overrides) => buildPerson(role, { id: randomUUID(), ...overrides });
  const people = {
    admin: buildMember('admin', { cardNumber: null }),
    supervisor: buildMember('supervisor', { cardNumber: '34567891' }),
    student: buildMember('student', { committeeId: randomUUID(), committeeRole: 'member' }),
    classmate: buildMember('student', { displayName: 'Sample classmate', cardNumber: '23456783' }),
  };
  return {
    people,
    txns: [
      {
        id: randomUUID(),
        seasonId,
        kind: 'salary',
        fromId: null,
        toId: people.student.id,
        amount: 100,
        fee: 0,
        by: null,
        note: '',
        createdAt: now,
      },
    ],
    item: { id: randomUUID(), name: 'Juice', priceCoins: 10, stock: 1 },
    team: { id: randomUUID() },
    activity: {
      id: randomUUID(),
      seasonId,
      title: 'Football',
      type: 'activity',
      place: 'Main pitch',
      startsAt: now,
      endsAt: new Date(now.getTime() + HOUR_MS),
      status: 'scheduled',
    },
    post: {
      id: randomUUID(),
      seasonId,
      type: 'news',
      title: 'Welcome',
      bodyMd: 'The season starts today.',
      personId: null,
      publishedAt: now,
      by: people.supervisor.id,
    },
  };
}

export function findCardHolder(people, code) {
  return people[Object.keys(STAND_IN_CODES).find((name) => STAND_IN_CODES[name] === code)];
}
