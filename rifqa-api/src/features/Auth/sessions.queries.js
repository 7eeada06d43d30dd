import { DAY_MS, MINUTE_MS } from 'rifqa-core';
import { CODE_EXPIRY_SQL } from './auth.queries.js';

const SESSION_IDLE_TIMEOUT_MS = 60 * DAY_MS;
const PARALLEL_REFRESH_WINDOW_MS = MINUTE_MS;

const getIdleCutoff = (now) => new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);

/** Returns the ids of the installations on which `person` is signed in and not held. */
export async function selectTrustedInstallIds(executor, person, now) {
  const rows = await executor.queryRows(
    `SELECT install_id FROM sessions
     WHERE (association_id, person_id) = ($1, $2)
       AND NOT is_held AND NOT is_superseded AND last_active_at > $3`,
    [person.associationId, person.id, getIdleCutoff(now)],
  );
  return rows.map((row) => row.installId);
}

/** Inserts a session, which supersedes the person's earlier ones on that installation. */
export function insertSession(executor, person, { installId, isHeld, now }) {
  return executor.queryRow(
    `WITH superseded AS (
       UPDATE sessions SET is_superseded = true
       WHERE (association_id, person_id, install_id) = ($1, $2, $3) AND NOT is_superseded
     )
     INSERT INTO sessions (association_id, person_id, install_id, is_held, created_at)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING association_id, id AS session_id, refresh_generation`,
    [person.associationId, person.id, installId, isHeld, now],
  );
}

/**
 * Exchanges the refresh token of `generation` and returns the session, or null if either is dead.
 * A token stays valid until its successor is used, because the reply may have been lost. A repeat
 * within PARALLEL_REFRESH_WINDOW_MS gets the same successor; a later one replaces that successor.
 */
export function rotateRefreshGeneration(executor, { associationId, sessionId, generation }, now) {
  return executor.queryRow(
    `UPDATE sessions session SET
       refresh_generation = CASE WHEN previous_generation = $3 AND refreshed_at > $5
                                 THEN refresh_generation ELSE refresh_generation + 1 END,
       previous_generation = $3,
       refreshed_at = $4
     FROM people person
     WHERE (session.association_id, session.id) = ($1, $2)
       AND (person.association_id, person.id) = ($1, session.person_id)
       AND $3 IN (refresh_generation, previous_generation) AND last_active_at > $6
       AND person.card_status = 'active' AND ${CODE_EXPIRY_SQL} > $4
     RETURNING session.association_id, session.id AS session_id, refresh_generation`,
    [
      associationId,
      sessionId,
      generation,
      now,
      new Date(now.getTime() - PARALLEL_REFRESH_WINDOW_MS),
      getIdleCutoff(now),
    ],
  );
}

export async function deleteSession(executor, { associationId, sessionId }) {
  await executor.execute('DELETE FROM sessions WHERE (association_id, id) = ($1, $2)', [
    associationId,
    sessionId,
  ]);
}

export async function deleteInstallationSession(executor, { associationId, sessionId }, installId) {
  await executor.execute(
    'DELETE FROM sessions WHERE (association_id, id, install_id) = ($1, $2, $3)',
    [associationId, sessionId, installId],
  );
}

/** Deletes the sessions of every association that can no longer be refreshed. */
export async function deleteExpiredSessions(executor, now) {
  await executor.execute(
    `DELETE FROM sessions session USING people person
     WHERE (person.association_id, person.id) = (session.association_id, session.person_id)
       AND (last_active_at <= $2 OR person.card_status <> 'active' OR ${CODE_EXPIRY_SQL} <= $1)`,
    [now, getIdleCutoff(now)],
  );
}
