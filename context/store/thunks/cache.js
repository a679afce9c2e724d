import { COLLECTIONS } from "../../../api/collections";
import { readEntityBatch, readProjectListEntities } from "../../../database/entities";
import { readLocalRecords } from "../../../database/localRecords";
import { readSyncState } from "../../../database/syncState";
import { cacheOpened, cachePatched } from "../actions";
import { findLookupValue, LOOKUP_IDS } from "../lookups";
import { waitForDelay } from "../promises";
import { cacheLoaded } from "../slices/sync";

/** Selectors skip a row until its parent is loaded, so in this order each is derived only once. */
const CHILDREN_FIRST = [...COLLECTIONS].reverse();
const ROW_BATCH_SIZE = 2000;
/** Smaller, because loading a project also summarizes all of its inspections. */
const PROJECT_BATCH_SIZE = 100;

/** Loads what the top of the Projects list needs, which does not grow with the account. */
export function loadFirstProjects({ session, dispatch }) {
  return session.runDatabaseTask(async (connection) => {
    const { lastSyncedAt } = await readSyncState(connection);
    const localRecords = await readLocalRecords(connection);
    const projectIds = findLookupValue(localRecords.lookups, LOOKUP_IDS.firstProjectIds) ?? [];
    const entities = await readProjectListEntities(connection, projectIds);
    dispatch(cacheOpened({ entities, localRecords, lastSyncedAt }));
  });
}

/** Adds the rows of `collection` that the store lacks. Touches are handled between the batches. */
async function loadCollection({ dispatch, getState }, connection, collection) {
  const limit = collection === "projects" ? PROJECT_BATCH_SIZE : ROW_BATCH_SIZE;
  const { parentIdsById } = getState().entities[collection];
  for (let offset = 0, hasMore = true; hasMore; offset += limit) {
    const rows = await readEntityBatch(connection, collection, { limit, offset });
    const newRows = rows.filter(({ id }) => !(id in parentIdsById));
    dispatch(cachePatched({ changes: { [collection]: newRows } }));
    hasMore = rows.length === limit;
  }
}

/** Loads the rest of the cache, after yielding so that the first projects can be rendered. */
export async function loadWholeCache(context) {
  const { dispatch, services, session } = context;
  // In the background nothing renders, and Android may suspend timers.
  if (services.appState.getIsActive()) {
    await waitForDelay(0, session.signal);
  }
  await session.runDatabaseTask(async (connection) => {
    for (const collection of CHILDREN_FIRST) {
      await loadCollection(context, connection, collection);
    }
    dispatch(cacheLoaded());
  });
}
