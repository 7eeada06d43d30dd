import { defineRefusals } from '../../refusals.js';

export const bankRefusals = defineRefusals({
  RECIPIENT_NOT_FOUND: [404, 'No student in this season has this card'],
  RECIPIENT_REVOKED: [409, "The recipient's card is revoked"],
  TRANSFER_TO_SELF: [422, 'You cannot transfer to yourself'],
  CUSTOMS_CHANGED: [409, 'The customs fee differs from expectedFee'],
  TXN_NOT_UNDOABLE: [409, 'This kind of transaction cannot be undone'],
  TXN_ALREADY_UNDONE: [409, 'Already undone'],
  UNDO_NOT_ALLOWED: [403, 'A supervisor can undo only their own entries of the same day'],
  COINS_ALREADY_SPENT: [409, 'The coins are already spent'],
});
