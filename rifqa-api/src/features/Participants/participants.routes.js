export function createParticipantsRoutes() {
  return [];
}
