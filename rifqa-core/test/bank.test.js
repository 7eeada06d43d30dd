import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  computeCustomsFee,
  getFollowingSalaryTime,
  groupSupplyPeriods,
  MAX_TRANSFER_COINS,
} from 'rifqa-core/Bank';

for (const [amount, rate, expectedFee] of [
  [50, 5, 3],
  [100, 7, 7],
  [40, 2.5, 1],
  [41, 2.5, 2],
  [1, 0.01, 1],
  [500, 0, 0],
]) {
  test(`customs of ${rate}% on ${amount} coins is ${expectedFee}`, () => {
    assert.equal(computeCustomsFee(amount, rate), expectedFee);
  });
}

test('customs equals integer arithmetic for every valid amount and rate', () => {
  for (let basisPoints = 0; basisPoints <= 2000; basisPoints += 1) {
    for (let amount = 1; amount <= MAX_TRANSFER_COINS; amount += 1) {
      const expectedFee = Number((BigInt(amount * basisPoints) + 9999n) / 10_000n);
      assert.equal(computeCustomsFee(amount, basisPoints / 100), expectedFee);
    }
  }
});

test('the salary keeps its wall-clock time across a daylight saving change', () => {
  const season = {
    nextSalaryAt: '2027-03-25T00:00:00Z',
    salaryEveryDays: 7,
    timezone: 'Europe/London',
  };
  assert.equal(getFollowingSalaryTime(season).toISOString(), '2027-03-31T23:00:00.000Z');
});

const SUPPLY_DAYS = [
  { date: '2027-01-01', issued: 100, spent: 0, fined: 0, customs: 0, inCirculation: 100 },
  { date: '2027-01-04', issued: 10, spent: 20, fined: 0, customs: 0, inCirculation: 90 },
  { date: '2027-01-05', issued: 5, spent: 0, fined: 3, customs: 1, inCirculation: 91 },
];

test('supply periods end on the last day and count each day once', () => {
  const range = { firstDay: '2027-01-01', lastDay: '2027-01-05', maxPeriodCount: 2 };
  assert.deepEqual(groupSupplyPeriods(SUPPLY_DAYS, range).periods, [
    { endDay: '2027-01-02', issued: 100, removed: 0, inCirculation: 100 },
    { endDay: '2027-01-05', issued: 15, removed: 24, inCirculation: 91 },
  ]);
});

test('a supply period without transactions keeps the earlier circulation', () => {
  const range = { firstDay: '2027-01-03', lastDay: '2027-01-03', maxPeriodCount: 7 };
  assert.deepEqual(groupSupplyPeriods(SUPPLY_DAYS, range).periods, [
    { endDay: '2027-01-03', issued: 0, removed: 0, inCirculation: 100 },
  ]);
});
