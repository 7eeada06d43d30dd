// The app translates the codes that the server and rifqa-core produce.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLURAL_FORMS = { ar: ['zero', 'one', 'two', 'few', 'many', 'other'], en: ['one', 'other'] };

function readFiles(directory, extension) {
  return readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(join(ROOT_DIRECTORY, directory, fileName), 'utf8'));
}

function flattenKeys(value, prefix = '') {
  return Object.entries(value).flatMap(([key, child]) =>
    typeof child === 'string' ? prefix + key : flattenKeys(child, `${prefix}${key}.`),
  );
}

function readKeys(language) {
  return readFiles(`rifqa-mobile/src/locales/${language}`, '.json').flatMap((text) =>
    flattenKeys(JSON.parse(text)),
  );
}

const readBaseKeys = (language) =>
  new Set(readKeys(language).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '')));

test('Arabic and English have the same keys', () => {
  assert.deepEqual([...readBaseKeys('ar')].sort(), [...readBaseKeys('en')].sort());
});

for (const [language, forms] of Object.entries(PLURAL_FORMS)) {
  const keys = readKeys(language);

  test(`every ${language} plural has all its forms`, () => {
    const expectedKeys = keys
      .filter((key) => PLURAL_SUFFIX_PATTERN.test(key))
      .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX_PATTERN, `_${form}`)));
    assert.deepEqual(
      expectedKeys.filter((key) => !keys.includes(key)),
      [],
    );
  });

  test(`no two ${language} files define the same key`, () => {
    assert.deepEqual(
      keys.filter((key, index) => keys.indexOf(key) !== index),
      [],
    );
  });
}

const sourceText = ['core', 'api', 'mobile']
  .flatMap((workspace) => readFiles(`rifqa-${workspace}/src`, '.js'))
  .join('\n');

for (const [description, prefix, pattern] of [
  ['refusal', 'refusals.', /\b([A-Z_]+): \[\s*[45]\d\d,/g],
  ['audit action', 'auditActions.', /action: '(\w+\.\w+)'/g],
  ['field error', 'fieldErrors.', /(?:describeRule\(|createFieldError\(\s*'[^']+',)\s*'(\w+)'/g],
  ['literal key in a screen', '', /\bt\('([\w.]+)'\)/g],
]) {
  test(`every ${description} is translated`, () => {
    const definedKeys = readBaseKeys('en');
    const usedKeys = [...sourceText.matchAll(pattern)].map((match) => prefix + match[1]);
    assert.notEqual(usedKeys.length, 0);
    assert.deepEqual(
      usedKeys.filter((key) => !definedKeys.has(key)),
      [],
    );
  });
}
