export function createAuthJobs() {
  return [];
}
