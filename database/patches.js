import { COLLECTIONS } from "../api/collections";
import { deleteOutdatedEntities, writeEntities } from "./entities";
import { writeLocalRecords } from "./localRecords";
import { writeNotifications } from "./notifications";
import { closeSync, openFullSync, readSyncState, writeCursor } from "./syncState";

/**
 * One atomic change. Both maps are keyed by a synced collection or by a local list (drafts,
 * messageDrafts, outbox, lookups). Removals apply first.
 *
 * @typedef {object} CachePatch
 * @property {Record<string, object[]>} [changes] Rows to upsert.
 * @property {Record<string, string[]>} [removals] Ids to delete.
 */

/** @param {CachePatch} patch */
export function writePatch(connection, patch) {
  return connection.withTransactionAsync(async () => {
    await writeEntities(connection, patch);
    await writeLocalRecords(connection, patch);
  });
}

/**
 * Writes a page of GET /sync and its cursor in one transaction. The last page of a full sync also
 * deletes the rows that none of its pages brought.
 *
 * @param {import("../api/types").SyncPage} page
 * @param {string} syncedAt Stored as the time of the last sync when this is the last page.
 * @returns {Promise<CachePatch>} What changed in the synced collections.
 */
export async function writeSyncPage(connection, page, syncedAt) {
  let outdatedIds = {};
  await connection.withTransactionAsync(async () => {
    if (page.isFullSync) {
      await openFullSync(connection);
    }
    const { isFullSyncOpen, lastSyncedAt } = await readSyncState(connection);
    await writeEntities(connection, page);
    await writeNotifications(connection, page, lastSyncedAt !== null);
    await writeCursor(connection, page.cursor);
    if (!page.hasMore) {
      outdatedIds = isFullSyncOpen ? await deleteOutdatedEntities(connection) : {};
      await closeSync(connection, syncedAt);
    }
  });

  const removals = COLLECTIONS.map((name) => [
    name,
    [...(page.removals?.[name] ?? []), ...(outdatedIds[name] ?? [])],
  ]);
  return { changes: page.changes, removals: Object.fromEntries(removals) };
}
