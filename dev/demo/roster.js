// The demo's association, people and teams. Every name is invented.
import {
  addCalendarDays,
  DAY_MS,
  DEFAULT_TIMEZONE,
  getDayInZone,
  getInstantInZone,
} from 'rifqa-core';
import { TEAM_COLORS } from 'rifqa-core/Teams';
import { createAssociation } from '../fixtures.js';
import { DEMO_ADMIN, DEMO_CARD_CODES } from './logins.js';

const ELAPSED_DAYS = 18;
const STUDENT_COUNT = 32;
const TEAMS = {
  الصقور: TEAM_COLORS.teal,
  الفرسان: TEAM_COLORS.blue,
  النجوم: TEAM_COLORS.gold,
  الرواد: TEAM_COLORS.purple,
};
const GIVEN_NAMES =
  'عبدالله محمد فيصل سلمان يوسف إبراهيم تركي نواف عمر ريان مشعل أنس زياد بدر حمزة عبدالرحمن'.split(
    ' ',
  );
const FAMILY_NAMES =
  'القحطاني العتيبي الشهري الحربي الغامدي المطيري الزهراني الشمري السبيعي العنزي التميمي'.split(
    ' ',
  );

async function addStudents(association, teams, committees) {
  const loginOptions = [
    { cardCode: DEMO_CARD_CODES.student, committeeId: committees[0].id },
    {
      cardCode: DEMO_CARD_CODES.treasurer,
      committeeId: committees[0].id,
      committeeRole: 'treasurer',
    },
    { committeeId: committees[1].id },
    { committeeId: committees[1].id, committeeRole: 'treasurer' },
  ];
  const students = [];
  for (let index = 0; index < STUDENT_COUNT; index += 1) {
    students.push(
      await association.addPerson('student', {
        displayName: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
        teamId: teams[index % teams.length].id,
        email: `family${index + 1}@demo.example`,
        phone: `+9665000001${String(index).padStart(2, '0')}`,
        ...loginOptions[index],
      }),
    );
  }
  return students;
}

/** Returns the `demo` object that every feature's seed function receives. */
export async function seedRoster(server) {
  const today = getDayInZone(new Date(), DEFAULT_TIMEZONE);
  const getDay = (dayOffset) => addCalendarDays(today, dayOffset);
  const getInstant = (dayOffset, time) =>
    getInstantInZone(getDay(dayOffset), time, DEFAULT_TIMEZONE);
  server.clock.set(getInstant(-ELAPSED_DAYS, '08:00'));

  const association = await createAssociation(server, {
    name: 'جمعية روّاد الغد للشباب',
    slug: 'demo',
    requiresPhoneApproval: false,
    season: {
      name: 'موسم الهمّة',
      city: 'الرياض',
      startDate: getDay(-ELAPSED_DAYS),
      endDate: getDay(45),
      nextSalaryAt: getInstant(7 - ELAPSED_DAYS, '00:00'),
    },
  });
  const teams = await Promise.all(
    Object.entries(TEAMS).map(([name, color]) => association.addTeam({ name, color })),
  );
  const committees = [
    await association.addCommittee({
      name: 'اللجنة الثقافية',
      budgetMoney: '3000',
      budgetCoins: 500,
    }),
    await association.addCommittee({ name: 'اللجنة الرياضية', budgetMoney: '4500' }),
  ];

  return {
    server,
    association,
    teams,
    committees,
    getDay,
    getInstant,
    admin: await association.addPerson('admin', {
      displayName: 'سعد بن ناصر الراشد',
      ...DEMO_ADMIN,
    }),
    supervisors: [
      await association.addPerson('supervisor', {
        displayName: 'ماجد الخالدي',
        cardCode: DEMO_CARD_CODES.supervisor,
      }),
      await association.addPerson('supervisor', { displayName: 'وليد البقمي' }),
    ],
    students: await addStudents(association, teams, committees),
    guest: await association.addPerson('guest', {
      displayName: 'أبو عبدالله',
      cardCode: DEMO_CARD_CODES.guest,
      guestExpiresAt: new Date(Date.now() + 30 * DAY_MS),
    }),
  };
}
