import fc from 'fast-check';
import { DAY_MS } from 'rifqa-core';
import { createAssociation } from '../../../dev/fixtures.js';

export const COIN_LIMIT = 120;
export const PRIZE_BUDGET = 80;
export const OPENING_STOCK = 6;
const OPENING_BALANCES = [0, 40, 100, 250];
const ITEM_PRICES = [3, 11, 25];

/** Few wallets, little stock and low limits make the actions contend and hit every refusal. */
export async function createContendedSeason(server) {
  const association = await createAssociation(server, {
    season: { defaultCoinLimit: COIN_LIMIT, nextSalaryAt: new Date(server.clock.now() - DAY_MS) },
  });
  const addStudent = (balance) => association.addPerson('student', { balance });
  const addItem = (priceCoins) => association.addStoreItem({ priceCoins, stock: OPENING_STOCK });
  const staff = await Promise.all(
    ['admin', 'supervisor', 'supervisor'].map((role) => association.addPerson(role)),
  );
  return {
    association,
    staff,
    admin: staff[0],
    students: await Promise.all(OPENING_BALANCES.map(addStudent)),
    items: await Promise.all(ITEM_PRICES.map(addItem)),
    committee: await association.addCommittee({ budgetCoins: PRIZE_BUDGET }),
    // The records of confirmed requests, which later actions cancel, collect or undo.
    txns: [],
    orders: [],
    violations: [],
  };
}

// Each returns `{ caller, path, body?, resultList? }`, or undefined while it has no record to act on.
const REQUEST_BUILDERS = {
  transfer: ({ student, classmate, amount }) => ({
    caller: student,
    path: '/transfers',
    body: { toCardCode: classmate.cardNumber, amount },
    resultList: 'txns',
  }),
  grant: ({ staffMember, student, amount }) => ({
    caller: staffMember,
    path: '/grants',
    body: { personId: student.id, amount },
    resultList: 'txns',
  }),
  prize: ({ staffMember, student, committee, amount }) => ({
    caller: staffMember,
    path: '/prizes',
    body: { committeeId: committee.id, personId: student.id, amount },
    resultList: 'txns',
  }),
  counterSale: ({ staffMember, student, lines }) => ({
    caller: staffMember,
    path: '/counter-sales',
    body: { personId: student.id, items: lines },
    resultList: 'txns',
  }),
  order: ({ student, lines }) => ({
    caller: student,
    path: '/orders',
    body: lines[0],
    resultList: 'orders',
  }),
  violation: ({ staffMember, student, amount }) => ({
    caller: staffMember,
    path: '/violations',
    body: { personId: student.id, type: 'Late', fineCoins: amount },
    resultList: 'violations',
  }),
  cancelOrder: ({ staffMember, order }) =>
    order && { caller: staffMember, path: `/orders/${order.id}/cancel` },
  collectOrder: ({ staffMember, order }) =>
    order && { caller: staffMember, path: `/orders/${order.id}/collect` },
  undoTxn: ({ admin, txn }) => txn && { caller: admin, path: `/txns/${txn.id}/undo` },
  undoFine: ({ admin, violation }) =>
    violation?.txnId ? { caller: admin, path: `/txns/${violation.txnId}/undo` } : undefined,
  undoViolation: ({ admin, violation }) =>
    violation && { caller: admin, path: `/violations/${violation.id}/undo` },
};

export const REQUEST_TYPES = Object.keys(REQUEST_BUILDERS);

export const actionArbitrary = fc.record({
  type: fc.constantFrom(...REQUEST_TYPES, 'salary'),
  studentIndex: fc.nat(OPENING_BALANCES.length - 1),
  // Selects the classmate, the staff member and the earlier record.
  targetIndex: fc.nat(11),
  amount: fc.integer({ min: 1, max: 70 }),
  itemIndexes: fc.shuffledSubarray([...ITEM_PRICES.keys()], { minLength: 1 }),
  qty: fc.integer({ min: 1, max: 2 }),
});

export function buildRequest(
  season,
  { type, studentIndex, targetIndex, amount, itemIndexes, qty },
) {
  const pickTarget = (list) => list[targetIndex % list.length];
  return REQUEST_BUILDERS[type]({
    amount,
    admin: season.admin,
    committee: season.committee,
    student: season.students[studentIndex],
    classmate: pickTarget(season.students),
    staffMember: pickTarget(season.staff),
    txn: pickTarget(season.txns),
    order: pickTarget(season.orders),
    violation: pickTarget(season.violations),
    lines: itemIndexes.map((index) => ({ itemId: season.items[index].id, qty })),
  });
}
