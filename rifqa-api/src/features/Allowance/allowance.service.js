import { getDayInZone, RefusalError } from 'rifqa-core';
import { allowanceRefusals } from 'rifqa-core/Allowance';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import * as queries from './allowance.queries.js';

const CAPS = {
  sale: { fieldName: 'saleCap', refusal: allowanceRefusals.SALE_CAP_EXCEEDED },
  fine: { fieldName: 'fineCap', refusal: allowanceRefusals.FINE_CAP_EXCEEDED },
};

const UNLIMITED_ALLOWANCE = {
  coinLimit: null,
  pointLimit: null,
  coinsUsed: 0,
  pointsUsed: 0,
  saleCap: null,
  fineCap: null,
};

const isAdmin = ({ caller }) => caller.role === 'admin';
const getSeasonDay = ({ now, season }) => season && getDayInZone(now, season.timezone);

async function requireAllowance(executor, context, supervisorId) {
  return requireFound(
    await queries.selectAllowance(executor, context, supervisorId, getSeasonDay(context)),
  );
}

export function getOwnAllowance(context) {
  const supervisorId = context.caller.id;
  if (isAdmin(context)) {
    return { supervisorId, date: getSeasonDay(context), ...UNLIMITED_ALLOWANCE };
  }
  return requireAllowance(context.database, context, supervisorId);
}

export function listAllowances(context) {
  return queries.selectAllowances(context.database, context, getSeasonDay(context));
}

/** Counts `coins` and `points` against the caller's allowance, or throws ALLOWANCE_EXCEEDED. */
export async function spendAllowance(transaction, context, { coins = 0, points = 0 }) {
  if (isAdmin(context)) return;
  const usage = { supervisorId: context.caller.id, date: getSeasonDay(context), coins, points };
  const rowCount = await queries.increaseUsage(transaction, context, usage);
  if (rowCount === 0) throw new RefusalError(allowanceRefusals.ALLOWANCE_EXCEEDED);
}

/** Returns `coins` and `points` to the allowance of the day of `spentAt`, whoever the caller is. */
export async function restoreAllowance(transaction, context, spending) {
  const { supervisorId, spentAt, coins = 0, points = 0 } = spending;
  const date = getDayInZone(spentAt, context.season.timezone);
  await queries.decreaseUsage(transaction, context, { supervisorId, date, coins, points });
}

/** Throws when `amount` exceeds the caller's cap for one 'sale' or one 'fine'. */
export async function assertWithinCap(transaction, context, capType, amount) {
  if (isAdmin(context)) return;
  const { fieldName, refusal } = CAPS[capType];
  const allowance = await requireAllowance(transaction, context, context.caller.id);
  const cap = allowance[fieldName];
  if (cap !== null && amount > cap) throw new RefusalError(refusal, { cap });
}

export function setSupervisorLimits(context, supervisorId, changes) {
  return context.database.runTransaction(async (transaction) => {
    const allowance = await requireAllowance(transaction, context, supervisorId);
    const limits = { saleCap: allowance.saleCap, fineCap: allowance.fineCap, ...changes };
    await queries.upsertLimits(transaction, context, supervisorId, limits);
    await recordAudit(transaction, context, {
      action: 'limits.updated',
      personId: supervisorId,
      details: limits,
    });
    return { ...allowance, ...limits, isDefault: false };
  });
}

export function resetSupervisorLimits(context, supervisorId) {
  return context.database.runTransaction(async (transaction) => {
    await requireAllowance(transaction, context, supervisorId);
    await queries.deleteLimits(transaction, context, supervisorId);
    await recordAudit(transaction, context, { action: 'limits.reset', personId: supervisorId });
  });
}

export function setDefaultLimits(context, limits) {
  return context.database.runTransaction(async (transaction) => {
    await queries.updateDefaultLimits(transaction, context, limits);
    await recordAudit(transaction, context, {
      action: 'defaultLimits.updated',
      targetId: context.seasonId,
      details: limits,
    });
    return limits;
  });
}
