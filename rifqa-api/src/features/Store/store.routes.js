export function createStoreRoutes() {
  return [];
}
