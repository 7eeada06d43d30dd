export function createHealthRoutes() {
  return [
    {
      method: 'GET',
      path: '/health',
      summary: 'Check that the server and its database answer',
      permission: 'anyone',
      handle: ({ database }) => database.queryRow("SELECT 'ok' AS status, 'rifqa' AS service"),
    },
  ];
}
