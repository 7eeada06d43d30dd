import { addCalendarDays, DEFAULT_TIMEZONE, getDayInZone, hasPermission } from 'rifqa-core';
import * as queries from './overview.queries.js';

const TREND_DAY_COUNT = 14;

export async function getOverview(context) {
  const { database, caller, season, now } = context;
  const today = getDayInZone(now, season?.timezone ?? DEFAULT_TIMEZONE);
  const { expenseCount, overdueCount } = await queries.selectWaitingCounts(
    database,
    context,
    today,
  );
  const canDecideExpenses = season?.status === 'active' && hasPermission(caller, 'manageFinance');
  return {
    ...(await queries.selectSeasonCounts(database, context)),
    today,
    todayActivities: await queries.selectDayActivities(database, context, today),
    attendanceDays: await queries.selectAttendanceDays(
      database,
      context,
      addCalendarDays(today, 1 - TREND_DAY_COUNT),
    ),
    submittedExpenseCount: canDecideExpenses ? expenseCount : null,
    overdueComplianceCount: hasPermission(caller, 'manageCompliance') ? overdueCount : null,
  };
}
