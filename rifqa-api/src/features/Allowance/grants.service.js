import { RefusalError } from 'rifqa-core';
import { bankRefusals } from 'rifqa-core/Bank';
import { awaitPipeline } from '../../config/pipeline.js';
import { runIdempotentTransaction } from '../../middleware/idempotency.js';
import { requireFound } from '../../utils/requireFound.js';
import { postCoinTxns } from '../Bank/ledger.js';
import { selectStudentById } from '../Bank/recipients.queries.js';
import { spendAllowance } from './allowance.service.js';

async function assertActiveStudent(transaction, context, personId) {
  const student = requireFound(await selectStudentById(transaction, context, personId));
  if (student.cardStatus !== 'active') throw new RefusalError(bankRefusals.RECIPIENT_REVOKED);
}

export function grantCoins(context, { personId, amount, note }) {
  return runIdempotentTransaction(context, async (transaction) => {
    const [, , txns] = await awaitPipeline([
      assertActiveStudent(transaction, context, personId),
      spendAllowance(transaction, context, { coins: amount }),
      postCoinTxns(transaction, context, [{ kind: 'grant', toId: personId, amount, note }]),
    ]);
    return txns[0];
  });
}
