import { requireFound } from '../../utils/requireFound.js';

/** Throws NOT_FOUND when a list's optional `personId` filter names nobody in the season. */
export async function assertStudentFilter({ database, associationId, seasonId }, personId) {
  if (!personId) return;
  requireFound(
    await database.queryRow(
      'SELECT FROM memberships WHERE (association_id, season_id, person_id) = ($1, $2, $3)',
      [associationId, seasonId, personId],
    ),
  );
}
