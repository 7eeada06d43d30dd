import { createAssociation } from '../../../dev/fixtures.js';
import { createHttpClient, requireSuccess } from '../../../dev/httpClient.js';
import { hashPassword } from '../../src/features/Auth/passwordHashing.js';
import { buildInput, getRouteCase, getRouteKey, sendInput } from './routeCases.js';

export const SCENARIO_TIME = '2031-06-10T09:00:00Z';
const PASSWORD = 'a long test passphrase';
const passwordHash = await hashPassword(PASSWORD);

// [record name, actor, route, overrides of the route's sample]
const CREATED_RECORDS = [
  ['txnId', 'supervisor', 'POST /grants'],
  ['pointEntryId', 'supervisor', 'POST /team-points'],
  ['violationId', 'supervisor', 'POST /violations'],
  ['matchId', 'supervisor', 'POST /league-matches'],
  ['postId', 'supervisor', 'POST /posts'],
  ['batchId', 'supervisor', 'POST /certificate-batches'],
  ['followUpId', 'supervisor', 'POST /follow-ups'],
  ['orderId', 'student', 'POST /orders'],
  ['expenseId', 'committeeMember', 'POST /expenses'],
  ['itemId', 'admin', 'PUT /store-items/:itemId/image'],
  ['associationId', 'admin', 'PATCH /association'],
  ['ledgerEntryId', 'admin', 'POST /ledger-entries'],
  ['undocumentedEntryId', 'admin', 'POST /ledger-entries', { file: null }],
  ['governanceItemId', 'admin', 'POST /governance-items'],
  ['complianceItemId', 'admin', 'POST /compliance-items'],
  ['violationTypeId', 'admin', 'POST /violation-types', { body: { name: 'Late', fineCoins: 1 } }],
];

async function insertSeasonRecords(association) {
  const startsAt = '2031-06-11T12:00:00Z';
  const rows = {
    closedSeasonId: await association.addSeason({ status: 'closed', closedAt: SCENARIO_TIME }),
    seasonId: await association.addSeason(),
    draftSeasonId: await association.addSeason({ status: 'draft' }),
    teamId: await association.addTeam(),
    rivalTeamId: await association.addTeam(),
    emptyTeamId: await association.addTeam(),
    committeeId: await association.addCommittee({ budgetCoins: 100 }),
    emptyCommitteeId: await association.addCommittee(),
    activityId: await association.addActivity({ startsAt }),
    excusedActivityId: await association.addActivity({ startsAt }),
    cancelledActivityId: await association.addActivity({ startsAt, status: 'cancelled' }),
    itemId: await association.addStoreItem(),
    meetingId: await association.insert('governance_items', {
      kind: 'meeting',
      title: 'Board',
      date: '2031-06-01',
    }),
  };
  return Object.fromEntries(Object.entries(rows).map(([name, row]) => [name, row.id]));
}

/** Returns an association with one record of every kind: `{ association, records, clients }`. */
export async function createScenario(server) {
  server.clock.set(SCENARIO_TIME);
  const association = await createAssociation(server, { season: null });
  const records = await insertSeasonRecords(association);
  const { teamId, committeeId } = records;
  const [admin, supervisor, student, committeeMember, guest, revokedCard, newcomer, invitedAdmin] =
    await Promise.all([
      association.addPerson('admin', { passwordHash }),
      association.addPerson('supervisor'),
      association.addPerson('student', { teamId, balance: 100, email: 'family@example.com' }),
      association.addPerson('student', { committeeId, balance: 100 }),
      association.addPerson('guest'),
      association.addPerson('supervisor', { cardStatus: 'revoked' }),
      association.addPerson('student', { isSignedIn: false }),
      association.addPerson('admin', { isSignedIn: false, invitedAt: SCENARIO_TIME }),
    ]);
  const heldPhone = await association.openSession(student.id, { isHeld: true });
  const clients = { nobody: createHttpClient(server.url), heldPhone };
  for (const [name, person] of Object.entries({
    admin,
    supervisor,
    student,
    committeeMember,
    guest,
    revokedCard,
  })) {
    clients[name] = person.api;
  }

  const excuse = { activityId: records.excusedActivityId, reason: 'Exam' };
  Object.assign(records, {
    slug: association.slug,
    adminId: admin.id,
    adminEmail: admin.email,
    password: PASSWORD,
    supervisorId: supervisor.id,
    personId: student.id,
    committeeMemberId: committeeMember.id,
    guestId: guest.id,
    invitedAdminId: invitedAdmin.id,
    newcomerId: newcomer.id,
    cardCode: newcomer.cardCode,
    cardNumber: newcomer.cardNumber,
    approvalId: (await requireSuccess(heldPhone.get('/me'))).sessionId,
    excuseId: (await requireSuccess(student.api.post('/excuses', excuse))).id,
  });
  for (const [name, actor, routeKey, overrides] of CREATED_RECORDS) {
    const route = server.routes.find((candidate) => getRouteKey(candidate) === routeKey);
    const input = { ...buildInput(getRouteCase(route), records), ...overrides };
    records[name] = (await requireSuccess(sendInput(clients[actor], route, input))).id;
  }
  const certificates = await requireSuccess(student.api.get('/posts?type=certificate'));
  records.certificateId = certificates.items[0].id;
  return { association, records, clients };
}
