import { defineRefusals } from '../../refusals.js';

export const teamsRefusals = defineRefusals({
  POINTS_ALREADY_UNDONE: [409, 'These points were already undone'],
});
