import { migrateDatabase } from "./migrations";

/** @typedef {import("../gateways/createServices").SqliteDatabase} Connection */

function getDatabaseName(userId) {
  return `greentag-${userId}.db`;
}

/**
 * Opens and migrates the database file of `userId`. Tasks run one at a time, in call order, because
 * expo-sqlite would let a concurrent statement join an open transaction.
 *
 * @param {import("../gateways/createServices").Sqlite} sqlite
 */
export async function openUserDatabase(sqlite, userId) {
  const connection = await sqlite.openDatabaseAsync(getDatabaseName(userId));
  try {
    await connection.execAsync("PRAGMA journal_mode = WAL");
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  let lastTask = Promise.resolve();

  /** @param {(connection: Connection) => Promise<any>} task */
  function runTask(task) {
    const result = lastTask.then(() => task(connection));
    lastTask = result.catch(() => {});
    return result;
  }

  return { runTask, close: () => runTask(() => connection.closeAsync()) };
}

/** The database must be closed. */
export function deleteUserDatabase(sqlite, userId) {
  return sqlite.deleteDatabaseAsync(getDatabaseName(userId));
}
