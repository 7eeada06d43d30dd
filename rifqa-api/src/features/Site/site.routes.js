export function createSiteRoutes() {
  return [];
}
