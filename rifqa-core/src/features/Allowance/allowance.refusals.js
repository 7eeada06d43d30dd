import { defineRefusals } from '../../refusals.js';

export const allowanceRefusals = defineRefusals({
  ALLOWANCE_EXCEEDED: [409, 'Daily allowance exceeded'],
  SALE_CAP_EXCEEDED: [409, 'Sale limit exceeded'],
  FINE_CAP_EXCEEDED: [409, 'Fine limit exceeded'],
});
