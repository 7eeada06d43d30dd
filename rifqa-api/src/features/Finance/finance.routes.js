export function createFinanceRoutes() {
  return [];
}
