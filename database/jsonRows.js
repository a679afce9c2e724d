// Rows cross the native bridge as one JSON array per statement, not as one call per row.

/** Returns the parsed `data` column of the rows that `query` selects. */
export async function readJsonRows(connection, query, parameters = []) {
  const { json } = await connection.getFirstAsync(
    `SELECT '[' || coalesce(group_concat(data), '') || ']' AS json FROM (${query})`,
    parameters,
  );
  return JSON.parse(json);
}

export async function deleteRows(connection, table, ids = []) {
  if (ids.length > 0) {
    await connection.runAsync(
      `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
      JSON.stringify(ids),
    );
  }
}
