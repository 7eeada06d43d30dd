import { defineRefusals } from '../../refusals.js';

export const seasonsRefusals = defineRefusals({
  ANOTHER_SEASON_ACTIVE: [409, 'Another season is active'],
  SEASON_CLOSED: [409, 'Season is closed'],
  SEASON_NOT_ACTIVE: [409, 'Season is not active'],
  SEASON_NOT_DRAFT: [409, 'Only a draft season can be deleted'],
});
