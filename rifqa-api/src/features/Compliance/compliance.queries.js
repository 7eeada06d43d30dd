import { DEFAULT_TIMEZONE, getDayInZone } from 'rifqa-core';

/** Every statement passes the association as $1 and today as $2. */
const ITEM_COLUMNS = `
  id, association_id, title, due_date, done,
  due_date - $2::date AS days_left, NOT done AND due_date < $2::date AS is_overdue`;

function getScopeValues({ associationId, season, now }) {
  return [associationId, getDayInZone(now, season?.timezone ?? DEFAULT_TIMEZONE)];
}

/** Open items come first, soonest due first, which puts the overdue ones at the top. */
export function selectComplianceItems(executor, context) {
  return executor.queryRows(
    `SELECT ${ITEM_COLUMNS} FROM compliance_items WHERE association_id = $1
     ORDER BY done, CASE WHEN NOT done THEN due_date END, due_date DESC, title`,
    getScopeValues(context),
  );
}

export function insertComplianceItem(executor, context, { title, dueDate, done = false }) {
  return executor.queryRow(
    `INSERT INTO compliance_items (association_id, title, due_date, done) VALUES ($1, $3, $4, $5)
     RETURNING ${ITEM_COLUMNS}`,
    [...getScopeValues(context), title, dueDate, done],
  );
}

export function updateComplianceItem(executor, context, itemId, { title, dueDate, done }) {
  return executor.queryRow(
    `UPDATE compliance_items
     SET title = coalesce($4, title), due_date = coalesce($5, due_date), done = coalesce($6, done)
     WHERE (association_id, id) = ($1, $3)
     RETURNING ${ITEM_COLUMNS}`,
    [...getScopeValues(context), itemId, title, dueDate, done],
  );
}

export function deleteComplianceItem(executor, context, itemId) {
  return executor.queryRow(
    `DELETE FROM compliance_items WHERE (association_id, id) = ($1, $3) RETURNING ${ITEM_COLUMNS}`,
    [...getScopeValues(context), itemId],
  );
}
