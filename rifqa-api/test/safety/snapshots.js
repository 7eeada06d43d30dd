/** Returns a function that digests each table's rows of one association. */
export async function createSnapshotReader(database) {
  const tables = await database.queryRows(
    `SELECT table_name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = 'association_id'`,
  );
  const digestTable = (tableName, keyColumn) =>
    `(SELECT md5(string_agg(row::text, '' ORDER BY row::text))
      FROM ${tableName} row WHERE ${keyColumn} = $1) AS ${tableName}`;
  const columns = [
    digestTable('associations', 'id'),
    ...tables.map(({ tableName }) => digestTable(tableName, 'association_id')),
  ];
  return (associationId) => database.queryRow(`SELECT ${columns.join(', ')}`, [associationId]);
}
