import { defineRefusals } from '../../refusals.js';

export const counterRefusals = defineRefusals({
  PAYER_REVOKED: [409, "The student's card is revoked"],
});
