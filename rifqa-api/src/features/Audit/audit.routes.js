export function createAuditRoutes() {
  return [];
}
