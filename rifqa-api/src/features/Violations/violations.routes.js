export function createViolationsRoutes() {
  return [];
}
