export function createOverviewRoutes() {
  return [];
}
