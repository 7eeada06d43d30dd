export function createBankRoutes() {
  return [];
}
