import { randomUUID } from 'node:crypto';
import { normalizeSearchText } from 'rifqa-core';
import { listInheritedWithdrawals } from '../Permissions/permissions.service.js';
import { generateCard } from './cardCodes.js';

// There are 9 million card numbers, so 10,000 new cards collide about five times.
const MAX_CARD_ATTEMPTS = 10;

const INSERT_CARD_HOLDERS = `
  INSERT INTO people (association_id, created_at, id, role, display_name, search_name, email, phone,
                      card_number, card_code_hash, card_code_encrypted, withdrawn_abilities)
  SELECT $1, $2, holder.*, CASE role WHEN 'supervisor' THEN $12::text[] ELSE '{}' END
  FROM unnest($3::uuid[], $4::text[], $5::text[], $6::text[], $7::text[], $8::text[], $9::text[],
              $10::bytea[], $11::bytea[]) AS holder (id, role)
  ON CONFLICT DO NOTHING
  RETURNING id`;

const REPLACE_CARD = `
  UPDATE people
  SET card_number = $3, card_code_hash = $4, card_code_encrypted = $5, card_status = 'active'
  WHERE (association_id, id) = ($1, $2)
    AND NOT EXISTS (SELECT FROM people WHERE (association_id, card_number) = ($1, $3))
    AND NOT EXISTS (SELECT FROM people WHERE card_code_hash = $4)`;

/**
 * Inserts `people` (`{ role, displayName, email, phone }`), each with a new card, and returns them
 * with their `id`. A person whose card number or code is taken gets another card.
 */
export async function insertCardHolders(transaction, context, people, createCard = generateCard) {
  const holders = people.map((person) => ({ ...person, id: randomUUID() }));
  let pending = holders;
  for (let attempt = 1; pending.length > 0; attempt += 1) {
    if (attempt > MAX_CARD_ATTEMPTS) throw new Error(`No free card for ${pending.length} people`);
    const cards = pending.map(() => createCard(context.keys));
    const insertedRows = await transaction.queryRows(INSERT_CARD_HOLDERS, [
      context.associationId,
      context.now,
      pending.map((person) => person.id),
      pending.map((person) => person.role),
      pending.map((person) => person.displayName),
      pending.map((person) => normalizeSearchText(person.displayName)),
      pending.map((person) => person.email),
      pending.map((person) => person.phone),
      cards.map((card) => card.cardNumber),
      cards.map((card) => card.cardCodeHash),
      cards.map((card) => card.cardCodeEncrypted),
      listInheritedWithdrawals(context.caller, 'supervisor'),
    ]);
    const insertedIds = new Set(insertedRows.map((row) => row.id));
    pending = pending.filter((person) => !insertedIds.has(person.id));
  }
  return holders;
}

/** Gives the person a new, active card. */
export async function replaceCard(transaction, context, personId, createCard = generateCard) {
  for (let attempt = 1; attempt <= MAX_CARD_ATTEMPTS; attempt += 1) {
    const { cardNumber, cardCodeHash, cardCodeEncrypted } = createCard(context.keys);
    const values = [context.associationId, personId, cardNumber, cardCodeHash, cardCodeEncrypted];
    if (await transaction.execute(REPLACE_CARD, values)) return;
  }
  throw new Error(`No free card for person ${personId}`);
}
