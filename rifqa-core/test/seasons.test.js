import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateInput } from 'rifqa-core';
import { seasonChangesSchema } from 'rifqa-core/Seasons';

test('a season accepts IANA time zone names, those with an offset included', () => {
  for (const timezone of ['Asia/Riyadh', 'America/Port-au-Prince', 'Etc/GMT-3', 'Etc/GMT+5']) {
    assert.equal(validateInput(seasonChangesSchema, { timezone }).data?.timezone, timezone);
  }
});

test('a season rejects a time zone that is not an IANA name', () => {
  for (const timezone of ['+03:00', 'Asia/Nowhere', 'Asia/Nowhere+03', 'Etc/GMT-30']) {
    const { fields } = validateInput(seasonChangesSchema, { timezone });
    assert.equal(fields?.timezone.code, 'notTimezone', timezone);
  }
});
