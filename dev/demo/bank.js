export async function seedBank() {}
