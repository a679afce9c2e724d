import { createAction } from "@reduxjs/toolkit";

/**
 * The user's database was read. Payload: `{ entities, localRecords, lastSyncedAt, isComplete }`;
 * `entities` maps a collection to its rows, which are a subset until `isComplete`.
 */
export const cacheLoaded = createAction("cache/loaded");

/**
 * A patch was committed to the user's database. One action carries the whole patch, so that no
 * render sees half of a transaction. Payload: a CachePatch (database/patches.js).
 */
export const cachePatched = createAction("cache/patched");
