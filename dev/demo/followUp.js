export async function seedFollowUp() {}
