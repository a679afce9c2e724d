import { createAction } from "@reduxjs/toolkit";

/**
 * The user's database was opened. Payload: `{ entities, localRecords, lastSyncedAt }`; `entities`
 * maps a collection to the rows that the top of the Projects list needs.
 */
export const cacheOpened = createAction("cache/opened");

/**
 * A patch was committed to the user's database, or further rows were read from it. One action
 * carries the whole patch, so that no render sees half of a transaction.
 * Payload: a CachePatch (database/patches.js).
 */
export const cachePatched = createAction("cache/patched");
