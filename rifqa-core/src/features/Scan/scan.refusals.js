import { defineRefusals } from '../../refusals.js';

export const scanRefusals = defineRefusals({
  STUDENT_CARD_NOT_FOUND: [404, 'No student of this season has this card'],
  CARD_OF_OTHER_SEASON: [404, 'Card belongs to another season'],
  CARD_VOID: [409, 'Card was revoked or replaced'],
  QR_NOT_RECOGNISED: [422, 'QR code is not a Rifqa card'],
});
