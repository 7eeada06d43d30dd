import { defineRefusals } from '../../refusals.js';

export const excusesRefusals = defineRefusals({
  EXCUSE_TOO_LATE: [409, 'An excuse must be sent before the activity starts'],
  EXCUSE_NOT_NEEDED: [409, 'The activity is cancelled'],
  EXCUSE_ALREADY_SENT: [409, 'An excuse for this activity was already sent'],
  EXCUSE_ALREADY_DECIDED: [409, 'The excuse was already decided'],
});
