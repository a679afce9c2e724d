/** @returns {Promise<{ cursor: ?string, isFullSyncOpen: number, lastSyncedAt: ?string }>} */
export function readSyncState(connection) {
  return connection.getFirstAsync(
    `SELECT cursor, is_full_sync_open AS isFullSyncOpen, last_synced_at AS lastSyncedAt
     FROM sync_state`,
  );
}

/** Starts a new generation. Every row written from now on carries it. */
export function openFullSync(connection) {
  return connection.runAsync(
    "UPDATE sync_state SET generation = generation + 1, is_full_sync_open = 1",
  );
}

export function writeCursor(connection, cursor) {
  return connection.runAsync("UPDATE sync_state SET cursor = ?", [cursor]);
}

export function closeSync(connection, syncedAt) {
  return connection.runAsync("UPDATE sync_state SET is_full_sync_open = 0, last_synced_at = ?", [
    syncedAt,
  ]);
}
