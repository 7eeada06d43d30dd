export function createGuestsRoutes() {
  return [];
}
