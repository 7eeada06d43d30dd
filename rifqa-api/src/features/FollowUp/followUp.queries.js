import {
  CONSECUTIVE_ABSENCE_THRESHOLD,
  STUDENT_FLAGS,
  UNREWARDED_DAY_THRESHOLD,
} from 'rifqa-core/FollowUp';
import { buildOptionalCondition } from '../../utils/optionalCondition.js';

// One boolean column for each of STUDENT_FLAGS.
// - An activity counts once it has ended with somebody present. An approved excuse is no absence.
// - A reward is a grant that was not undone, an honour or a certificate.
function buildFlagsStatement(personIds) {
  const filterPeople = (column) => buildOptionalCondition(`${column} = ANY ($3)`, personIds);
  return `
  WITH recent_activity AS MATERIALIZED (
    SELECT id, starts_at FROM activities activity
    WHERE (association_id, season_id, status) = ($1, $2, 'scheduled') AND ends_at <= $4
      AND EXISTS (SELECT FROM attendance
                  WHERE (association_id, activity_id, status) = ($1, activity.id, 'present'))
    ORDER BY starts_at DESC
    LIMIT $5
  ), recent_attendee AS (
    SELECT person_id AS id FROM attendance
    WHERE association_id = $1 AND activity_id IN (SELECT id FROM recent_activity)
      AND ${filterPeople('person_id')}
  ), reward_period AS MATERIALIZED (
    SELECT least($4, closed_at) - make_interval(hours => 24 * $6) AS starts_at,
           start_date::timestamp AT TIME ZONE timezone AS season_starts_at
    FROM seasons WHERE (association_id, id) = ($1, $2)
  ), rewarded_person AS (
    SELECT DISTINCT txn.to_id AS id FROM coin_txns txn
    WHERE (txn.association_id, txn.season_id, txn.kind) = ($1, $2, 'grant')
      AND txn.to_id IS NOT NULL AND ${filterPeople('txn.to_id')}
      AND txn.created_at > (SELECT starts_at FROM reward_period)
      AND NOT EXISTS (SELECT FROM coin_txns WHERE (association_id, refund_of_id) = ($1, txn.id))
    UNION
    SELECT person_id FROM posts
    WHERE (association_id, season_id) = ($1, $2) AND type IN ('honour', 'certificate')
      AND person_id IS NOT NULL AND published_at > (SELECT starts_at FROM reward_period)
  )
  SELECT membership.person_id,
    (SELECT count(*) = $5 FROM recent_activity)
      AND membership.joined_at <= (SELECT min(starts_at) FROM recent_activity)
      AND membership.person_id NOT IN (SELECT id FROM recent_attendee) AS repeated_absence,
    greatest(membership.joined_at, reward_period.season_starts_at) <= reward_period.starts_at
      AND membership.person_id NOT IN (SELECT id FROM rewarded_person) AS unrewarded,
    membership.person_id IN (
      SELECT student_id FROM follow_ups WHERE (association_id, season_id, status) = ($1, $2, 'open')
        AND ${filterPeople('student_id')}
    ) AS open_note,
    membership.person_id IN (
      SELECT buyer_id FROM orders WHERE (association_id, season_id, status) = ($1, $2, 'pending')
        AND ${filterPeople('buyer_id')}
    ) AS pending_order
  FROM memberships membership
  JOIN people person ON (person.association_id, person.id) = ($1, membership.person_id)
  CROSS JOIN reward_period
  WHERE (membership.association_id, membership.season_id) = ($1, $2) AND person.role = 'student'
    AND ${filterPeople('membership.person_id')}`;
}

/**
 * Returns `{ personId, flags }` for each student among `personIds`, or for every student of the
 * season when `personIds` is null. `flags` is a subset of STUDENT_FLAGS.
 */
export async function selectStudentFlags(executor, { associationId, seasonId, now }, personIds) {
  const rows = await executor.queryRows(buildFlagsStatement(personIds), [
    associationId,
    seasonId,
    personIds,
    now,
    CONSECUTIVE_ABSENCE_THRESHOLD,
    UNREWARDED_DAY_THRESHOLD,
  ]);
  return rows.map((row) => ({
    personId: row.personId,
    flags: STUDENT_FLAGS.filter((flag) => row[flag]),
  }));
}
