export async function seedTeams() {}
