import { COLLECTIONS, PARENT_KEYS } from "../api/collections";
import { deleteRows, readJsonRows } from "./jsonRows";

/** Serializing a whole sync page at once would block the JavaScript thread noticeably. */
const ROWS_PER_UPSERT = 1000;

async function upsertEntities(connection, collection, rows = []) {
  for (let start = 0; start < rows.length; start += ROWS_PER_UPSERT) {
    await connection.runAsync(
      `INSERT OR REPLACE INTO ${collection} (id, parent_id, generation, data)
       SELECT value ->> 'id', value ->> '${PARENT_KEYS[collection]}',
              (SELECT generation FROM sync_state), value
       FROM json_each(?)`,
      JSON.stringify(rows.slice(start, start + ROWS_PER_UPSERT)),
    );
  }
}

/** Deletes the ids in `removals` and upserts the rows in `changes`; both are keyed by collection. */
export async function writeEntities(connection, { changes = {}, removals = {} }) {
  for (const collection of COLLECTIONS) {
    await deleteRows(connection, collection, removals[collection]);
    await upsertEntities(connection, collection, changes[collection]);
  }
}

/** Deletes the rows written before the current generation, and returns their ids by collection. */
export async function deleteOutdatedEntities(connection) {
  const removals = {};
  for (const collection of COLLECTIONS) {
    const rows = await connection.getAllAsync(
      `DELETE FROM ${collection} WHERE generation < (SELECT generation FROM sync_state) RETURNING id`,
    );
    removals[collection] = rows.map(({ id }) => id);
  }
  return removals;
}

/** Returns every row of `collections`, keyed by collection. */
export async function readEntities(connection, collections = COLLECTIONS) {
  const entities = {};
  for (const collection of collections) {
    entities[collection] = await readJsonRows(connection, `SELECT data FROM ${collection}`);
  }
  return entities;
}

/** Returns up to `limit` rows of `collection` in insertion order, skipping the first `offset`. */
export function readEntityBatch(connection, collection, { limit, offset }) {
  const query = `SELECT data FROM ${collection} ORDER BY rowid LIMIT ? OFFSET ?`;
  return readJsonRows(connection, query, [limit, offset]);
}

function readMatchingRows(connection, collection, column, values) {
  return readJsonRows(
    connection,
    `SELECT data FROM ${collection} WHERE ${column} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(values)],
  );
}

/** Returns the account's own rows and the projects in `projectIds` with their descendants. */
export async function readProjectListEntities(connection, projectIds) {
  const account = await readEntities(connection, ["users", "agencies", "agencyLinks"]);
  const projects = await readMatchingRows(connection, "projects", "id", projectIds);
  const permits = await readMatchingRows(connection, "permits", "parent_id", projectIds);
  const permitIds = permits.map(({ id }) => id);
  const inspections = await readMatchingRows(connection, "inspections", "parent_id", permitIds);
  return { ...account, projects, permits, inspections };
}
