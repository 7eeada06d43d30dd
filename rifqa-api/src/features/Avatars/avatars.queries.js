export async function updateAvatar(executor, { associationId, caller }, avatar) {
  const person = await executor.queryRow(
    'UPDATE people SET avatar = $3 WHERE (association_id, id) = ($1, $2) RETURNING avatar',
    [associationId, caller.id, JSON.stringify(avatar)],
  );
  return person.avatar;
}
