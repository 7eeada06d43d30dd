import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import { createAssociation } from '../../dev/fixtures.js';
import { buildFormData, requireSuccess } from '../../dev/httpClient.js';
import { buildSamplePdf } from '../../dev/sampleFiles.js';
import { countStoredFiles } from './support/storedFiles.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const DECISION = { kind: 'decision', title: 'Budget approved', date: '2027-01-05' };

/** The association has no season, because governance must not need one. */
async function createMeetingFixture() {
  const association = await createAssociation(server, { season: null });
  const admin = await association.addPerson('admin');
  const document = new File([buildSamplePdf()], 'محضر.pdf');
  const formData = buildFormData({ title: 'Board meeting', date: '2027-01-05', document });
  const meeting = await requireSuccess(admin.api.post('/governance-items', formData));
  return { association, admin, meeting, path: `/governance-items/${meeting.id}` };
}

test('a meeting is unpublished by default', async () => {
  assert.equal((await createMeetingFixture()).meeting.isPublished, false);
});

test('a document keeps its content and its Arabic file name', async () => {
  const { admin, meeting } = await createMeetingFixture();
  assert.equal(meeting.docName, 'محضر.pdf');
  assert.deepEqual((await admin.api.get(meeting.docUrl)).body, buildSamplePdf());
});

test('an edit keeps the document', async () => {
  const { admin, meeting, path } = await createMeetingFixture();
  const { body } = await admin.api.patch(path, { title: 'General assembly' });
  assert.deepEqual(body, { ...meeting, title: 'General assembly' });
});

test('a new document replaces the stored file', async () => {
  const { association, admin, meeting, path } = await createMeetingFixture();
  const document = buildSamplePdf('Signed minutes');
  await admin.api.patch(path, buildFormData({ document }));
  assert.deepEqual((await admin.api.get(meeting.docUrl)).body, document);
  assert.equal(await countStoredFiles(association), 1);
});

test('removing the document deletes its file', async () => {
  const { association, admin, path } = await createMeetingFixture();
  assert.equal((await admin.api.patch(path, { removeDocument: true })).body.docUrl, null);
  assert.equal(await countStoredFiles(association), 0);
});

test('deleting a meeting keeps its decisions', async () => {
  const { admin, meeting, path } = await createMeetingFixture();
  const decision = await requireSuccess(
    admin.api.post('/governance-items', { ...DECISION, meetingId: meeting.id }),
  );
  await admin.api.delete(path);
  assert.deepEqual((await admin.api.get('/governance-items')).body.items, [
    { ...decision, meetingId: null },
  ]);
});

test('a decision cannot belong to another decision', async () => {
  const { admin } = await createMeetingFixture();
  const decision = await requireSuccess(admin.api.post('/governance-items', DECISION));
  const response = await admin.api.post('/governance-items', {
    ...DECISION,
    meetingId: decision.id,
  });
  assertFieldError(response, 'meetingId', 'invalid');
});

test("another association's meeting answers 404", async () => {
  const { meeting, path } = await createMeetingFixture();
  const { admin } = await createMeetingFixture();
  const responses = await Promise.all([
    admin.api.get(meeting.docUrl),
    admin.api.patch(path, { isPublished: true }),
    admin.api.delete(path),
    admin.api.post('/governance-items', { ...DECISION, meetingId: meeting.id }),
  ]);
  responses.forEach((response) => assertRefusal(response, commonRefusals.NOT_FOUND));
});
