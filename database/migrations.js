/**
 * The schema's history: element n upgrades PRAGMA user_version from n to n + 1. Only append, and
 * never drop drafts, message_drafts or outbox: the server has no copy of them.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE users (id TEXT PRIMARY KEY, parent_id TEXT, generation INTEGER, data TEXT);
  CREATE TABLE agencies (id TEXT PRIMARY KEY, parent_id TEXT, generation INTEGER, data TEXT);
  CREATE TABLE agencyLinks (id TEXT PRIMARY KEY, parent_id TEXT, generation INTEGER, data TEXT);
  CREATE TABLE projects (id TEXT PRIMARY KEY, parent_id TEXT, generation INTEGER, data TEXT);
  CREATE TABLE permits (id TEXT PRIMARY KEY, parent_id TEXT, generation INTEGER, data TEXT);
  CREATE TABLE inspections (id TEXT PRIMARY KEY, parent_id TEXT, generation INTEGER, data TEXT);
  CREATE TABLE contacts (id TEXT PRIMARY KEY, parent_id TEXT, generation INTEGER, data TEXT);
  CREATE TABLE threads (id TEXT PRIMARY KEY, parent_id TEXT, generation INTEGER, data TEXT);
  CREATE TABLE messages (id TEXT PRIMARY KEY, parent_id TEXT, generation INTEGER, data TEXT);
  CREATE INDEX permits_parent_id ON permits (parent_id);
  CREATE INDEX inspections_parent_id ON inspections (parent_id);

  CREATE TABLE drafts (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE message_drafts (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE outbox (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE lookups (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE notifications (id TEXT PRIMARY KEY, is_pending INTEGER NOT NULL, data TEXT NOT NULL);
  CREATE INDEX notifications_pending ON notifications (is_pending) WHERE is_pending = 1;

  CREATE TABLE sync_state (
    cursor TEXT,
    generation INTEGER NOT NULL DEFAULT 0,
    is_full_sync_open INTEGER NOT NULL DEFAULT 0,
    last_synced_at TEXT
  );
  INSERT INTO sync_state DEFAULT VALUES;
  `,
];

/** Applies each of `migrations` that `connection` lacks, in a transaction of its own. */
export async function migrateDatabase(connection, migrations = MIGRATIONS) {
  const { user_version: currentVersion } = await connection.getFirstAsync("PRAGMA user_version");
  for (let version = currentVersion; version < migrations.length; version += 1) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migrations[version]);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
