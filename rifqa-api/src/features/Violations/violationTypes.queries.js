const TYPE_COLUMNS = 'id, name, fine_coins';

export function selectViolationTypes(executor, { associationId }) {
  return executor.queryRows(
    `SELECT ${TYPE_COLUMNS} FROM violation_types WHERE association_id = $1
     ORDER BY fine_coins, name`,
    [associationId],
  );
}

export function insertViolationType(executor, { associationId }, { name, fineCoins }) {
  return executor.queryRow(
    `INSERT INTO violation_types (association_id, name, fine_coins) VALUES ($1, $2, $3)
     RETURNING ${TYPE_COLUMNS}`,
    [associationId, name, fineCoins],
  );
}

export function updateViolationType(executor, { associationId }, typeId, { name, fineCoins }) {
  return executor.queryRow(
    `UPDATE violation_types SET name = coalesce($3, name), fine_coins = coalesce($4, fine_coins)
     WHERE (association_id, id) = ($1, $2)
     RETURNING ${TYPE_COLUMNS}`,
    [associationId, typeId, name, fineCoins],
  );
}

export function deleteViolationType(executor, { associationId }, typeId) {
  return executor.queryRow(
    `DELETE FROM violation_types WHERE (association_id, id) = ($1, $2) RETURNING ${TYPE_COLUMNS}`,
    [associationId, typeId],
  );
}
