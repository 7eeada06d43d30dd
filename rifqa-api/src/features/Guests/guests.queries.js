import { normalizeSearchText } from 'rifqa-core';
import { ROWS_PER_PAGE } from '../../utils/pagination.js';

const GUEST_COLUMNS = `
  id, display_name, created_at, guest_expires_at AS expires_at, card_status = 'revoked' AS is_revoked`;
const IS_GUEST = `role = 'guest' AND erased_at IS NULL`;

/** Orders by expiry, latest first, so that codes in use lead. `cursor` is the last row's id. */
export function selectGuests(executor, { associationId }, cursor) {
  return executor.queryRows(
    `SELECT ${GUEST_COLUMNS} FROM people
     WHERE association_id = $1 AND ${IS_GUEST}
       AND ($2::uuid IS NULL OR (guest_expires_at, id) <
         (SELECT guest_expires_at, id FROM people WHERE (association_id, id) = ($1, $2)))
     ORDER BY guest_expires_at DESC, id DESC
     LIMIT ${ROWS_PER_PAGE + 1}`,
    [associationId, cursor],
  );
}

export function selectGuest(executor, { associationId }, guestId) {
  return executor.queryRow(
    `SELECT ${GUEST_COLUMNS}, email, phone, card_code_encrypted,
            (SELECT coalesce(json_object_agg(channel, status), '{}') FROM code_deliveries
             WHERE (association_id, person_id) = ($1, $2)) AS delivery_statuses
     FROM people WHERE (association_id, id) = ($1, $2) AND ${IS_GUEST}`,
    [associationId, guestId],
  );
}

export function insertGuest(executor, { associationId, now }, { displayName, card, expiresAt }) {
  return executor.queryRow(
    `INSERT INTO people (association_id, role, display_name, search_name, card_code_hash,
                         card_code_encrypted, guest_expires_at, created_at)
     VALUES ($1, 'guest', $2, $3, $4, $5, $6, $7)
     RETURNING ${GUEST_COLUMNS}`,
    [
      associationId,
      displayName,
      normalizeSearchText(displayName),
      card.cardCodeHash,
      card.cardCodeEncrypted,
      expiresAt,
      now,
    ],
  );
}

export async function updateGuestContact(executor, { associationId }, guestId, { email, phone }) {
  await executor.execute(
    `UPDATE people SET email = coalesce($3, email), phone = coalesce($4, phone)
     WHERE (association_id, id) = ($1, $2)`,
    [associationId, guestId, email, phone],
  );
}

export function revokeGuest(executor, { associationId, now }, guestId) {
  return executor.execute(
    `UPDATE people SET card_status = 'revoked', guest_expires_at = least(guest_expires_at, $3)
     WHERE (association_id, id) = ($1, $2) AND ${IS_GUEST}`,
    [associationId, guestId, now],
  );
}

/** Clears, in every association, the addresses that ended guest codes were sent to. */
export async function clearExpiredGuestContacts(executor, now) {
  await executor.execute(
    `UPDATE people SET email = NULL, phone = NULL
     WHERE role = 'guest' AND guest_expires_at <= $1 AND (email IS NOT NULL OR phone IS NOT NULL)`,
    [now],
  );
}
