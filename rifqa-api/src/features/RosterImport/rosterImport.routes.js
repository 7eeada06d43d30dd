export function createRosterImportRoutes() {
  return [];
}
