export function createCounterRoutes() {
  return [];
}
