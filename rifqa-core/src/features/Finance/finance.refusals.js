import { defineRefusals } from '../../refusals.js';

export const financeRefusals = defineRefusals({
  ENTRY_ALREADY_REVERSED: [409, 'Entry is a reversal or is already reversed'],
  ENTRY_HAS_DOCUMENT: [409, 'Entry already has a document'],
  ENTRY_SEASON_CLOSED: [409, 'Entry belongs to a closed season'],
});
