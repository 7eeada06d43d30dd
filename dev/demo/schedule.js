export async function seedSchedule() {}
