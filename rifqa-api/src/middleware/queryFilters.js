import { requireFound } from '../utils/requireFound.js';

const FILTER_TABLES = {
  actorId: 'people',
  buyerId: 'people',
  personId: 'people',
  studentId: 'people',
  teamId: 'teams',
  committeeId: 'committees',
};

/** A list filtered by an unknown or another association's id answers 404, not an empty page. */
export async function assertFiltersExist({ database, associationId }, query) {
  for (const [name, table] of Object.entries(FILTER_TABLES)) {
    if (!query[name]) continue;
    const sql = `SELECT FROM ${table} WHERE (association_id, id) = ($1, $2)`;
    requireFound(await database.execute(sql, [associationId, query[name]]));
  }
}
