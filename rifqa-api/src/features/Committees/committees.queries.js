/** `spent` counts submitted and approved expenses, and `coinsSpent` prizes net of refunds. */
const SELECT_COMMITTEES = `
  SELECT committee.id, committee.season_id, committee.name, committee.budget_money,
         money.approved, money.pending, money.pending_count,
         money.approved + money.pending AS spent,
         committee.budget_money - money.approved - money.pending AS remaining,
         money.approved + money.pending > committee.budget_money AS is_over_budget,
         committee.budget_coins, coins.spent AS coins_spent,
         committee.budget_coins - coins.spent AS coins_remaining,
         (SELECT count(*) FROM memberships
          WHERE (association_id, season_id, committee_id) = ($1, $2, committee.id)) AS member_count
  FROM committees committee
  CROSS JOIN LATERAL (
    SELECT coalesce(sum(amount) FILTER (WHERE status = 'approved'), 0.00) AS approved,
           coalesce(sum(amount) FILTER (WHERE status = 'submitted'), 0.00) AS pending,
           count(*) FILTER (WHERE status = 'submitted') AS pending_count
    FROM expenses WHERE (association_id, committee_id) = ($1, committee.id)
  ) money
  CROSS JOIN LATERAL (
    SELECT coalesce(sum(prize.amount - coalesce(refund.amount, 0)), 0) AS spent
    FROM coin_txns prize
    LEFT JOIN coin_txns refund ON (refund.association_id, refund.refund_of_id) = ($1, prize.id)
    WHERE (prize.association_id, prize.season_id, prize.committee_id, prize.kind)
        = ($1, $2, committee.id, 'grant')
  ) coins
  WHERE (committee.association_id, committee.season_id) = ($1, $2)`;

export function selectCommittees(executor, { associationId, seasonId }) {
  return executor.queryRows(`${SELECT_COMMITTEES} ORDER BY committee.name`, [
    associationId,
    seasonId,
  ]);
}

export function selectCommittee(executor, { associationId, seasonId }, committeeId) {
  return executor.queryRow(`${SELECT_COMMITTEES} AND committee.id = $3`, [
    associationId,
    seasonId,
    committeeId,
  ]);
}

/** Locks first and reads second, so that the totals include what the previous lock holder wrote. */
export async function lockCommittee(transaction, context, committeeId) {
  await transaction.execute(
    'SELECT FROM committees WHERE (association_id, id) = ($1, $2) FOR NO KEY UPDATE',
    [context.associationId, committeeId],
  );
  return selectCommittee(transaction, context, committeeId);
}

export function insertCommittee(executor, { associationId, seasonId }, committee) {
  return executor.queryRow(
    `INSERT INTO committees (association_id, season_id, name, budget_money, budget_coins)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [associationId, seasonId, committee.name, committee.budgetMoney, committee.budgetCoins],
  );
}

export function updateCommittee(executor, { associationId }, committee) {
  return executor.execute(
    `UPDATE committees SET name = $3, budget_money = $4, budget_coins = $5
     WHERE (association_id, id) = ($1, $2)`,
    [associationId, committee.id, committee.name, committee.budgetMoney, committee.budgetCoins],
  );
}

export async function deleteCommittee(transaction, { associationId, seasonId }, committeeId) {
  const key = [associationId, seasonId, committeeId];
  await transaction.execute(
    `UPDATE memberships SET committee_id = NULL, committee_role = NULL
     WHERE (association_id, season_id, committee_id) = ($1, $2, $3)`,
    key,
  );
  await transaction.execute(
    'DELETE FROM committees WHERE (association_id, season_id, id) = ($1, $2, $3)',
    key,
  );
}

export function selectMembers(executor, { associationId, seasonId }, committeeId) {
  return executor.queryRows(
    `SELECT person.id, person.display_name, person.avatar, person.role, membership.committee_role
     FROM memberships membership
     JOIN people person ON (person.association_id, person.id) = ($1, membership.person_id)
     WHERE (membership.association_id, membership.season_id, membership.committee_id) = ($1, $2, $3)
       AND person.erased_at IS NULL
     ORDER BY membership.committee_role = 'treasurer' DESC, person.search_name`,
    [associationId, seasonId, committeeId],
  );
}

/** Returns the number of `personIds` that are in the season. Existing members keep their role. */
export function addMembers(executor, { associationId, seasonId }, committeeId, personIds) {
  return executor.execute(
    `UPDATE memberships
     SET committee_id = $3,
         committee_role = CASE WHEN committee_id = $3 THEN committee_role ELSE 'member' END
     WHERE (association_id, season_id) = ($1, $2) AND person_id = ANY ($4)`,
    [associationId, seasonId, committeeId, personIds],
  );
}

export function demoteTreasurers(executor, { associationId, seasonId }, committeeId) {
  return executor.execute(
    `UPDATE memberships SET committee_role = 'member'
     WHERE (association_id, season_id, committee_id, committee_role) = ($1, $2, $3, 'treasurer')`,
    [associationId, seasonId, committeeId],
  );
}

export function updateMemberRole(executor, { associationId, seasonId }, member) {
  return executor.execute(
    `UPDATE memberships SET committee_role = $5
     WHERE (association_id, season_id, committee_id, person_id) = ($1, $2, $3, $4)`,
    [associationId, seasonId, member.committeeId, member.personId, member.committeeRole],
  );
}

export function removeMember(executor, { associationId, seasonId }, { committeeId, personId }) {
  return executor.execute(
    `UPDATE memberships SET committee_id = NULL, committee_role = NULL
     WHERE (association_id, season_id, committee_id, person_id) = ($1, $2, $3, $4)`,
    [associationId, seasonId, committeeId, personId],
  );
}
