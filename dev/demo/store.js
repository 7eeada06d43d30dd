export async function seedStore() {}
