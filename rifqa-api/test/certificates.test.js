import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { certificatesRefusals } from 'rifqa-core/Certificates';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const PATH = '/certificate-batches';
const DESIGN = { template: 'najdi', language: 'ar', signatory: 'المدير' };
const CONTENT = { ...DESIGN, title: 'شهادة شكر', bodyMd: 'تقديرًا للجهد' };

async function createSeason() {
  const association = await createAssociation(server);
  const team = await association.addTeam();
  const { api } = await association.addPerson('supervisor');
  const anas = await association.addPerson('student', { displayName: 'Anas', teamId: team.id });
  const badr = await association.addPerson('student', { displayName: 'Badr', teamId: team.id });
  const omar = await association.addPerson('student', { displayName: 'Omar' });
  const issueBatch = (recipients, headers) =>
    api.post(PATH, { ...CONTENT, ...recipients }, headers);
  return { association, team, api, anas, badr, omar, issueBatch };
}

async function createSeasonWithTeamBatch() {
  const season = await createSeason();
  const batch = await requireSuccess(season.issueBatch({ teamIds: [season.team.id] }));
  return { ...season, batch, batchPath: `${PATH}/${batch.id}` };
}

async function listRecipientNames(api, batch) {
  const { certificates } = await requireSuccess(api.get(`${PATH}/${batch.id}`));
  return certificates.map((certificate) => certificate.personName);
}

const listPosts = async (student) => (await requireSuccess(student.api.get('/posts'))).items;

test('a student selected by id and by team gets one certificate', async () => {
  const { api, team, anas, omar, issueBatch } = await createSeason();
  const { status, body } = await issueBatch({
    teamIds: [team.id],
    personIds: [anas.id, omar.id, omar.id],
  });
  assert.equal(status, 201);
  assert.deepEqual(await listRecipientNames(api, body), ['Anas', 'Badr', 'Omar']);
});

test('a batch for all students skips staff and revoked cards', async () => {
  const { association, api, issueBatch } = await createSeason();
  await association.addPerson('student', { cardStatus: 'revoked' });
  const { body } = await issueBatch({ includesAllStudents: true });
  assert.deepEqual(await listRecipientNames(api, body), ['Anas', 'Badr', 'Omar']);
});

test('a recipient reads only their own certificate, with its design', async () => {
  const { anas } = await createSeasonWithTeamBatch();
  const posts = await listPosts(anas);
  assert.deepEqual(
    posts.map(({ personName, design }) => ({ personName, design })),
    [{ personName: 'Anas', design: DESIGN }],
  );
});

test('a batch is listed with its number of certificates', async () => {
  const { api } = await createSeasonWithTeamBatch();
  const { items } = await requireSuccess(api.get(PATH));
  assert.deepEqual(
    items.map((batch) => [batch.title, batch.certificateCount]),
    [[CONTENT.title, 2]],
  );
});

test('concurrent requests with one Idempotency-Key issue one certificate', async () => {
  const { anas, issueBatch } = await createSeason();
  const sendRequest = () =>
    requireSuccess(issueBatch({ personIds: [anas.id] }, { 'Idempotency-Key': 'key-1' }));
  await Promise.all([sendRequest(), sendRequest()]);
  assert.equal((await listPosts(anas)).length, 1);
});

test('a batch requires recipients', async () => {
  const { issueBatch } = await createSeason();
  assertFieldError(await issueBatch({}), 'personIds', 'noCertificateRecipients');
});

test('a team without students is refused', async () => {
  const { association, issueBatch } = await createSeason();
  const emptyTeam = await association.addTeam();
  assertRefusal(
    await issueBatch({ teamIds: [emptyTeam.id] }),
    certificatesRefusals.NO_CERTIFICATE_RECIPIENTS,
  );
});

test("another association's student or team refuses the whole batch", async () => {
  const { anas, issueBatch } = await createSeason();
  const otherSeason = await createSeason();
  assertRefusal(
    await issueBatch({ personIds: [anas.id, otherSeason.anas.id] }),
    commonRefusals.NOT_FOUND,
  );
  assertRefusal(
    await issueBatch({ personIds: [anas.id], teamIds: [otherSeason.team.id] }),
    commonRefusals.NOT_FOUND,
  );
  assert.deepEqual(await listPosts(anas), []);
});

test('a correction reaches the recipients', async () => {
  const { api, badr, batchPath } = await createSeasonWithTeamBatch();
  await api.put(batchPath, { ...CONTENT, title: 'شهادة تفوّق', template: 'midnight' });
  const [post] = await listPosts(badr);
  assert.deepEqual([post.title, post.design.template], ['شهادة تفوّق', 'midnight']);
});

test('withdrawing one certificate keeps the rest of its batch', async () => {
  const { api, anas, batch } = await createSeasonWithTeamBatch();
  const [post] = await listPosts(anas);
  await api.delete(`/certificates/${post.id}`);
  assert.deepEqual(await listRecipientNames(api, batch), ['Badr']);
});

test('a batch whose last certificate is withdrawn leaves the list', async () => {
  const { api, omar, issueBatch } = await createSeason();
  await issueBatch({ personIds: [omar.id] });
  const [post] = await listPosts(omar);
  await api.delete(`/certificates/${post.id}`);
  assert.deepEqual((await api.get(PATH)).body.items, []);
});

test('withdrawing a batch removes its certificates', async () => {
  const { api, anas, batchPath } = await createSeasonWithTeamBatch();
  await api.delete(batchPath);
  assert.deepEqual(await listPosts(anas), []);
});

test('students and guests cannot read batches', async () => {
  const { association, anas, batchPath } = await createSeasonWithTeamBatch();
  for (const { api } of [anas, await association.addPerson('guest')]) {
    assertRefusal(await api.get(PATH), commonRefusals.NOT_ALLOWED);
    assertRefusal(await api.get(batchPath), commonRefusals.NOT_ALLOWED);
  }
});

test('another association cannot read, correct or withdraw certificates', async () => {
  const { anas, batchPath } = await createSeasonWithTeamBatch();
  const [post] = await listPosts(anas);
  const { api } = await createSeason();
  assert.deepEqual((await api.get(PATH)).body.items, []);
  assertRefusal(await api.get(batchPath), commonRefusals.NOT_FOUND);
  assertRefusal(await api.put(batchPath, CONTENT), commonRefusals.NOT_FOUND);
  assertRefusal(await api.delete(batchPath), commonRefusals.NOT_FOUND);
  assertRefusal(await api.delete(`/certificates/${post.id}`), commonRefusals.NOT_FOUND);
});
