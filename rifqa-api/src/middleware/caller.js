import DataLoader from 'dataloader';
import { commonRefusals, RefusalError } from 'rifqa-core';

const MAX_BATCH_SIZE = 100;

const MEMBERSHIP_AND_SEASON_COLUMNS = `
  membership.team_id, membership.committee_id, membership.committee_role, membership.balance,
  season.id AS season_id, season.status AS season_status, season.timezone, season.end_date,
  season.salary_coins, season.next_salary_at, season.customs_rate_pct::float8`;

// One row for each key, in order. LIMIT makes the planner look each session up by its index.
const SELECT_SESSIONS = `
  SELECT caller.*
  FROM json_array_elements($1) WITH ORDINALITY AS element
  LEFT JOIN LATERAL (
    SELECT person.id, person.role, person.withdrawn_abilities, person.guest_expires_at,
           session.is_held, ${MEMBERSHIP_AND_SEASON_COLUMNS}
    FROM sessions session
    JOIN people person
      ON (person.association_id, person.id) = (session.association_id, session.person_id)
    JOIN associations association ON association.id = session.association_id
    LEFT JOIN seasons season
      ON (season.association_id, season.id) = (association.id, association.current_season_id)
    LEFT JOIN memberships membership
      ON (membership.association_id, membership.season_id, membership.person_id)
       = (association.id, season.id, person.id)
    WHERE (session.association_id, session.id)
        = ((element.value ->> 0)::uuid, (element.value ->> 1)::uuid)
      AND person.card_status = 'active'
    LIMIT 1
  ) caller ON true
  ORDER BY element.ordinality`;

const SELECT_LAST_MEMBERSHIP = `
  SELECT ${MEMBERSHIP_AND_SEASON_COLUMNS}
  FROM memberships membership
  JOIN seasons season ON (season.association_id, season.id) = ($1, membership.season_id)
  WHERE (membership.association_id, membership.person_id) = ($1, $2) AND season.status = 'closed'
  ORDER BY season.closed_at DESC
  LIMIT 1`;

function selectSessions(database, sessions) {
  const keys = sessions.map(({ associationId, sessionId }) => [associationId, sessionId]);
  return database.queryRows(SELECT_SESSIONS, [JSON.stringify(keys)]);
}

/** A student or supervisor who has not joined the current season stays in their last closed one. */
async function buildCaller(database, { associationId, sessionId, now }, row) {
  if (row.id === null || (row.guestExpiresAt && row.guestExpiresAt <= now)) {
    throw new RefusalError(commonRefusals.NOT_SIGNED_IN);
  }
  const needsMembership = row.role === 'student' || row.role === 'supervisor';
  if (needsMembership && row.balance === null) {
    const membership = await database.queryRow(SELECT_LAST_MEMBERSHIP, [associationId, row.id]);
    Object.assign(row, membership ?? { seasonId: null });
  }
  return {
    caller: {
      associationId,
      sessionId,
      id: row.id,
      role: row.role,
      isHeld: row.isHeld,
      withdrawnAbilities: row.withdrawnAbilities,
      teamId: row.teamId,
      committeeId: row.committeeId,
      committeeRole: row.committeeRole,
      balance: row.balance,
    },
    currentSeason: row.seasonId && {
      id: row.seasonId,
      status: row.seasonStatus,
      timezone: row.timezone,
      endDate: row.endDate,
      salaryCoins: row.salaryCoins,
      nextSalaryAt: row.nextSalaryAt,
      customsRatePct: row.customsRatePct,
    },
  };
}

/** Returns `{ caller, currentSeason }` for a live session, or throws NOT_SIGNED_IN. */
export async function loadCaller(database, session) {
  const [row] = await selectSessions(database, [session]);
  return buildCaller(database, session, row);
}

/**
 * Returns a `loadCaller` under which the requests of one event loop turn share a statement.
 * Nothing is cached, so revocation and permission changes take effect on the next request.
 */
export function createBatchedCallerLoader(database) {
  const loader = new DataLoader((sessions) => selectSessions(database, sessions), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return async (session) => buildCaller(database, session, await loader.load(session));
}
