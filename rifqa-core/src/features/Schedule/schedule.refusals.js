import { defineRefusals } from '../../refusals.js';

/** Phones cache the whole schedule, so its size is bounded. */
export const MAX_SEASON_ACTIVITIES = 2000;

export const scheduleRefusals = defineRefusals({
  SCHEDULE_FULL: [409, `A season holds at most ${MAX_SEASON_ACTIVITIES} activities`],
});
