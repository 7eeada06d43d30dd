export function createNewsRoutes() {
  return [];
}
