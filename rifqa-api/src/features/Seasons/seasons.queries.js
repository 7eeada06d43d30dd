const SEASON_COLUMNS = `
  id, association_id, name, city, lat, lng, timezone, start_date, end_date, salary_coins,
  salary_every_days, next_salary_at, customs_rate_pct::float8, default_coin_limit,
  default_point_limit, status, closed_at`;

export function selectSeason(executor, { associationId, seasonId }) {
  return executor.queryRow(
    `SELECT ${SEASON_COLUMNS} FROM seasons WHERE (association_id, id) = ($1, $2)`,
    [associationId, seasonId],
  );
}
