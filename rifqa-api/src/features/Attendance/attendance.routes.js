export function createAttendanceRoutes() {
  return [];
}
