export function createCardDistributionJobs() {
  return [];
}
