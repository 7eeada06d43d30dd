import { defineRefusals } from '../../refusals.js';

export const participantsRefusals = defineRefusals({
  PERSON_NOT_MANAGEABLE: [
    403,
    "Needs all of the person's abilities, and for an admin managePermissions",
  ],
  ADMIN_HAS_NO_CARD: [409, 'An admin has no card'],
  CARD_NOT_ACTIVE: [409, 'The card is revoked'],
  HAS_SEASON_RECORDS: [409, 'The person already has records in this season'],
});
