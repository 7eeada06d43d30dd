import jwt from 'jsonwebtoken';
import { commonRefusals, RefusalError } from 'rifqa-core';

const ACCESS_TOKEN_TTL_SECONDS = 15 * 60;

const toEpochSeconds = (date) => Math.floor(date.getTime() / 1000);

const MEMBERSHIP_AND_SEASON_COLUMNS = `
  membership.team_id, membership.committee_id, membership.committee_role, membership.balance,
  season.id AS season_id, season.status AS season_status, season.timezone, season.end_date,
  season.salary_coins, season.next_salary_at, season.customs_rate_pct::float8`;

// Runs on every request, so that revocation and permission changes take effect immediately.
const SELECT_CALLER = `
  SELECT person.id, person.role, person.withdrawn_abilities, session.is_held,
         ${MEMBERSHIP_AND_SEASON_COLUMNS}
  FROM sessions session
  JOIN people person ON (person.association_id, person.id) = ($1, session.person_id)
  JOIN associations association ON association.id = $1
  LEFT JOIN seasons season
    ON (season.association_id, season.id) = ($1, association.current_season_id)
  LEFT JOIN memberships membership
    ON (membership.association_id, membership.season_id, membership.person_id)
     = ($1, season.id, person.id)
  WHERE (session.association_id, session.id) = ($1, $2)
    AND person.card_status = 'active'
    AND (person.guest_expires_at IS NULL OR person.guest_expires_at > $3)`;

const SELECT_LAST_MEMBERSHIP = `
  SELECT ${MEMBERSHIP_AND_SEASON_COLUMNS}
  FROM memberships membership
  JOIN seasons season ON (season.association_id, season.id) = ($1, membership.season_id)
  WHERE (membership.association_id, membership.person_id) = ($1, $2) AND season.status = 'closed'
  ORDER BY season.closed_at DESC
  LIMIT 1`;

export function signAccessToken(keys, { associationId, sessionId, now }) {
  const claims = { aid: associationId, sid: sessionId, iat: toEpochSeconds(now) };
  return jwt.sign(claims, keys.accessToken, { expiresIn: ACCESS_TOKEN_TTL_SECONDS });
}

/**
 * Returns `{ caller, currentSeason }` for a live session, or throws NOT_SIGNED_IN. A student or
 * supervisor who has not joined the association's current season stays in their last closed one.
 */
export async function loadCaller(database, { associationId, sessionId, now }) {
  const row = await database.queryRow(SELECT_CALLER, [associationId, sessionId, now]);
  if (!row) throw new RefusalError(commonRefusals.NOT_SIGNED_IN);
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

export function createAuthenticator({ database, keys }) {
  function verifyAccessToken(token, now) {
    try {
      return jwt.verify(token, keys.accessToken, {
        algorithms: ['HS256'],
        clockTimestamp: toEpochSeconds(now),
      });
    } catch {
      throw new RefusalError(commonRefusals.NOT_SIGNED_IN);
    }
  }

  return function authenticate(request, now) {
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    const claims = verifyAccessToken(token, now);
    return loadCaller(database, { associationId: claims.aid, sessionId: claims.sid, now });
  };
}
