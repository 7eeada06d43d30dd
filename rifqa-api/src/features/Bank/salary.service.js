import { getDayInZone } from 'rifqa-core';
import { getFollowingSalaryTime, hasUpcomingSalary } from 'rifqa-core/Bank';
import { postCoinTxns } from './ledger.js';
import { selectActiveStudentIds } from './recipients.queries.js';
import { lockDueSeason, selectDueSeasons, updateNextSalaryTime } from './salary.queries.js';

/**
 * Pays the oldest due period, and returns false when none is due. The payment and the new
 * next_salary_at commit together under the season's row lock, so a period is paid exactly once.
 */
async function payOldestDuePeriod(transaction, context) {
  const season = await lockDueSeason(transaction, context);
  if (!season || !hasUpcomingSalary(season)) return false;

  if (season.salaryCoins > 0) {
    const studentIds = await selectActiveStudentIds(transaction, context);
    const dueDay = getDayInZone(season.nextSalaryAt, season.timezone);
    const salary = { kind: 'salary', amount: season.salaryCoins, note: dueDay };
    const entries = studentIds.map((toId) => ({ ...salary, toId }));
    await postCoinTxns(transaction, context, entries);
  }
  await updateNextSalaryTime(transaction, context, getFollowingSalaryTime(season));
  return true;
}

async function paySeasonSalaries(database, context) {
  let hasPaid = true;
  while (hasPaid) {
    hasPaid = await database.runTransaction((transaction) =>
      payOldestDuePeriod(transaction, context),
    );
  }
}

/** Pays every period that is due at `now`. A failure in one season does not stop the others. */
export async function payDueSalaries(database, now) {
  const seasons = await selectDueSeasons(database, now);
  const errors = [];
  for (const { associationId, seasonId } of seasons.filter(hasUpcomingSalary)) {
    try {
      await paySeasonSalaries(database, { associationId, seasonId, now });
    } catch (cause) {
      errors.push(new Error(`Salary failed for season ${seasonId}: ${cause.message}`, { cause }));
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, errors.map((error) => error.message).join('\n'));
  }
}
