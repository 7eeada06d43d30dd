export const SCHEMA_FIXTURES_DIRECTORY = import.meta.dirname;

/** Returns `{ tableName: rowCount }`. */
export async function countTableRows(database, tableNames) {
  const rowCounts = {};
  for (const tableName of tableNames) {
    rowCounts[tableName] = await database.execute(`SELECT FROM ${tableName}`);
  }
  return rowCounts;
}
