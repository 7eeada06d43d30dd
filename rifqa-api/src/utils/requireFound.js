import { commonRefusals, RefusalError } from 'rifqa-core';

/** Returns `result`, or throws NOT_FOUND when it is a null row or a row count of 0. */
export function requireFound(result) {
  if (!result) throw new RefusalError(commonRefusals.NOT_FOUND);
  return result;
}
