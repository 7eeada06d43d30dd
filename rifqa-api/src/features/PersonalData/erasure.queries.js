// Stands in for an erased name or text, in both languages.
const ERASED_TEXT = '—';

// Each takes $1 association id and $2 person id. Amounts and attendance stay, without a name.
const ERASURE_STATEMENTS = [
  'DELETE FROM sessions WHERE (association_id, person_id) = ($1, $2)',
  'DELETE FROM code_deliveries WHERE (association_id, person_id) = ($1, $2)',
  'DELETE FROM follow_ups WHERE (association_id, student_id) = ($1, $2)',
  'DELETE FROM excuses WHERE (association_id, person_id) = ($1, $2)',
  `UPDATE audit_entries SET details = details - 'label'
   WHERE association_id = $1 AND (person_id = $2
     OR target_id IN (SELECT id FROM posts WHERE (association_id, person_id) = ($1, $2)))`,
  `DELETE FROM certificate_batches WHERE association_id = $1 AND id IN (
     SELECT batch_id FROM posts WHERE association_id = $1
     GROUP BY batch_id HAVING every(person_id = $2))`,
  'DELETE FROM posts WHERE (association_id, person_id) = ($1, $2)',
  `DELETE FROM idempotency_keys
   WHERE association_id = $1 AND (person_id = $2 OR strpos(response::text, $2::text) > 0)`,
  `UPDATE coin_txns SET note = '' WHERE association_id = $1 AND $2 IN (from_id, to_id)`,
  `UPDATE violations SET type = '${ERASED_TEXT}' WHERE (association_id, person_id) = ($1, $2)`,
  `UPDATE memberships SET team_id = NULL, committee_id = NULL, committee_role = NULL
   WHERE (association_id, person_id) = ($1, $2)`,
];

const ANONYMIZE_PERSON = `
  UPDATE people
  SET display_name = '${ERASED_TEXT}', search_name = '', email = NULL, phone = NULL, avatar = NULL,
      password_hash = NULL, invited_at = NULL, card_number = NULL, card_code_hash = NULL,
      card_code_encrypted = NULL, card_status = 'revoked', erased_at = $3
  WHERE (association_id, id) = ($1, $2)`;

// Free text that can name a person without being linked to them, as [table, column, type].
const FREE_TEXT_COLUMNS = [
  ['activities', 'title', 'text'],
  ['audit_entries', 'details', 'jsonb'],
  ['certificate_batches', 'signatory', 'text'],
  ['coin_txns', 'note', 'text'],
  ['excuses', 'reason', 'text'],
  ['expenses', 'decision_note', 'text'],
  ['expenses', 'description', 'text'],
  ['follow_ups', 'note', 'text'],
  ['idempotency_keys', 'response', 'json'],
  ['ledger_entries', 'description', 'text'],
  ['posts', 'body_md', 'text'],
  ['posts', 'title', 'text'],
  ['team_point_entries', 'reason', 'text'],
  ['violations', 'type', 'text'],
];

export async function erasePersonalRecords(transaction, { associationId, now }, personId) {
  for (const sql of ERASURE_STATEMENTS) await transaction.execute(sql, [associationId, personId]);
  await transaction.execute(ANONYMIZE_PERSON, [associationId, personId, now]);
}

/** Replaces every match of the PostgreSQL regular expression `pattern` in free text. */
export async function redactFreeText(transaction, { associationId }, pattern) {
  for (const [table, column, type] of FREE_TEXT_COLUMNS) {
    await transaction.execute(
      `UPDATE ${table} SET ${column} = regexp_replace(${column}::text, $2, $3, 'gi')::${type}
       WHERE association_id = $1 AND ${column}::text ~* $2`,
      [associationId, pattern, ERASED_TEXT],
    );
  }
}

/** True when the person's name is all or part of another person's. */
export async function hasNamesake(executor, { associationId }, personId) {
  const namesake = await executor.queryRow(
    `SELECT other.id FROM people person
     JOIN people other ON other.association_id = $1 AND other.id <> $2
     WHERE (person.association_id, person.id) = ($1, $2)
       AND strpos(' ' || other.search_name || ' ', ' ' || person.search_name || ' ') > 0
     LIMIT 1`,
    [associationId, personId],
  );
  return namesake !== null;
}
