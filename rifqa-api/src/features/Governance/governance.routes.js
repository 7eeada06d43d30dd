export function createGovernanceRoutes() {
  return [];
}
