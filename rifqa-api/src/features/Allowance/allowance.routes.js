export function createAllowanceRoutes() {
  return [];
}
