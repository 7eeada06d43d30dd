import { commonRefusals, parseInput, RefusalError } from 'rifqa-core';
import { idField } from 'rifqa-core/fields';
import { z } from 'zod';
import { requireFound } from '../utils/requireFound.js';

const seasonQuerySchema = z.object({ seasonId: idField() });

/** Returns the season that the request acts on; null before the first season. */
export async function resolveSeason({ database, request, caller }, route, currentSeason) {
  const isRead = route.method === 'GET';
  if ((route.requiresActiveSeason ?? !isRead) && currentSeason?.status !== 'active') {
    throw new RefusalError(commonRefusals.NO_ACTIVE_SEASON);
  }
  if (!isRead || caller.role !== 'admin' || !request.query.seasonId) return currentSeason;

  const { seasonId } = parseInput(seasonQuerySchema, request.query);
  return requireFound(
    await database.queryRow(
      `SELECT id, status, timezone, end_date, salary_coins, next_salary_at, customs_rate_pct::float8
       FROM seasons WHERE (association_id, id) = ($1, $2)`,
      [caller.associationId, seasonId],
    ),
  );
}
