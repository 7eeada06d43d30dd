export async function seedAvatars() {}
