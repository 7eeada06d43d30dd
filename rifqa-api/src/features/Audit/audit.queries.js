import { DEFAULT_TIMEZONE, normalizeSearchText } from 'rifqa-core';
import { getSeqBound, ROWS_PER_PAGE } from '../../utils/pagination.js';

const SELECT_AUDIT_ENTRIES = `
  SELECT entry.seq, entry.action, entry.target_id, entry.details, entry.created_at,
         entry.actor_id, actor.display_name AS actor_name, actor.avatar AS actor_avatar,
         entry.person_id, person.display_name AS person_name
  FROM audit_entries entry
  LEFT JOIN people actor ON (actor.association_id, actor.id) = ($1, entry.actor_id)
  LEFT JOIN people person ON (person.association_id, person.id) = ($1, entry.person_id)
  WHERE entry.association_id = $1
    AND entry.seq < $2
    AND ($3::text IS NULL OR entry.action = $3)
    AND ($4::uuid IS NULL OR entry.actor_id = $4)
    AND ($5::date IS NULL OR (entry.created_at AT TIME ZONE $7)::date >= $5)
    AND ($6::date IS NULL OR (entry.created_at AT TIME ZONE $7)::date <= $6)
    AND ($8::text IS NULL
      OR strpos(lower(entry.details ->> 'label'), lower($8)) > 0
      OR (SELECT bool_and(strpos(concat_ws(' ', actor.search_name, person.search_name), word) > 0)
          FROM unnest($9::text[]) word))
  ORDER BY entry.seq DESC
  LIMIT ${ROWS_PER_PAGE + 1}`;

export function selectAuditEntries(executor, { associationId, season }, filters) {
  const { cursor, action, actorId, fromDay, toDay, search } = filters;
  return executor.queryRows(SELECT_AUDIT_ENTRIES, [
    associationId,
    getSeqBound(cursor),
    action,
    actorId,
    fromDay,
    toDay,
    season?.timezone ?? DEFAULT_TIMEZONE,
    search,
    normalizeSearchText(search ?? '').split(' '),
  ]);
}

/** Returns the `actions` and the staff `actors` that occur in the association's log. */
export async function selectAuditFilters(executor, { associationId }) {
  const actionRows = await executor.queryRows(
    'SELECT DISTINCT action FROM audit_entries WHERE association_id = $1 ORDER BY action',
    [associationId],
  );
  const actors = await executor.queryRows(
    `SELECT id, display_name FROM people
     WHERE association_id = $1 AND role IN ('admin', 'supervisor')
       AND id IN (SELECT actor_id FROM audit_entries WHERE association_id = $1)
     ORDER BY role, search_name`,
    [associationId],
  );
  return { actions: actionRows.map((row) => row.action), actors };
}
