export function createReportsRoutes() {
  return [];
}
