export function createExcusesRoutes() {
  return [];
}
