export function createComplianceRoutes() {
  return [];
}
