import assert from 'node:assert/strict';
import { test } from 'node:test';
import { html, matchesSearchText } from 'rifqa-core';

for (const [description, name, searchText] of [
  ['hamza forms', 'إبراهيم', 'ابراهيم'],
  ['diacritics', 'مُحَمَّد', 'محمد'],
  ['tatweel', 'سعد', 'سعـــد'],
  ['a space inside a compound name', 'عبد الله', 'عبدالله'],
  ['letter case and word order', "Omar O'Neil", 'neil OMAR'],
]) {
  test(`name search ignores ${description}`, () => {
    assert.equal(matchesSearchText(name, searchText), true);
  });
}

test('name search requires every word', () => {
  assert.equal(matchesSearchText('سعد القحطاني', 'سعد العتيبي'), false);
});

test('the html tag escapes values but not nested templates', () => {
  assert.equal(
    String(html`<p>${[html`<b>${'<i a="1">&'}</b>`, 0, null]}</p>`),
    '<p><b>&lt;i a=&quot;1&quot;&gt;&amp;</b>0</p>',
  );
});
