export function createCardDistributionRoutes() {
  return [];
}
