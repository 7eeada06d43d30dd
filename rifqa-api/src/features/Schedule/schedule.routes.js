export function createScheduleRoutes() {
  return [];
}
