/** Every row of every table as one string, for checking that a value is stored nowhere. */
export async function dumpTables(database) {
  const tables = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const results = await Promise.all(
    tables.rows.map(({ tablename }) => database.query(`TABLE ${tablename}`)),
  );
  return JSON.stringify(results.map(({ rows }) => rows));
}
