import assert from 'node:assert/strict';
import { createPublicKey, verify } from 'node:crypto';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { parseQrToken } from 'rifqa-core/Card';
import { scanRefusals } from 'rifqa-core/Scan';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { deriveKeys } from '../src/config/keys.js';
import { signPrintedToken, verifyToken } from '../src/features/Card/qrToken.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();

async function createScenario() {
  const association = await createAssociation(server);
  const team = await association.addTeam({ name: 'Falcons' });
  const student = await association.addPerson('student', { teamId: team.id });
  const supervisor = await association.addPerson('supervisor');
  return {
    association,
    student,
    supervisor,
    admin: await association.addPerson('admin'),
    card: { personId: student.id, seasonId: association.season.id, cardNumber: student.cardNumber },
    token: (await requireSuccess(student.api.get('/qr-token'))).token,
    postScan: (body) => supervisor.api.post('/scans', body),
  };
}

function assertIdentified({ status, body }, student, live) {
  assert.deepEqual([status, body.person.id, body.live], [200, student.id, live]);
}

test('a QR token holds the card and expires after 60 seconds', async () => {
  const { student, card } = await createScenario();
  server.clock.set(Math.floor(Date.now() / 1000) * 1000);
  const expiresAt = server.clock.now().getTime() + 60_000;
  const { body } = await student.api.get('/qr-token');
  assert.deepEqual(parseQrToken(body.token).claims, { ...card, expiresAt });
  assert.equal(Date.parse(body.expiresAt), expiresAt);
});

test('a student gets no QR token before the first season', async () => {
  const association = await createAssociation(server, { season: null });
  const student = await association.addPerson('student');
  assertRefusal(await student.api.get('/qr-token'), commonRefusals.NO_ACTIVE_SEASON);
});

test('a card printed in format version 1 still verifies', () => {
  const printedToken =
    'RIFQA-AEAAAAAAAAAEAAEAAAAAAAAAACYQAAAAAAAAAQAAQAAAAAAAAAAKCAF4MFFAAAAAAD5467VRUQLP3N7OVPP4MLJNF2JW3PUSPI3MPSNGIKVKC7RFN33FAG4GRJQW3W6KF2A3DRMWP7Z5JFIXQHFICD5CE2L2QJFT4DMOJ6YE';
  assert.deepEqual(
    verifyToken(deriveKeys('a-fixed-secret-for-the-printed-token-test'), printedToken),
    {
      personId: '00000000-0000-4000-8000-0000000000b1',
      seasonId: '00000000-0000-4000-8000-0000000000a1',
      cardNumber: '12345674',
      expiresAt: null,
    },
  );
});

test('a change to any character of a token fails verification', async () => {
  const { token } = await createScenario();
  for (const [index, character] of [...token].entries()) {
    const edited = token.slice(0, index) + (character === 'A' ? 'B' : 'A') + token.slice(index + 1);
    assert.equal(verifyToken(server.keys, edited), null);
  }
});

test('the published key verifies a token', async () => {
  const { supervisor, token } = await createScenario();
  const { publicKey } = await requireSuccess(supervisor.api.get('/scans/key'));
  const x = Buffer.from(publicKey, 'hex').toString('base64url');
  const key = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });
  const { payload, signature } = parseQrToken(token);
  assert.ok(verify(null, payload, key, signature));
});

test('a fresh token is live and comes with the team and flags', async () => {
  const { student, token, postScan } = await createScenario();
  const response = await postScan({ token });
  assertIdentified(response, student, true);
  assert.deepEqual([response.body.person.teamName, response.body.flags], ['Falcons', []]);
});

test('an expired token identifies the student and is not live', async () => {
  const { student, token, postScan } = await createScenario();
  server.clock.advance(60_000);
  assertIdentified(await postScan({ token }), student, false);
});

test('a printed token identifies the student and is not live', async () => {
  const { student, card, postScan } = await createScenario();
  assertIdentified(await postScan({ token: signPrintedToken(server.keys, card) }), student, false);
});

test('a typed card code or card number identifies the student and is not live', async () => {
  const { student, postScan } = await createScenario();
  const arabicNumber = student.cardNumber.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  for (const cardCode of [` ${student.cardCode.toLowerCase()}`, arabicNumber]) {
    assertIdentified(await postScan({ cardCode }), student, false);
  }
});

test('a token signed under another secret is not recognised', async () => {
  const { card, postScan } = await createScenario();
  const token = signPrintedToken(deriveKeys('another-secret'), card);
  assertRefusal(await postScan({ token }), scanRefusals.QR_NOT_RECOGNISED);
});

test("another season's token is refused", async () => {
  const { association, card, postScan } = await createScenario();
  const otherSeason = await association.addSeason({ status: 'draft' });
  const token = signPrintedToken(server.keys, { ...card, seasonId: otherSeason.id });
  assertRefusal(await postScan({ token }), scanRefusals.CARD_OF_OTHER_SEASON);
});

test("another association's token and card code answer 404", async () => {
  const { postScan } = await createScenario();
  const { token, student } = await createScenario();
  assert.equal((await postScan({ token })).status, 404);
  assert.equal((await postScan({ cardCode: student.cardCode })).status, 404);
});

test('reissuing a card voids its token at once', async () => {
  const { admin, student, token, postScan } = await createScenario();
  await requireSuccess(admin.api.post(`/people/${student.id}/card`));
  assertRefusal(await postScan({ token }), scanRefusals.CARD_VOID);
});

test('revoking a card voids its token at once', async () => {
  const { admin, student, token, postScan } = await createScenario();
  await requireSuccess(admin.api.delete(`/people/${student.id}/card`));
  assertRefusal(await postScan({ token }), scanRefusals.CARD_VOID);
});

test("a supervisor's card identifies no student", async () => {
  const { supervisor, postScan } = await createScenario();
  assertRefusal(
    await postScan({ cardCode: supervisor.cardCode }),
    scanRefusals.STUDENT_CARD_NOT_FOUND,
  );
});

test('a scan needs exactly one of token and cardCode', async () => {
  const { token, student, postScan } = await createScenario();
  assertFieldError(await postScan({}), 'cardCode', 'invalid');
  assertFieldError(await postScan({ token, cardCode: student.cardCode }), 'cardCode', 'invalid');
});

test("the roster lists only the season's students", async () => {
  const { student, supervisor } = await createScenario();
  const { students } = await requireSuccess(supervisor.api.get('/scans/roster'));
  assert.deepEqual(
    students.map(({ id, cardNumber }) => [id, cardNumber]),
    [[student.id, student.cardNumber]],
  );
});

test('neither a scan nor the roster reveals a card code', async () => {
  const { student, supervisor, token, postScan } = await createScenario();
  const responses = [await postScan({ token }), await supervisor.api.get('/scans/roster')];
  assert.doesNotMatch(JSON.stringify(responses), new RegExp(`${student.cardCode}|cardCode`));
});

test('an unchanged roster is not sent again', async () => {
  const { supervisor } = await createScenario();
  const { version } = await requireSuccess(supervisor.api.get('/scans/roster'));
  assert.deepEqual((await supervisor.api.get(`/scans/roster?version=${version}`)).body, {
    version,
  });
});

test('a roster is sent again after a student joins', async () => {
  const { association, supervisor } = await createScenario();
  const { version } = await requireSuccess(supervisor.api.get('/scans/roster'));
  await association.addPerson('student');
  const { body } = await supervisor.api.get(`/scans/roster?version=${version}`);
  assert.equal(body.students.length, 2);
});
