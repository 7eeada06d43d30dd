const SELECT_GOVERNANCE_ITEMS = `
  SELECT item.id, item.association_id, item.kind, item.meeting_id, item.date, item.title,
         item.is_published, item.document_file_id,
         file.file_name AS doc_name, file.content_type AS doc_type,
         CASE WHEN file.id IS NOT NULL THEN '/governance-items/' || item.id || '/document' END
           AS doc_url
  FROM governance_items item
  LEFT JOIN files file ON (file.association_id, file.id) = ($1, item.document_file_id)
  WHERE item.association_id = $1`;

export function selectGovernanceItems(executor, { associationId }) {
  return executor.queryRows(`${SELECT_GOVERNANCE_ITEMS} ORDER BY item.date DESC, item.seq`, [
    associationId,
  ]);
}

export function selectGovernanceItem(executor, { associationId }, itemId) {
  return executor.queryRow(`${SELECT_GOVERNANCE_ITEMS} AND item.id = $2`, [associationId, itemId]);
}

export function lockGovernanceItem(transaction, { associationId }, itemId) {
  return transaction.queryRow(
    `SELECT id, kind, meeting_id, date, title, is_published, document_file_id
     FROM governance_items WHERE (association_id, id) = ($1, $2) FOR NO KEY UPDATE`,
    [associationId, itemId],
  );
}

export function insertGovernanceItem(executor, { associationId }, item) {
  const { kind, meetingId, date, title, isPublished = false, documentFileId } = item;
  return executor.queryRow(
    `INSERT INTO governance_items
       (association_id, kind, meeting_id, date, title, is_published, document_file_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [associationId, kind, meetingId, date, title, isPublished, documentFileId],
  );
}

export function updateGovernanceItem(executor, { associationId }, item) {
  const { id, meetingId, date, title, isPublished, documentFileId } = item;
  return executor.execute(
    `UPDATE governance_items
     SET meeting_id = $3, date = $4, title = $5, is_published = $6, document_file_id = $7
     WHERE (association_id, id) = ($1, $2)`,
    [associationId, id, meetingId, date, title, isPublished, documentFileId],
  );
}

/** The decisions of a deleted meeting are kept, without a meeting. */
export async function deleteGovernanceItem(transaction, { associationId }, itemId) {
  const key = [associationId, itemId];
  await transaction.execute(
    'UPDATE governance_items SET meeting_id = NULL WHERE (association_id, meeting_id) = ($1, $2)',
    key,
  );
  await transaction.execute(
    'DELETE FROM governance_items WHERE (association_id, id) = ($1, $2)',
    key,
  );
}
