export function createCardRoutes() {
  return [];
}
