const SEASON_COLUMNS = `
  id, association_id, name, city, lat, lng, timezone, start_date, end_date, salary_coins,
  salary_every_days, next_salary_at, customs_rate_pct::float8, default_coin_limit,
  default_point_limit, status, closed_at`;

const EDITABLE_COLUMNS = `
  name, city, lat, lng, timezone, start_date, end_date, salary_coins, salary_every_days,
  next_salary_at, customs_rate_pct`;

function listEditableValues(season) {
  return [
    season.name,
    season.city,
    season.lat,
    season.lng,
    season.timezone,
    season.startDate,
    season.endDate,
    season.salaryCoins,
    season.salaryEveryDays,
    new Date(season.nextSalaryAt),
    season.customsRatePct,
  ];
}

export function selectSeason(executor, { associationId, seasonId }) {
  return executor.queryRow(
    `SELECT ${SEASON_COLUMNS} FROM seasons WHERE (association_id, id) = ($1, $2)`,
    [associationId, seasonId],
  );
}

export function selectSeasons(executor, { associationId }) {
  return executor.queryRows(
    `SELECT ${SEASON_COLUMNS} FROM seasons WHERE association_id = $1 ORDER BY seq DESC`,
    [associationId],
  );
}

/** Serialises changes to which season is active. */
export async function lockAssociation(transaction, { associationId }) {
  await transaction.execute('SELECT FROM associations WHERE id = $1 FOR NO KEY UPDATE', [
    associationId,
  ]);
}

export function lockSeason(transaction, { associationId, seasonId }) {
  return transaction.queryRow(
    `SELECT ${SEASON_COLUMNS} FROM seasons WHERE (association_id, id) = ($1, $2) FOR NO KEY UPDATE`,
    [associationId, seasonId],
  );
}

export async function hasActiveSeason(executor, { associationId }) {
  const rowCount = await executor.execute(
    "SELECT FROM seasons WHERE association_id = $1 AND status = 'active'",
    [associationId],
  );
  return rowCount > 0;
}

export function insertDraftSeason(executor, { associationId }, season) {
  return executor.queryRow(
    `INSERT INTO seasons (association_id, status, ${EDITABLE_COLUMNS})
     VALUES ($1, 'draft', $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     RETURNING ${SEASON_COLUMNS}`,
    [associationId, ...listEditableValues(season)],
  );
}

export function updateSeason(executor, { associationId, seasonId }, season) {
  return executor.queryRow(
    `UPDATE seasons SET (${EDITABLE_COLUMNS}) = ($3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     WHERE (association_id, id) = ($1, $2)
     RETURNING ${SEASON_COLUMNS}`,
    [associationId, seasonId, ...listEditableValues(season)],
  );
}

export function markSeasonActive(executor, { associationId, seasonId }) {
  return executor.queryRow(
    `WITH association AS (UPDATE associations SET current_season_id = $2 WHERE id = $1)
     UPDATE seasons SET status = 'active' WHERE (association_id, id) = ($1, $2)
     RETURNING ${SEASON_COLUMNS}`,
    [associationId, seasonId],
  );
}

export function markSeasonClosed(executor, { associationId, seasonId, now }) {
  return executor.queryRow(
    `UPDATE seasons SET status = 'closed', closed_at = $3 WHERE (association_id, id) = ($1, $2)
     RETURNING ${SEASON_COLUMNS}`,
    [associationId, seasonId, now],
  );
}

export function deleteSeason(executor, { associationId, seasonId }) {
  return executor.queryRow(
    'DELETE FROM seasons WHERE (association_id, id) = ($1, $2) RETURNING id, name',
    [associationId, seasonId],
  );
}

export async function selectMemberIds(executor, { associationId, seasonId }) {
  const rows = await executor.queryRows(
    'SELECT person_id FROM memberships WHERE (association_id, season_id) = ($1, $2)',
    [associationId, seasonId],
  );
  return rows.map((row) => row.personId);
}

/** Purchases and cancellations lock these rows before wallets, so closing must do the same. */
export async function lockOrdersAndItems(transaction, { associationId, seasonId }) {
  await transaction.execute(
    `SELECT FROM orders WHERE (association_id, season_id, status) = ($1, $2, 'pending')
     ORDER BY id FOR NO KEY UPDATE`,
    [associationId, seasonId],
  );
  await transaction.execute(
    `SELECT FROM store_items WHERE (association_id, season_id) = ($1, $2)
     ORDER BY id FOR NO KEY UPDATE`,
    [associationId, seasonId],
  );
}
