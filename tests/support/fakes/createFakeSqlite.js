import { Database } from "node-sqlite3-wasm";

/** expo-sqlite accepts bind values as an array, as an object of named values, or variadic. */
function toBindValues(parameters) {
  const [first] = parameters;
  const isCollection = typeof first === "object" && first !== null && !ArrayBuffer.isView(first);
  return isCollection ? first : parameters;
}

function toRunResult({ changes, lastInsertRowid }) {
  return { changes, lastInsertRowId: lastInsertRowid };
}

function createConnection(file) {
  let isOpen = true;
  file.connectionCount += 1;

  function getDatabase() {
    if (!isOpen) {
      throw new Error("Access to closed resource");
    }
    return file.database;
  }

  return {
    execAsync: async (sql) => getDatabase().exec(sql),
    runAsync: async (sql, ...parameters) =>
      toRunResult(getDatabase().run(sql, toBindValues(parameters))),
    getAllAsync: async (sql, ...parameters) => getDatabase().all(sql, toBindValues(parameters)),
    getFirstAsync: async (sql, ...parameters) => getDatabase().get(sql, toBindValues(parameters)),
    async withTransactionAsync(task) {
      getDatabase().exec("BEGIN");
      try {
        await task();
        getDatabase().exec("COMMIT");
      } catch (error) {
        getDatabase().exec("ROLLBACK");
        throw error;
      }
    },
    async closeAsync() {
      if (isOpen) {
        isOpen = false;
        file.connectionCount -= 1;
      }
    },
  };
}

/**
 * Returns real in-memory SQLite behind expo-sqlite's async API. A database keeps its content until
 * it is deleted. closeConnections() acts as the end of the app's process.
 */
export function createFakeSqlite() {
  const files = new Map();
  const connections = [];

  return {
    async openDatabaseAsync(name) {
      if (!files.has(name)) {
        files.set(name, { database: new Database(), connectionCount: 0 });
      }
      const connection = createConnection(files.get(name));
      connections.push(connection);
      return connection;
    },
    async deleteDatabaseAsync(name) {
      const file = files.get(name);
      if (!file || file.connectionCount > 0) {
        throw new Error(`Unable to delete database ${name}: it is ${file ? "open" : "missing"}`);
      }
      file.database.close();
      files.delete(name);
    },

    getDatabaseNames: () => [...files.keys()],
    async closeConnections() {
      await Promise.all(connections.splice(0).map((connection) => connection.closeAsync()));
      for (const { database } of files.values()) {
        if (database.inTransaction) {
          database.exec("ROLLBACK");
        }
      }
    },
  };
}
