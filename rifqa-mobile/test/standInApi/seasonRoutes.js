import { randomInt, randomUUID } from 'node:crypto';
import {
  commonRefusals,
  createFieldError,
  generateCode,
  MINUTE_MS,
  parseInput,
  RefusalError,
} from 'rifqa-core';
import { allowanceRefusals, grantSchema } from 'rifqa-core/Allowance';
import { attendanceRefusals, attendanceSchema } from 'rifqa-core/Attendance';
import { bankRefusals, computeCustomsFee, transferSchema } from 'rifqa-core/Bank';
import { encodeQrToken } from 'rifqa-core/Card';
import { expenseSchema } from 'rifqa-core/Committees';
import { purchaseLineSchema, storeRefusals } from 'rifqa-core/Store';
import { teamPointsSchema } from 'rifqa-core/Teams';
import { buildPage, SAMPLE_SEASON } from '../support/samples.js';
import { findCardHolder } from './seed.js';

const ORDER_CODE_LENGTH = 6;
const ED25519_SIGNATURE_BYTES = 64;

function refuseUnless(condition, refusal) {
  if (!condition) throw new RefusalError(refusal);
}

export function createSeasonRoutes({ people, txns, item, activity, post }) {
  const { id: seasonId, customsRatePct, nextSalaryAt, salaryCoins } = SAMPLE_SEASON;
  const remainingAllowance = {
    coins: SAMPLE_SEASON.defaultCoinLimit,
    points: SAMPLE_SEASON.defaultPointLimit,
  };
  const markedPersonIds = new Set();

  const listTxns = ({ id }) => txns.filter((txn) => txn.fromId === id || txn.toId === id);
  const getBalance = (person) =>
    listTxns(person).reduce(
      (sum, { toId, amount, fee }) => sum + (toId === person.id ? amount : -amount - fee),
      0,
    );

  function postTxn(caller, { fromId = null, toId = null, fee = 0, note = '', ...fields }) {
    refuseUnless(
      !fromId || getBalance(caller) >= fields.amount + fee,
      commonRefusals.INSUFFICIENT_BALANCE,
    );
    const txn = {
      id: randomUUID(),
      seasonId,
      fromId,
      toId,
      fee,
      note,
      ...fields,
      by: caller.id,
      createdAt: new Date(),
    };
    txns.unshift(txn);
    return txn;
  }

  function spendAllowance(caller, unit, amount) {
    if (caller.role === 'admin') return;
    refuseUnless(amount <= remainingAllowance[unit], allowanceRefusals.ALLOWANCE_EXCEEDED);
    remainingAllowance[unit] -= amount;
  }

  function readWallet(_body, caller) {
    return {
      personId: caller.id,
      seasonId,
      balance: getBalance(caller),
      nextSalaryAt,
      salaryCoins,
      customsRatePct,
    };
  }

  function transferCoins(body, caller) {
    const { toCardCode, amount } = parseInput(transferSchema, body);
    const recipient = findCardHolder(people, toCardCode);
    refuseUnless(recipient?.role === 'student', bankRefusals.RECIPIENT_NOT_FOUND);
    refuseUnless(recipient.id !== caller.id, bankRefusals.TRANSFER_TO_SELF);
    const fee = computeCustomsFee(amount, customsRatePct);
    return postTxn(caller, {
      kind: 'transfer',
      fromId: caller.id,
      toId: recipient.id,
      amount,
      fee,
    });
  }

  function createOrder(body, caller) {
    const { itemId, qty } = parseInput(purchaseLineSchema, body);
    refuseUnless(itemId === item.id, commonRefusals.NOT_FOUND);
    refuseUnless(qty <= item.stock, storeRefusals.OUT_OF_STOCK);
    const { createdAt } = postTxn(caller, {
      kind: 'purchase',
      fromId: caller.id,
      amount: qty * item.priceCoins,
      note: item.name,
    });
    item.stock -= qty;
    const code = generateCode(randomInt, ORDER_CODE_LENGTH);
    return {
      id: randomUUID(),
      itemId,
      buyerId: caller.id,
      qty,
      code,
      status: 'pending',
      createdAt,
    };
  }

  function markAttendance(body, caller) {
    const { activityId, personId } = parseInput(attendanceSchema, body);
    refuseUnless(!markedPersonIds.has(personId), attendanceRefusals.ALREADY_MARKED);
    markedPersonIds.add(personId);
    return {
      id: randomUUID(),
      activityId,
      personId,
      markedBy: caller.id,
      at: new Date(),
      status: 'present',
    };
  }

  function grantCoins(body, caller) {
    const { personId, amount } = parseInput(grantSchema, body);
    spendAllowance(caller, 'coins', amount);
    return postTxn(caller, { kind: 'grant', toId: personId, amount });
  }

  function addTeamPoints(body, caller) {
    const entry = parseInput(teamPointsSchema, body);
    spendAllowance(caller, 'points', entry.points);
    return { id: randomUUID(), ...entry, by: caller.id, at: new Date() };
  }

  function submitExpense({ invoice, ...fields }, caller) {
    if (!invoice) throw createFieldError('invoice', 'required', 'A file is required');
    const { amount, description } = parseInput(expenseSchema, fields);
    const id = randomUUID();
    return {
      id,
      committeeId: caller.committeeId,
      amount,
      description,
      invoicePhotoUrl: `/expenses/${id}/invoice`,
      by: caller.id,
      at: new Date(),
      status: 'submitted',
    };
  }

  /** The token parses, but its signature is all zeros. */
  function issueQrToken(_body, { id: personId, cardNumber }) {
    const expiresAt = new Date(Date.now() + MINUTE_MS);
    const signPayload = () => new Uint8Array(ED25519_SIGNATURE_BYTES);
    return {
      token: encodeQrToken({ personId, seasonId, cardNumber, expiresAt }, signPayload),
      expiresAt,
    };
  }

  return {
    'GET /health': ['anyone', 200, () => ({ status: 'ok' })],
    'GET /season': ['signedIn', 200, () => SAMPLE_SEASON],
    'GET /schedule': ['signedIn', 200, () => buildPage([activity])],
    'GET /posts': ['signedIn', 200, () => buildPage([post])],
    'GET /me/wallet': ['student', 200, readWallet],
    'GET /me/txns': ['student', 200, (_body, caller) => buildPage(listTxns(caller))],
    'GET /qr-token': ['student', 200, issueQrToken],
    'POST /transfers': ['student', 201, transferCoins],
    'POST /orders': ['student', 201, createOrder],
    'POST /attendance': ['takeAttendance', 201, markAttendance],
    'POST /grants': ['grantCoins', 201, grantCoins],
    'POST /team-points': ['addTeamPoints', 201, addTeamPoints],
    'POST /expenses': ['committee', 201, submitExpense],
  };
}
