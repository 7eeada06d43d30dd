export function createPersonalDataRoutes() {
  return [];
}
