export function createScanRoutes() {
  return [];
}
