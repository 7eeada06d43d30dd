import { getSeqBound, ROWS_PER_PAGE } from '../../utils/pagination.js';

export function selectPrizes(executor, { associationId, seasonId }, { cursor }) {
  return executor.queryRows(
    `SELECT prize.id, prize.seq, prize.amount, prize.note, prize.by_id AS by, prize.created_at,
            prize.to_id, winner.display_name AS to_name, winner.avatar AS to_avatar,
            committee.name AS committee_name, refund.id IS NOT NULL AS is_undone
     FROM coin_txns prize
     JOIN committees committee ON (committee.association_id, committee.id) = ($1, prize.committee_id)
     JOIN people winner ON (winner.association_id, winner.id) = ($1, prize.to_id)
     LEFT JOIN coin_txns refund ON (refund.association_id, refund.refund_of_id) = ($1, prize.id)
     WHERE (prize.association_id, prize.season_id, prize.kind) = ($1, $2, 'grant')
       AND prize.committee_id IS NOT NULL AND prize.seq < $3
     ORDER BY prize.seq DESC
     LIMIT ${ROWS_PER_PAGE + 1}`,
    [associationId, seasonId, getSeqBound(cursor)],
  );
}

export function selectActiveStudent(executor, { associationId }, personId) {
  return executor.queryRow(
    `SELECT id FROM people
     WHERE (association_id, id, role, card_status) = ($1, $2, 'student', 'active')`,
    [associationId, personId],
  );
}
