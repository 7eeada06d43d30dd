export function createPermissionsRoutes() {
  return [];
}
