import { LEDGER_FUNDS } from 'rifqa-core/Finance';
import { selectCommittees } from '../Committees/committees.queries.js';

// Sums are cast to text, because a JSON number would be parsed as a float.
const TOTAL_COLUMNS = `
  coalesce(sum(amount) FILTER (WHERE direction = 'income'), 0.00)::text AS income,
  coalesce(sum(amount) FILTER (WHERE direction = 'outgoing'), 0.00)::text AS outgoing,
  coalesce(sum(CASE direction WHEN 'income' THEN amount ELSE -amount END), 0.00)::text AS balance`;

const SELECT_LEDGER_TOTALS = `
  WITH entry AS (
    SELECT direction, amount, category, fund, to_char(date, 'YYYY-MM') AS month
    FROM ledger_entries
    WHERE association_id = $1 AND ($3 = 'all' OR season_id IS NOT DISTINCT FROM $2)
  ), fund_total AS (
    SELECT fund, ${TOTAL_COLUMNS}
    FROM unnest($4::text[]) AS funds (fund) LEFT JOIN entry USING (fund) GROUP BY fund
  ), month_total AS (
    SELECT month, ${TOTAL_COLUMNS} FROM entry GROUP BY month HAVING sum(amount) > 0
  ), category_total AS (
    SELECT direction, category, sum(amount)::text AS amount
    FROM entry GROUP BY direction, category HAVING sum(amount) > 0
  )
  SELECT ${TOTAL_COLUMNS},
         (SELECT json_agg(fund_total ORDER BY array_position($4, fund)) FROM fund_total) AS funds,
         (SELECT coalesce(json_agg(month_total ORDER BY month), '[]') FROM month_total) AS months,
         (SELECT coalesce(json_agg(category_total ORDER BY amount::numeric DESC, category), '[]')
          FROM category_total) AS categories
  FROM entry`;

/**
 * Returns `{ income, outgoing, balance, funds, months, categories, committees }` for the context's
 * season, or for every entry when `period` is 'all'. Amounts are decimal strings, net of reversals.
 */
export async function selectFinanceSummary(executor, context, period = 'season') {
  const totals = await executor.queryRow(SELECT_LEDGER_TOTALS, [
    context.associationId,
    context.seasonId,
    period,
    LEDGER_FUNDS,
  ]);
  return { ...totals, committees: await selectCommittees(executor, context) };
}
