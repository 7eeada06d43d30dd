import { seedAdministration } from './administration.js';
import { seedAttendance } from './attendance.js';
import { seedAvatars } from './avatars.js';
import { seedBank } from './bank.js';
import { seedFollowUp } from './followUp.js';
import { seedNews } from './news.js';
import { seedRoster } from './roster.js';
import { seedSchedule } from './schedule.js';
import { seedStore } from './store.js';
import { seedTeams } from './teams.js';

// In dependency order. A seed may set the clock to date its records in the past.
const FEATURE_SEEDS = [
  seedAvatars,
  seedSchedule,
  seedAttendance,
  seedBank,
  seedStore,
  seedTeams,
  seedNews,
  seedFollowUp,
  seedAdministration,
];

export async function seedDemo(server) {
  const demo = await seedRoster(server);
  for (const seedFeature of FEATURE_SEEDS) {
    server.clock.reset();
    await seedFeature(demo);
  }
  server.clock.reset();
  return demo;
}
