// The limits in force for each supervisor of season ($1, $2).
const LIMITS_IN_FORCE = `
  SELECT person.id AS supervisor_id, person.display_name, person.avatar, person.card_status,
         coalesce(custom.coin_limit, season.default_coin_limit) AS coin_limit,
         coalesce(custom.point_limit, season.default_point_limit) AS point_limit,
         custom.sale_cap, custom.fine_cap, custom.supervisor_id IS NULL AS is_default
  FROM memberships membership
  JOIN seasons season ON (season.association_id, season.id) = ($1, $2)
  JOIN people person ON (person.association_id, person.id) = ($1, membership.person_id)
  LEFT JOIN supervisor_limits custom
    ON (custom.association_id, custom.season_id, custom.supervisor_id) = ($1, $2, person.id)
  WHERE (membership.association_id, membership.season_id) = ($1, $2)
    AND person.role = 'supervisor' AND person.erased_at IS NULL`;

const SELECT_ALLOWANCES = `
  SELECT limits.*, $3::date AS date,
         coalesce(usage.coins_used, 0) AS coins_used, coalesce(usage.points_used, 0) AS points_used
  FROM (${LIMITS_IN_FORCE}) limits
  LEFT JOIN allowance_usage usage
    ON (usage.association_id, usage.season_id, usage.supervisor_id, usage.date)
     = ($1, $2, limits.supervisor_id, $3)`;

export function selectAllowances(executor, { associationId, seasonId }, date) {
  return executor.queryRows(`${SELECT_ALLOWANCES} ORDER BY card_status, display_name`, [
    associationId,
    seasonId,
    date,
  ]);
}

export function selectAllowance(executor, { associationId, seasonId }, supervisorId, date) {
  return executor.queryRow(`${SELECT_ALLOWANCES} WHERE limits.supervisor_id = $4`, [
    associationId,
    seasonId,
    date,
    supervisorId,
  ]);
}

/**
 * Returns 0 and changes nothing when a limit would be exceeded. The upsert locks the day's row and
 * tests its latest version, so parallel requests cannot pass the limit together.
 */
export function increaseUsage(executor, { associationId, seasonId }, usage) {
  return executor.execute(
    `WITH limits AS (${LIMITS_IN_FORCE} AND person.id = $3)
     INSERT INTO allowance_usage AS usage
       (association_id, season_id, supervisor_id, date, coins_used, points_used)
     SELECT $1, $2, $3, $4, $5::integer, $6::integer
     FROM limits WHERE $5 <= coin_limit AND $6 <= point_limit
     ON CONFLICT (association_id, season_id, supervisor_id, date) DO UPDATE
     SET coins_used = usage.coins_used + $5, points_used = usage.points_used + $6
     WHERE ($5 = 0 OR usage.coins_used + $5 <= (SELECT coin_limit FROM limits))
       AND ($6 = 0 OR usage.points_used + $6 <= (SELECT point_limit FROM limits))`,
    [associationId, seasonId, usage.supervisorId, usage.date, usage.coins, usage.points],
  );
}

export function decreaseUsage(executor, { associationId, seasonId }, usage) {
  return executor.execute(
    `UPDATE allowance_usage
     SET coins_used = greatest(coins_used - $5, 0), points_used = greatest(points_used - $6, 0)
     WHERE (association_id, season_id, supervisor_id, date) = ($1, $2, $3, $4)`,
    [associationId, seasonId, usage.supervisorId, usage.date, usage.coins, usage.points],
  );
}

export function upsertLimits(executor, { associationId, seasonId }, supervisorId, limits) {
  const { coinLimit, pointLimit, saleCap, fineCap } = limits;
  return executor.execute(
    `INSERT INTO supervisor_limits
       (association_id, season_id, supervisor_id, coin_limit, point_limit, sale_cap, fine_cap)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (association_id, season_id, supervisor_id) DO UPDATE
     SET coin_limit = $4, point_limit = $5, sale_cap = $6, fine_cap = $7`,
    [associationId, seasonId, supervisorId, coinLimit, pointLimit, saleCap, fineCap],
  );
}

export function deleteLimits(executor, { associationId, seasonId }, supervisorId) {
  return executor.execute(
    'DELETE FROM supervisor_limits WHERE (association_id, season_id, supervisor_id) = ($1, $2, $3)',
    [associationId, seasonId, supervisorId],
  );
}

export function updateDefaultLimits(executor, { associationId, seasonId }, limits) {
  return executor.execute(
    `UPDATE seasons SET default_coin_limit = $3, default_point_limit = $4
     WHERE (association_id, id) = ($1, $2)`,
    [associationId, seasonId, limits.coinLimit, limits.pointLimit],
  );
}

/** Copies the custom limits of `sourceSeasonId` for the supervisors who are in `seasonId`. */
export function copyLimits(executor, { associationId, seasonId }, sourceSeasonId) {
  return executor.execute(
    `INSERT INTO supervisor_limits
       (association_id, season_id, supervisor_id, coin_limit, point_limit, sale_cap, fine_cap)
     SELECT $1, $2, supervisor_id, coin_limit, point_limit, sale_cap, fine_cap
     FROM supervisor_limits source
     JOIN memberships membership
       ON (membership.association_id, membership.season_id, membership.person_id)
        = ($1, $2, source.supervisor_id)
     WHERE (source.association_id, source.season_id) = ($1, $3)
     ON CONFLICT DO NOTHING`,
    [associationId, seasonId, sourceSeasonId],
  );
}
