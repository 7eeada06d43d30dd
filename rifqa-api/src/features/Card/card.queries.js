export function selectCard(executor, { associationId }, personId) {
  return executor.queryRow(
    'SELECT id AS person_id, card_number FROM people WHERE (association_id, id) = ($1, $2)',
    [associationId, personId],
  );
}
