export function createBankJobs() {
  return [];
}
