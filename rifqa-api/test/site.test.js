import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commonRefusals } from 'rifqa-core';
import sharp from 'sharp';
import { createAssociation } from '../../dev/fixtures.js';
import { buildFormData, createHttpClient, requireSuccess } from '../../dev/httpClient.js';
import { buildSampleJpeg, buildSamplePdf } from '../../dev/sampleFiles.js';
import { countStoredFiles } from './support/storedFiles.js';
import { assertFieldError, assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const visitor = createHttpClient(server.url);

async function createSiteFixture(profile = {}) {
  const association = await createAssociation(server, { season: null });
  const admin = await association.addPerson('admin');
  await requireSuccess(admin.api.patch('/association', profile));
  return { association, admin, path: `/site/${association.slug}` };
}

async function readPage(path, headers) {
  return String(await requireSuccess(visitor.get(path, undefined, headers)));
}

function addMeeting(admin, fields) {
  const formData = buildFormData({
    title: 'Minutes',
    date: '2027-01-05',
    document: buildSamplePdf(),
    ...fields,
  });
  return requireSuccess(admin.api.post('/governance-items', formData));
}

test('the public page shows the name, the rendered profile and the contact details', async () => {
  const { path } = await createSiteFixture({
    name: 'جمعية الغد',
    profileMd: 'We **build** character.',
    contactPhone: '٠١١ ٤٠٠-٠٠٠٠',
    websiteUrl: 'example.org/about',
  });
  const page = await readPage(path);
  assert.match(page, /<title>جمعية الغد<\/title>/);
  assert.match(page, /We <strong>build<\/strong> character/);
  assert.match(page, /href="tel:0114000000"/);
  assert.match(page, /href="https:\/\/example.org\/about"/);
});

test('an edit keeps absent fields and clears blank ones', async () => {
  const { admin } = await createSiteFixture({ address: 'Riyadh', profileMd: 'Hello' });
  const { body } = await admin.api.patch('/association', { profileMd: '' });
  assert.deepEqual([body.address, body.profileMd], ['Riyadh', '']);
});

test('the page is Arabic by default', async () => {
  const { path } = await createSiteFixture();
  assert.match(await readPage(path, { 'Accept-Language': 'fr' }), /<html lang="ar" dir="rtl">/);
});

test("the page follows the browser's language unless the link names one", async () => {
  const { path } = await createSiteFixture({ name: 'الغد', englishName: 'Tomorrow' });
  const headers = { 'Accept-Language': 'en-US,en;q=0.9' };
  assert.match(await readPage(path, headers), /<title>Tomorrow/);
  assert.match(await readPage(`${path}?lang=ar`, headers), /<title>الغد/);
});

test('markup in any field stays text', async () => {
  const markup = '"><script>alert(1)</script>';
  const { admin, path } = await createSiteFixture({
    name: markup,
    profileMd: markup,
    address: markup,
    licenceNumber: markup,
    websiteUrl: `https://example.org/${markup}`,
  });
  await addMeeting(admin, { title: markup, isPublished: true });
  const page = await readPage(path);
  assert.doesNotMatch(page, /<script/);
  assert.match(page, /&lt;script&gt;/);
});

test('Markdown loads no image and links only to web, mail and phone URLs', async () => {
  const profileMd =
    '![a](https://example.org/a.png) [b](javascript:alert(1)) [c](/app) [d](mailto:d@example.org)';
  const page = await readPage((await createSiteFixture({ profileMd })).path);
  assert.doesNotMatch(page, /<img|href="javascript|href="\/app/);
  assert.match(page, /href="mailto:d@example.org"/);
});

test('a website must be an http(s) URL', async () => {
  const { admin } = await createSiteFixture();
  for (const websiteUrl of ['javascript:alert(1)', 'javascript://example.org/%0aalert(1)']) {
    assertFieldError(
      await admin.api.patch('/association', { websiteUrl }),
      'websiteUrl',
      'notWebsiteUrl',
    );
  }
});

test('the content security policy allows no script and no other host', async () => {
  const { headers } = await visitor.get((await createSiteFixture()).path);
  const policy = headers.get('content-security-policy');
  assert.match(policy, /^default-src 'none'/);
  assert.doesNotMatch(policy, /script-src|unsafe|https?:|\*/);
});

test('the page names no participant', async () => {
  const { association, admin, path } = await createSiteFixture();
  await association.addSeason();
  const student = await association.addPerson('student', { displayName: 'Faisal' });
  const honour = {
    type: 'honour',
    title: 'Well done Faisal',
    bodyMd: 'Faisal',
    personId: student.id,
  };
  await requireSuccess(admin.api.post('/posts', honour));
  assert.doesNotMatch(await readPage(path), new RegExp(`Faisal|${student.id}`));
});

test('a published document is listed and can be downloaded', async () => {
  const { admin, path } = await createSiteFixture();
  const { id } = await addMeeting(admin, { isPublished: true });
  assert.ok((await readPage(path)).includes(`href="${path}/documents/${id}"`));
  assert.deepEqual((await visitor.get(`${path}/documents/${id}`)).body, buildSamplePdf());
});

test('an unpublished document is neither listed nor served', async () => {
  const { admin, path } = await createSiteFixture();
  const { id } = await addMeeting(admin, { title: 'Confidential', isPublished: true });
  await admin.api.patch(`/governance-items/${id}`, { isPublished: false });
  assert.doesNotMatch(await readPage(path), /Confidential/);
  assertRefusal(await visitor.get(`${path}/documents/${id}`), commonRefusals.NOT_FOUND);
});

test("a document is not served under another association's slug", async () => {
  const { id } = await addMeeting((await createSiteFixture()).admin, { isPublished: true });
  const { path } = await createSiteFixture();
  assertRefusal(await visitor.get(`${path}/documents/${id}`), commonRefusals.NOT_FOUND);
});

test('the logo is scaled down and public', async () => {
  const { admin } = await createSiteFixture(
    buildFormData({ logo: await buildSampleJpeg(1024, 1024) }),
  );
  const { logoUrl } = await requireSuccess(admin.api.get('/association'));
  assert.equal((await sharp((await visitor.get(logoUrl)).body).metadata()).width, 512);
});

test('removing the logo deletes its file', async () => {
  const { association, admin } = await createSiteFixture(
    buildFormData({ logo: await buildSampleJpeg() }),
  );
  assert.equal((await admin.api.patch('/association', { removeLogo: true })).body.logoUrl, null);
  assert.equal(await countStoredFiles(association), 0);
});

test('an unknown or malformed slug answers 404', async () => {
  assertRefusal(await visitor.get('/site/nobody'), commonRefusals.NOT_FOUND);
  assertRefusal(await visitor.get('/site/%00'), commonRefusals.NOT_FOUND);
});
