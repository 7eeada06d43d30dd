import assert from 'node:assert/strict';
import { addCalendarDays, DEFAULT_TIMEZONE, getDayInZone, getInstantInZone } from 'rifqa-core';
import { createAssociation } from '../../../dev/fixtures.js';
import { reconcileWallets } from '../../src/features/Bank/reconciliation.js';

/** Creates an association with an admin, a supervisor, a student with 100 coins and a classmate. */
export async function createCoinSeason(server, season) {
  const association = await createAssociation(server, { season });
  return {
    association,
    admin: await association.addPerson('admin'),
    supervisor: await association.addPerson('supervisor'),
    student: await association.addPerson('student', { balance: 100 }),
    classmate: await association.addPerson('student'),
  };
}

export function postGrant(staffMember, student, amount, headers) {
  return staffMember.api.post('/grants', { personId: student.id, amount }, headers);
}

export function postTransfer(sender, recipient, amount, headers) {
  return sender.api.post('/transfers', { toCardCode: recipient.cardCode, amount }, headers);
}

/** Returns the instant of `time` (HH:mm) in Riyadh, `dayOffset` days from the system's today. */
export function getRiyadhInstant(dayOffset, time) {
  const day = addCalendarDays(getDayInZone(new Date(), DEFAULT_TIMEZONE), dayOffset);
  return getInstantInZone(day, time, DEFAULT_TIMEZONE);
}

export async function assertLedgerReconciles(database) {
  assert.deepEqual((await reconcileWallets(database)).mismatches, []);
}
