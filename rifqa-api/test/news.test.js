import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { createAssociation } from '../../dev/fixtures.js';
import { requireSuccess } from '../../dev/httpClient.js';
import { startNextSeason } from './support/seasons.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const NEWS = { type: 'news', title: 'Trip', bodyMd: 'Bring **water**' };

async function createSeason() {
  const association = await createAssociation(server);
  const supervisor = await association.addPerson('supervisor');
  const student = await association.addPerson('student');
  const publishPost = (overrides) =>
    requireSuccess(supervisor.api.post('/posts', { ...NEWS, ...overrides }));
  return { association, supervisor, student, publishPost };
}

async function createSeasonWithEveryPostKind() {
  const season = await createSeason();
  const personId = season.student.id;
  await season.publishPost({ title: 'Open news' });
  await season.publishPost({ title: 'Linked news', personId });
  await season.publishPost({ title: 'Unlinked honour', type: 'honour' });
  await season.publishPost({ title: 'Certificate', type: 'certificate', personId });
  return season;
}

async function listTitles(api, query = '') {
  const { items } = await requireSuccess(api.get(`/posts${query}`));
  return items.map((post) => post.title);
}

test('publishing answers 201 with the post', async () => {
  const { association, supervisor, student } = await createSeason();
  const input = { ...NEWS, type: 'honour', personId: student.id };
  const { status, body } = await supervisor.api.post('/posts', input);
  const { id: _id, seq: _seq, publishedAt: _publishedAt, ...fields } = body;
  assert.equal(status, 201);
  assert.deepEqual(fields, {
    ...input,
    seasonId: association.season.id,
    by: supervisor.id,
    personName: student.displayName,
    personAvatar: null,
  });
});

test('a student reads the shared posts and their own certificate, newest first', async () => {
  const { student } = await createSeasonWithEveryPostKind();
  assert.deepEqual(await listTitles(student.api), [
    'Certificate',
    'Unlinked honour',
    'Linked news',
    'Open news',
  ]);
});

test("a classmate cannot read another student's certificate", async () => {
  const { association } = await createSeasonWithEveryPostKind();
  const classmate = await association.addPerson('student');
  assert.deepEqual(await listTitles(classmate.api), [
    'Unlinked honour',
    'Linked news',
    'Open news',
  ]);
  assert.deepEqual(await listTitles(classmate.api, '?type=certificate'), []);
});

test('a guest reads only news that is linked to no student', async () => {
  const { association } = await createSeasonWithEveryPostKind();
  const guest = await association.addPerson('guest');
  assert.deepEqual(await listTitles(guest.api), ['Open news']);
  assert.deepEqual(await listTitles(guest.api, '?type=honour'), []);
});

test("a held phone reads a guest's feed, without its owner's certificate", async () => {
  const { association, student } = await createSeasonWithEveryPostKind();
  const heldApi = await association.openSession(student.id, { isHeld: true });
  assert.deepEqual(await listTitles(heldApi), ['Open news']);
});

test('the feed can be filtered by type', async () => {
  const { student } = await createSeasonWithEveryPostKind();
  assert.deepEqual(await listTitles(student.api, '?type=honour'), ['Unlinked honour']);
  assert.deepEqual(await listTitles(student.api, '?type=certificate'), ['Certificate']);
});

test('paging returns every post once when another is published between pages', async () => {
  const { student, publishPost } = await createSeason();
  const titles = Array.from({ length: 25 }, (_value, index) => `Post ${index}`);
  for (const [index, title] of titles.entries()) {
    await publishPost({ title, personId: student.id, type: index % 4 ? 'news' : 'certificate' });
  }
  const firstPage = await requireSuccess(student.api.get('/posts'));
  await publishPost({ title: 'Late post' });
  const secondPageTitles = await listTitles(student.api, `?cursor=${firstPage.nextCursor}`);
  assert.deepEqual(
    [...firstPage.items.map((post) => post.title), ...secondPageTitles],
    titles.reverse(),
  );
});

