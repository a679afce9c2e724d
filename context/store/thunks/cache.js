import { readEntities, readProjectListEntities } from "../../../database/entities";
import { readLocalRecords } from "../../../database/localRecords";
import { readSyncState } from "../../../database/syncState";
import { cacheLoaded } from "../actions";
import { findLookupValue, LOOKUP_IDS } from "../lookups";
import { waitForDelay } from "../promises";

async function loadCache({ session, dispatch }, isComplete) {
  await session.runDatabaseTask(async (connection) => {
    const { lastSyncedAt } = await readSyncState(connection);
    const localRecords = await readLocalRecords(connection);
    const projectIds = findLookupValue(localRecords.lookups, LOOKUP_IDS.firstProjectIds) ?? [];
    const entities = isComplete
      ? await readEntities(connection)
      : await readProjectListEntities(connection, projectIds);
    dispatch(cacheLoaded({ entities, localRecords, lastSyncedAt, isComplete }));
  });
}

/** Loads what the top of the Projects list needs, which does not grow with the account. */
export function loadFirstProjects(context) {
  return loadCache(context, false);
}

/** Loads the whole cache, after yielding so that the first projects can be rendered. */
export async function loadWholeCache(context) {
  // In the background nothing renders, and Android may suspend timers.
  if (context.services.appState.getIsActive()) {
    await waitForDelay(0, context.session.signal);
  }
  await loadCache(context, true);
}
