import { deleteRows, readJsonRows } from "./jsonRows";

/** The table of each list of records that exists only on this phone. */
const TABLES = {
  drafts: "drafts",
  messageDrafts: "message_drafts",
  outbox: "outbox",
  lookups: "lookups",
};

/** Returns each list by its name, in insertion order. */
export async function readLocalRecords(connection) {
  const records = {};
  for (const [name, table] of Object.entries(TABLES)) {
    records[name] = await readJsonRows(connection, `SELECT data FROM ${table} ORDER BY rowid`);
  }
  return records;
}

/** An updated record keeps its rowid, and with it its position in the list. */
export async function writeLocalRecords(connection, { changes = {}, removals = {} }) {
  for (const [name, table] of Object.entries(TABLES)) {
    await deleteRows(connection, table, removals[name]);
    for (const record of changes[name] ?? []) {
      await connection.runAsync(
        `INSERT INTO ${table} (id, data) VALUES (?, ?)
         ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
        [record.id, JSON.stringify(record)],
      );
    }
  }
}
