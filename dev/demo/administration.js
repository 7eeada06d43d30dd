export async function seedAdministration() {}
