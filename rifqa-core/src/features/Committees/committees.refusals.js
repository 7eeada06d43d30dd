import { defineRefusals } from '../../refusals.js';

export const committeesRefusals = defineRefusals({
  OWN_EXPENSE: [403, 'An expense cannot be decided by its submitter'],
  EXPENSE_ALREADY_DECIDED: [409, 'Expense is already decided'],
  INVOICE_ALREADY_CLAIMED: [409, 'Invoice is already claimed'],
  COIN_BUDGET_EXCEEDED: [409, "Committee's coin budget exceeded"],
});
