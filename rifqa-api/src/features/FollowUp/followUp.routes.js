export function createFollowUpRoutes() {
  return [];
}
