import { addCalendarDays, DAY_MS } from '../../calendar.js';

/**
 * Groups the coin supply's `days` into at most `maxPeriodCount` equal periods that cover
 * `firstDay` to `lastDay`. Returns `{ periodDays, periods }`, oldest first; a period is
 * `{ endDay, issued, removed, inCirculation }`.
 */
export function groupSupplyPeriods(days, { firstDay, lastDay, maxPeriodCount }) {
  const dayCount = (new Date(lastDay) - new Date(firstDay)) / DAY_MS + 1;
  const periodDays = Math.ceil(dayCount / maxPeriodCount);
  const periods = [];
  for (let endDay = lastDay; endDay >= firstDay; endDay = addCalendarDays(endDay, -periodDays)) {
    const startDay = addCalendarDays(endDay, 1 - periodDays);
    const daysUntilEnd = days.filter((day) => day.date <= endDay);
    const daysInPeriod = daysUntilEnd.filter((day) => day.date >= startDay);
    periods.unshift({
      endDay,
      issued: daysInPeriod.reduce((total, day) => total + day.issued, 0),
      removed: daysInPeriod.reduce((total, day) => total + day.spent + day.fined + day.customs, 0),
      inCirculation: daysUntilEnd.at(-1)?.inCirculation ?? 0,
    });
  }
  return { periodDays, periods };
}
