export function createCommitteesRoutes() {
  return [];
}
