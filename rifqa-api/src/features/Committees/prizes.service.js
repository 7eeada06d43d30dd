import { RefusalError } from 'rifqa-core';
import { committeesRefusals } from 'rifqa-core/Committees';
import { runIdempotentTransaction } from '../../middleware/idempotency.js';
import { requireFound } from '../../utils/requireFound.js';
import { postCoinTxns } from '../Bank/ledger.js';
import { lockCommittee, selectCommittees } from './committees.queries.js';
import { selectActiveStudent } from './prizes.queries.js';

/** Omits the riyal figures, which supervisors may not read. */
export async function listPrizeBudgets(context) {
  const committees = await selectCommittees(context.database, context);
  return committees
    .filter((committee) => committee.budgetCoins > 0)
    .map(({ id, name, budgetCoins, coinsSpent, coinsRemaining }) => ({
      id,
      name,
      budgetCoins,
      coinsSpent,
      coinsRemaining,
    }));
}

/** The coin budget is the limit of a prize, so it does not use the payer's daily allowance. */
export function payPrize(context, { committeeId, personId, amount, note }) {
  return runIdempotentTransaction(context, async (transaction) => {
    requireFound(await selectActiveStudent(transaction, context, personId));
    const committee = requireFound(await lockCommittee(transaction, context, committeeId));
    if (amount > (committee.coinsRemaining ?? 0)) {
      throw new RefusalError(committeesRefusals.COIN_BUDGET_EXCEEDED);
    }
    const [txn] = await postCoinTxns(transaction, context, [
      { kind: 'grant', toId: personId, amount, committeeId, note: note ?? committee.name },
    ]);
    return txn;
  });
}
