export function insertTeams(executor, { associationId, seasonId }, names, colors) {
  return executor.queryRows(
    `INSERT INTO teams (association_id, season_id, name, color)
     SELECT $1, $2, * FROM unnest($3::text[], $4::text[])
     RETURNING id, name`,
    [associationId, seasonId, names, colors],
  );
}

/** Refreshes the planner's statistics, which a bulk insert leaves far off until autovacuum runs. */
export async function analyzeRosterTables(executor) {
  await executor.execute('ANALYZE (SKIP_LOCKED) people, memberships');
}
