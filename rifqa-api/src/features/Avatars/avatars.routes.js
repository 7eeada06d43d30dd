export function createAvatarsRoutes() {
  return [];
}
