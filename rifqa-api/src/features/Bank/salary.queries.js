const DUE_SEASONS = `
  SELECT association_id, id AS season_id, status, timezone, end_date, salary_coins,
         salary_every_days, next_salary_at
  FROM seasons WHERE status = 'active' AND next_salary_at <= $1`;

/** Reads across all associations. */
export function selectDueSeasons(executor, now) {
  return executor.queryRows(`${DUE_SEASONS} ORDER BY next_salary_at`, [now]);
}

/** Returns null when another transaction paid the last due period while this one waited. */
export function lockDueSeason(transaction, { associationId, seasonId, now }) {
  return transaction.queryRow(
    `${DUE_SEASONS} AND (association_id, id) = ($2, $3) FOR NO KEY UPDATE`,
    [now, associationId, seasonId],
  );
}

export function updateNextSalaryTime(transaction, { associationId, seasonId }, nextSalaryAt) {
  return transaction.execute(
    'UPDATE seasons SET next_salary_at = $3 WHERE (association_id, id) = ($1, $2)',
    [associationId, seasonId, nextSalaryAt],
  );
}
