import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchCities, translateCityName } from 'rifqa-core/Seasons';

for (const [searchText, expected] of [
  ['جده', 'Jeddah'],
  ['ابها', 'Abha'],
  ['الطايف', 'Taif'],
  ['mecca', 'Makkah'],
  ['الاحساء', 'Al Hofuf'],
]) {
  test(`"${searchText}" finds ${expected}`, () => {
    assert.equal(searchCities(searchText)[0].en, expected);
  });
}

test('only a listed city is translated', () => {
  assert.equal(translateCityName('riyadh', 'ar'), 'الرياض');
  assert.equal(translateCityName('Desert camp', 'ar'), 'Desert camp');
});
