export function createLeagueRoutes() {
  return [];
}
