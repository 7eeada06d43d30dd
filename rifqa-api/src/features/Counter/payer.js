import { RefusalError } from 'rifqa-core';
import { counterRefusals } from 'rifqa-core/Counter';
import { requireFound } from '../../utils/requireFound.js';
import { selectStudentById } from '../Bank/recipients.queries.js';

/** Staff can charge only a student of the season whose card is active. */
export async function assertChargeableStudent(executor, context, personId) {
  const { cardStatus } = requireFound(await selectStudentById(executor, context, personId));
  if (cardStatus !== 'active') throw new RefusalError(counterRefusals.PAYER_REVOKED);
}
