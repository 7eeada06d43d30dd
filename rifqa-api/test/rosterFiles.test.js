import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { fileRefusals, MAX_UPLOAD_BYTES } from 'rifqa-core/Files';
import {
  MAX_ROSTER_ROWS,
  MAX_UNPACKED_WORKBOOK_BYTES,
  rosterImportRefusals,
} from 'rifqa-core/RosterImport';
import { requireSuccess } from '../../dev/httpClient.js';
import { createManagedAssociation } from './support/people.js';
import { buildWorkbook, previewRoster } from './support/rosters.js';
import { assertRefusal, startTestServer } from './support/testServer.js';

const server = await startTestServer();
const { admin } = await createManagedAssociation(server);

const TABLE = [
  ['اسم الطالب', 'الدور', 'الفريق', 'جوال ولي الأمر'],
  ['أنس الحربي', 'طالب', 'النجوم', '0551110001'],
  ['بدر الشمري', 'مشرف', 'النجوم', '0551110002'],
];
const EXPECTED_ROWS = [
  ['أنس الحربي', 'student', 'النجوم', '+966551110001', []],
  ['بدر الشمري', 'supervisor', 'النجوم', '+966551110002', []],
];

const formatTable = (separator) => TABLE.map((cells) => cells.join(separator)).join('\r\n');

async function readRows(content, options) {
  const { rows } = await requireSuccess(previewRoster(admin, content, options));
  return rows.map((row) => [row.displayName, row.role, row.team, row.phone, row.problems]);
}

function buildOversizedWorkbook() {
  return buildWorkbook({ Roster: [['name'], ['a'.repeat(MAX_UNPACKED_WORKBOOK_BYTES)]] });
}

const TEXT_FILES = {
  'UTF-8 with a BOM and semicolons': iconv.encode(formatTable(';'), 'utf8', { addBOM: true }),
  'UTF-16 with tabs': iconv.encode(formatTable('\t'), 'utf16le', { addBOM: true }),
  'Windows-1256 with commas': iconv.encode(formatTable(','), 'windows-1256'),
};

for (const [description, content] of Object.entries(TEXT_FILES)) {
  test(`a CSV in ${description} is read`, async () => {
    assert.deepEqual(await readRows(content), EXPECTED_ROWS);
  });
}

test('a workbook with a title, a merged team, rich text and numeric phones is read', async () => {
  const content = await buildWorkbook({ Roster: [['كشف الطلاب'], [], ...TABLE] }, (workbook) => {
    const [sheet] = workbook.worksheets;
    sheet.mergeCells('A1:D1');
    sheet.mergeCells('C4:C5');
    sheet.getCell('A4').value = {
      richText: [{ text: 'أنس ' }, { text: 'الحربي', font: { bold: true } }],
    };
    sheet.getCell('D4').value = 551110001;
    sheet.getCell('D5').value = { formula: 'D4+1', result: 551110002 };
  });
  assert.deepEqual(await readRows(content), EXPECTED_ROWS);
});

test('a cover sheet is passed over', async () => {
  assert.deepEqual(
    await readRows(await buildWorkbook({ Cover: [['Summer']], Roster: TABLE })),
    EXPECTED_ROWS,
  );
});

test('sheetIndex chooses another sheet', async () => {
  const content = await buildWorkbook({ First: [['name'], ['Ziyad']], Second: TABLE });
  assert.deepEqual(await readRows(content, { sheetIndex: 1 }), EXPECTED_ROWS);
});

test('separator names the separator of a file that is too ragged to tell', async () => {
  const rows = await readRows('Summer\nname;team\nAnas;Stars', { separator: 'semicolon' });
  assert.deepEqual(rows, [['Anas', 'student', 'Stars', null, []]]);
});

test('a line of millions of cells is refused', async () => {
  assertRefusal(
    await previewRoster(admin, Buffer.alloc(MAX_UPLOAD_BYTES - 1, ',')),
    rosterImportRefusals.ROSTER_TOO_COMPLEX,
  );
});

test('a workbook far over the row limit is refused for its rows', async () => {
  const content = await buildWorkbook({ Roster: Array(3 * MAX_ROSTER_ROWS).fill(['Anas']) });
  assertRefusal(await previewRoster(admin, content), rosterImportRefusals.ROSTER_TOO_MANY_ROWS);
});

test('a truncated workbook is refused', async () => {
  const content = (await buildWorkbook({ Roster: TABLE })).subarray(0, 2000);
  assertRefusal(await previewRoster(admin, content), rosterImportRefusals.ROSTER_UNREADABLE);
});

test('an old binary workbook is refused', async () => {
  const content = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(512)]);
  assertRefusal(await previewRoster(admin, content), rosterImportRefusals.ROSTER_UNREADABLE);
});

test('a file over 15 MB is refused', async () => {
  assertRefusal(
    await previewRoster(admin, Buffer.alloc(MAX_UPLOAD_BYTES + 1, 'a')),
    fileRefusals.FILE_TOO_LARGE,
  );
});

test('one row over the limit is refused', async () => {
  assertRefusal(
    await previewRoster(admin, `name${'\nAnas'.repeat(MAX_ROSTER_ROWS + 1)}`),
    rosterImportRefusals.ROSTER_TOO_MANY_ROWS,
  );
});

test('a workbook that unpacks past the limit is refused', async () => {
  assertRefusal(
    await previewRoster(admin, await buildOversizedWorkbook()),
    rosterImportRefusals.ROSTER_UNPACKED_TOO_LARGE,
  );
});

test('a workbook that understates its unpacked size is refused', async () => {
  const content = await buildOversizedWorkbook();
  // In a central directory record, the uncompressed size is 22 bytes before the file name.
  content.writeUInt32LE(100, content.lastIndexOf('xl/sharedStrings.xml') - 22);
  assertRefusal(await previewRoster(admin, content), rosterImportRefusals.ROSTER_UNREADABLE);
});

test("a file that exhausts the reader's memory is refused, and the next one is read", async () => {
  const content = await buildWorkbook({ Roster: TABLE }, (workbook) => {
    // exceljs expands a named range to its cells when it reads the workbook.
    const model = [{ name: 'Everything', ranges: ['Roster!$A$1:$Z$1000000'] }];
    Object.defineProperty(workbook.definedNames, 'model', { value: model });
  });
  assertRefusal(await previewRoster(admin, content), rosterImportRefusals.ROSTER_TOO_COMPLEX);
  assert.deepEqual(await readRows(formatTable(',')), EXPECTED_ROWS);
});
