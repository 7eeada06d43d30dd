// A refunded CoinTxn and its refund cancel out, so neither counts. Customs is never refunded.
const NET_TXNS = `
  SELECT txn.kind, txn.by_id, txn.fee, txn.created_at,
         txn.amount - coalesce(refund.amount, 0) AS amount
  FROM coin_txns txn
  LEFT JOIN coin_txns refund ON (refund.association_id, refund.refund_of_id) = ($1, txn.id)
  WHERE (txn.association_id, txn.season_id) = ($1, $2) AND txn.kind <> 'refund'`;

const SELECT_DAYS = `
  SELECT *, sum(issued - spent - fined - customs) OVER (ORDER BY date)::bigint AS in_circulation
  FROM (
    SELECT (created_at AT TIME ZONE $3)::date AS date,
           coalesce(sum(amount) FILTER (WHERE kind IN ('salary', 'grant')), 0) AS issued,
           coalesce(sum(amount) FILTER (WHERE kind = 'salary'), 0) AS salaries,
           coalesce(sum(amount) FILTER (WHERE kind = 'grant'), 0) AS granted,
           coalesce(sum(amount) FILTER (WHERE kind IN ('purchase', 'counter')), 0) AS spent,
           coalesce(sum(amount) FILTER (WHERE kind = 'fine'), 0) AS fined,
           sum(fee) AS customs
    FROM (${NET_TXNS}) txn
    GROUP BY date
  ) day
  ORDER BY date`;

const SELECT_GRANTS_BY_SUPERVISOR = `
  SELECT person.id AS person_id, person.display_name, person.avatar, person.role,
         total.amount, total.grant_count
  FROM (
    SELECT by_id, sum(amount) AS amount, count(*) AS grant_count
    FROM (${NET_TXNS}) txn WHERE kind = 'grant' AND amount > 0
    GROUP BY by_id
  ) total
  JOIN people person ON (person.association_id, person.id) = ($1, total.by_id)
  ORDER BY total.amount DESC, person.display_name`;

/**
 * Returns the season's totals, the same figures for each day with a CoinTxn in `days`, and
 * `grantsBySupervisor`. issued = salaries + granted = spent + fined + customs + inCirculation.
 */
export async function selectCoinSupply(executor, { associationId, seasonId, season }) {
  const seasonKey = [associationId, seasonId];
  const days = await executor.queryRows(SELECT_DAYS, [...seasonKey, season?.timezone]);
  const sumDays = (fieldName) => days.reduce((total, day) => total + day[fieldName], 0);
  return {
    issued: sumDays('issued'),
    salaries: sumDays('salaries'),
    granted: sumDays('granted'),
    spent: sumDays('spent'),
    fined: sumDays('fined'),
    customs: sumDays('customs'),
    inCirculation: days.at(-1)?.inCirculation ?? 0,
    days,
    grantsBySupervisor: await executor.queryRows(SELECT_GRANTS_BY_SUPERVISOR, seasonKey),
  };
}
