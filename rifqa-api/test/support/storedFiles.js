export function countStoredFiles(association) {
  return association.server.database.execute('SELECT FROM files WHERE association_id = $1', [
    association.id,
  ]);
}