test('the feed is empty before the first season', async () => {
  const association = await createAssociation(server, { season: null });
  const admin = await association.addPerson('admin');
  assert.deepEqual((await admin.api.get('/posts')).body, { items: [], nextCursor: null });
});

test('an edit keeps the fields that it omits', async () => {
  const { supervisor, student, publishPost } = await createSeason();
  const post = await publishPost({ personId: student.id });
  const { body } = await supervisor.api.patch(`/posts/${post.id}`, { title: 'Desert trip' });
  assert.deepEqual(body, { ...post, title: 'Desert trip' });
});

test('an edit can clear the student and the body', async () => {
  const { supervisor, student, publishPost } = await createSeason();
  const post = await publishPost({ personId: student.id });
  const { body } = await supervisor.api.patch(`/posts/${post.id}`, { personId: null, bodyMd: '' });
  assert.deepEqual([body.personId, body.bodyMd], [null, '']);
});

test('a withdrawn post leaves the feed', async () => {
  const { supervisor, student, publishPost } = await createSeason();
  const post = await publishPost();
  await supervisor.api.delete(`/posts/${post.id}`);
  assert.deepEqual(await listTitles(student.api), []);
});

test('a certificate cannot be edited into a shared post', async () => {
  const { supervisor, student, publishPost } = await createSeason();
  const post = await publishPost({ type: 'certificate', personId: student.id });
  assertRefusal(
    await supervisor.api.patch(`/posts/${post.id}`, { type: 'news' }),
    commonRefusals.NOT_FOUND,
  );
});

test('a certificate post requires a student', async () => {
  const { supervisor } = await createSeason();
  assertFieldError(
    await supervisor.api.post('/posts', { ...NEWS, type: 'certificate' }),
    'personId',
    'required',
  );
});

test('a certificate post requires issueCertificates', async () => {
  const { association, student } = await createSeason();
  const editor = await association.addPerson('supervisor', {
    withdrawnAbilities: ['issueCertificates'],
  });
  assertRefusal(
    await editor.api.post('/posts', { ...NEWS, type: 'certificate', personId: student.id }),
    commonRefusals.NOT_ALLOWED,
  );
});

test('a student cannot publish', async () => {
  const { student } = await createSeason();
  assertRefusal(await student.api.post('/posts', NEWS), commonRefusals.NOT_ALLOWED);
});

test('another association cannot read, edit or withdraw a post', async () => {
  const { publishPost } = await createSeason();
  const path = `/posts/${(await publishPost()).id}`;
  const { api } = (await createSeason()).supervisor;
  assert.deepEqual(await listTitles(api), []);
  assertRefusal(await api.get(path), commonRefusals.NOT_FOUND);
  assertRefusal(await api.patch(path, { title: 'Changed' }), commonRefusals.NOT_FOUND);
  assertRefusal(await api.delete(path), commonRefusals.NOT_FOUND);
});

test("a post cannot link another association's student", async () => {
  const { supervisor, publishPost } = await createSeason();
  const post = await publishPost();
  const personId = (await createSeason()).student.id;
  assertRefusal(
    await supervisor.api.post('/posts', { ...NEWS, personId }),
    commonRefusals.NOT_FOUND,
  );
  assertRefusal(
    await supervisor.api.patch(`/posts/${post.id}`, { personId }),
    commonRefusals.NOT_FOUND,
  );
});

test("a closed season's post stays readable and frozen in the next season", async () => {
  const { association, publishPost } = await createSeason();
  const post = await publishPost();
  await startNextSeason(association);
  const admin = await association.addPerson('admin');
  assertRefusal(await admin.api.delete(`/posts/${post.id}`), commonRefusals.NOT_FOUND);
  assert.deepEqual(await listTitles(admin.api, `?seasonId=${post.seasonId}`), ['Trip']);
});
