import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRoll, findCurrentActivity, mergeMarks } from 'rifqa-core/Attendance';

const toInstant = (time) => `2027-01-10T${time}:00.000Z`;

function buildActivity(id, startTime, endTime, status = 'scheduled') {
  return { id, startsAt: toInstant(startTime), endsAt: toInstant(endTime), status };
}

const ACTIVITIES = [
  buildActivity('cancelled', '08:00', '10:00', 'cancelled'),
  buildActivity('first', '13:00', '15:00'),
  buildActivity('second', '15:00', '16:00'),
];

for (const [situation, time, expectedId] of [
  ['only a cancelled one is in progress', '09:00', undefined],
  ['one starts within two hours', '11:30', 'first'],
  ['one is in progress and the next is 30 minutes away', '14:30', 'first'],
  ['the next is 10 minutes away', '14:50', 'second'],
  ['all have ended', '16:00', undefined],
]) {
  test(`the current activity when ${situation}`, () => {
    assert.equal(findCurrentActivity(ACTIVITIES, Date.parse(toInstant(time)))?.id, expectedId);
  });
}

function mergeScan(scan, serverStatus) {
  const items = serverStatus ? [{ personId: 'student', status: serverStatus }] : [];
  return mergeMarks({ items, requestedAt: 100 }, [{ personId: 'student', ...scan }]).get('student');
}

test('a pending scan makes an excused student present', () => {
  const { status, isPending } = mergeScan({ state: 'pending' }, 'excused');
  assert.deepEqual({ status, isPending }, { status: 'present', isPending: true });
});

test("a scan sent after the server's marks were requested still counts", () => {
  assert.equal(mergeScan({ state: 'sent', sentAt: 101 }).status, 'present');
});

test("the server's marks replace a scan that was sent before they were requested", () => {
  assert.equal(mergeScan({ state: 'sent', sentAt: 99 }), undefined);
});

test('a refused scan marks nobody', () => {
  assert.equal(mergeScan({ state: 'refused', sentAt: 101 }), undefined);
});

test('only students with an active card who had joined are absent', () => {
  const students = [
    { id: 'expected', cardStatus: 'active', joinedAt: toInstant('14:00') },
    { id: 'joinedLater', cardStatus: 'active', joinedAt: toInstant('15:30') },
    { id: 'revoked', cardStatus: 'revoked', joinedAt: toInstant('08:00') },
  ];
  const { absent } = buildRoll({ activity: ACTIVITIES[1], students, marks: new Map() });
  assert.deepEqual(
    absent.map(({ student }) => student.id),
    ['expected'],
  );
});

test('a marked student who is missing from the roster is on the roll', () => {
  const marks = new Map([['new', { personId: 'new', status: 'present' }]]);
  const { present } = buildRoll({ activity: ACTIVITIES[1], students: [], marks });
  assert.equal(present[0].student.id, 'new');
});
