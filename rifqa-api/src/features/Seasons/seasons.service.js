import {
  addCalendarDays,
  createFieldError,
  getDayInZone,
  getInstantInZone,
  parseInput,
  RefusalError,
} from 'rifqa-core';
import { seasonSchema, seasonsRefusals } from 'rifqa-core/Seasons';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { lockWallets } from '../Bank/ledger.js';
import { cancelPendingOrders } from '../Store/orders.service.js';
import * as queries from './seasons.queries.js';

/** Returns midnight one salary period after the season's start or today, whichever is later. */
function computeFirstSalaryAt({ startDate, salaryEveryDays, timezone }, now) {
  const today = getDayInZone(now, timezone);
  const firstDay = startDate > today ? startDate : today;
  return getInstantInZone(addCalendarDays(firstDay, salaryEveryDays), '00:00', timezone);
}

/** A date before the start would pay a salary for every period since that date. */
function assertSalaryInSeason({ nextSalaryAt, startDate, timezone }) {
  if (nextSalaryAt && getDayInZone(nextSalaryAt, timezone) < startDate) {
    throw createFieldError('nextSalaryAt', 'invalid', 'nextSalaryAt must not be before startDate');
  }
}

function assertNotClosed(season) {
  if (season.status === 'closed') throw new RefusalError(seasonsRefusals.SEASON_CLOSED);
}

/** Runs `writeSeason(transaction)`, which returns the season, and audits it as `action`. */
function runSeasonChange(context, action, writeSeason) {
  return context.database.runTransaction(async (transaction) => {
    await queries.lockAssociation(transaction, context);
    const season = await writeSeason(transaction);
    await recordAudit(transaction, context, {
      action,
      targetId: season.id,
      details: { label: season.name },
    });
    return season;
  });
}

export function createSeason(context, fields) {
  assertSalaryInSeason(fields);
  const nextSalaryAt = fields.nextSalaryAt ?? computeFirstSalaryAt(fields, context.now);
  return runSeasonChange(context, 'season.created', async (transaction) => {
    const draft = await queries.insertDraftSeason(transaction, context, {
      ...fields,
      nextSalaryAt,
    });
    if (await queries.hasActiveSeason(transaction, context)) return draft;
    return queries.markSeasonActive(transaction, { ...context, seasonId: draft.id });
  });
}

/** Keeps the next salary unless the new start date or period no longer fits it. */
function rescheduleSalary(current, updated, now) {
  if (
    current.startDate === updated.startDate &&
    current.salaryEveryDays === updated.salaryEveryDays
  ) {
    return current.nextSalaryAt;
  }
  const firstSalaryAt = computeFirstSalaryAt(updated, now);
  const hasStarted = updated.startDate <= getDayInZone(now, updated.timezone);
  return hasStarted && current.nextSalaryAt < firstSalaryAt ? current.nextSalaryAt : firstSalaryAt;
}

export function updateSeason(context, changes) {
  return runSeasonChange(context, 'season.updated', async (transaction) => {
    const current = requireFound(await queries.lockSeason(transaction, context));
    assertNotClosed(current);
    const updated = parseInput(seasonSchema, { ...current, nextSalaryAt: null, ...changes });
    assertSalaryInSeason(updated);
    // A past date names a period that may have been paid already.
    if (updated.nextSalaryAt && new Date(updated.nextSalaryAt) <= context.now) {
      throw createFieldError('nextSalaryAt', 'invalid', 'nextSalaryAt must be in the future');
    }
    updated.nextSalaryAt ??= rescheduleSalary(current, updated, context.now);
    return queries.updateSeason(transaction, context, updated);
  });
}

export function activateSeason(context) {
  return runSeasonChange(context, 'season.activated', async (transaction) => {
    const season = requireFound(await queries.lockSeason(transaction, context));
    assertNotClosed(season);
    if (season.status === 'active') return season;
    if (await queries.hasActiveSeason(transaction, context)) {
      throw new RefusalError(seasonsRefusals.ANOTHER_SEASON_ACTIVE);
    }
    // The time that a season spent as a draft earns no salary.
    if (season.nextSalaryAt <= context.now) {
      const nextSalaryAt = computeFirstSalaryAt(season, context.now);
      await queries.updateSeason(transaction, context, { ...season, nextSalaryAt });
    }
    return queries.markSeasonActive(transaction, context);
  });
}

export function closeSeason(context) {
  return runSeasonChange(context, 'season.closed', async (transaction) => {
    const season = requireFound(await queries.lockSeason(transaction, context));
    if (season.status !== 'active') throw new RefusalError(seasonsRefusals.SEASON_NOT_ACTIVE);
    await queries.lockOrdersAndItems(transaction, context);
    // With every wallet locked, no order can commit between the refunds and the status change.
    await lockWallets(transaction, context, await queries.selectMemberIds(transaction, context));
    await cancelPendingOrders(transaction, context, {});
    return queries.markSeasonClosed(transaction, context);
  });
}

export async function deleteSeason(context) {
  await runSeasonChange(context, 'season.deleted', async (transaction) => {
    const season = requireFound(await queries.lockSeason(transaction, context));
    if (season.status !== 'draft') throw new RefusalError(seasonsRefusals.SEASON_NOT_DRAFT);
    return queries.deleteSeason(transaction, context);
  });
}
