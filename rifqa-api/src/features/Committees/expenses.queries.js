import { getSeqBound, ROWS_PER_PAGE } from '../../utils/pagination.js';

/** An expense is over budget when it and the unrejected expenses before it exceed the budget. */
const SELECT_EXPENSES = `
  SELECT expense.id, expense.seq, expense.committee_id, committee.name AS committee_name,
         expense.amount, expense.description, expense.scanned_invoice, expense.invoice_file_id,
         '/expenses/' || expense.id || '/invoice' AS invoice_photo_url,
         expense.by_id AS by, submitter.display_name AS by_name, expense.at, expense.status,
         expense.decided_by_id AS decided_by, reviewer.display_name AS decided_by_name,
         expense.decided_at, expense.decision_note,
         expense.status <> 'rejected' AND committee.budget_money < (
           SELECT sum(amount) FROM expenses earlier
           WHERE (earlier.association_id, earlier.committee_id) = ($1, committee.id)
             AND earlier.seq <= expense.seq AND earlier.status <> 'rejected'
         ) AS is_over_budget
  FROM expenses expense
  JOIN committees committee ON (committee.association_id, committee.id) = ($1, expense.committee_id)
  JOIN people submitter ON (submitter.association_id, submitter.id) = ($1, expense.by_id)
  LEFT JOIN people reviewer ON (reviewer.association_id, reviewer.id) = ($1, expense.decided_by_id)
  WHERE (expense.association_id, committee.season_id) = ($1, $2)`;

export function selectExpenses(executor, { associationId, seasonId }, filter) {
  return executor.queryRows(
    `${SELECT_EXPENSES}
       AND ($3::uuid IS NULL OR committee.id = $3)
       AND ($4::text IS NULL OR expense.status = $4)
       AND expense.seq < $5
     ORDER BY expense.seq DESC
     LIMIT ${ROWS_PER_PAGE + 1}`,
    [associationId, seasonId, filter.committeeId, filter.status, getSeqBound(filter.cursor)],
  );
}

export function selectExpense(executor, { associationId, seasonId }, expenseId) {
  return executor.queryRow(`${SELECT_EXPENSES} AND expense.id = $3`, [
    associationId,
    seasonId,
    expenseId,
  ]);
}

export function lockExpense(transaction, { associationId }, expenseId) {
  return transaction.execute(
    'SELECT FROM expenses WHERE (association_id, id) = ($1, $2) FOR UPDATE',
    [associationId, expenseId],
  );
}

/** Returns `{ isClaimed }`. It covers every committee and season of the association. */
export function selectInvoiceClaim(executor, { associationId }, scannedInvoice) {
  return executor.queryRow(
    `SELECT EXISTS (
       SELECT FROM expenses
       WHERE association_id = $1 AND status <> 'rejected'
         AND get_invoice_key(scanned_invoice) = get_invoice_key($2)
     ) AS is_claimed`,
    [associationId, scannedInvoice],
  );
}

/** Returns `{ id }`, or null when the scanned invoice is already claimed. */
export function insertExpense(executor, { associationId, caller, now }, expense) {
  const { amount, description, invoiceFileId, scannedInvoice } = expense;
  return executor.queryRow(
    `INSERT INTO expenses (association_id, committee_id, by_id, at, amount, description,
                           invoice_file_id, scanned_invoice)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [
      associationId,
      caller.committeeId,
      caller.id,
      now,
      amount,
      description,
      invoiceFileId,
      scannedInvoice,
    ],
  );
}

export function updateExpenseStatus(executor, { associationId, caller, now }, expenseId, decision) {
  return executor.execute(
    `UPDATE expenses SET status = $3, decision_note = $4, decided_by_id = $5, decided_at = $6
     WHERE (association_id, id) = ($1, $2)`,
    [associationId, expenseId, decision.status, decision.note, caller.id, now],
  );
}

export function deleteExpense(executor, { associationId }, expenseId) {
  return executor.execute('DELETE FROM expenses WHERE (association_id, id) = ($1, $2)', [
    associationId,
    expenseId,
  ]);
}
