import { fetchSyncPage } from "../../../api/sync";
import { writeSyncPage } from "../../../database/patches";
import { readSyncState } from "../../../database/syncState";
import { cachePatched } from "../actions";
import { getIsoNow } from "../clock";
import { getRow } from "../entityTable";
import { ignoreError } from "../promises";
import { syncFailed, syncStarted, syncSucceeded } from "../slices/sync";
import { displayPendingNotifications } from "./notifications";

/** Fetches and applies the page after the stored cursor. Resolves with whether it was the last. */
async function syncNextPage({ dispatch, services, session }) {
  const { cursor } = await session.runDatabaseTask(readSyncState);
  const { writeResponseCount } = session;
  const page = await fetchSyncPage(session.sendRequest, cursor);

  return session.runDatabaseTask(async (connection) => {
    // A write response that arrived meanwhile may be newer than this page: fetch the page again.
    if (session.writeResponseCount !== writeResponseCount) {
      return false;
    }
    const syncedAt = getIsoNow(services);
    dispatch(cachePatched(await writeSyncPage(connection, page, syncedAt)));
    if (!page.hasMore) {
      dispatch(syncSucceeded(syncedAt));
    }
    return !page.hasMore;
  });
}

async function syncAllPages(context) {
  const { dispatch, session } = context;
  const dispatchIfOpen = (action) => !session.signal.aborted && dispatch(action);
  try {
    dispatchIfOpen(syncStarted());
    await session.cacheLoad;
    let isComplete = false;
    while (!isComplete) {
      isComplete = await syncNextPage(context);
    }
  } catch (error) {
    dispatchIfOpen(
      syncFailed({ errorCode: error.code ?? "unknown", retryAfterMs: error.retryAfterMs }),
    );
    throw error;
  }
  await displayPendingNotifications(context);
}

/** Brings the cache up to date. Concurrent calls share one run. */
export function runSync(context) {
  return context.session.coalesceSync(() => syncAllPages(context));
}

/**
 * Sends a write that responds with the row `id` of `collection`, caches that row, and resolves with
 * it. `patch` is committed along with the row. When a sync changed the row during the request,
 * either version could be the newer one, so the response is dropped and a further sync decides.
 *
 * @param {() => Promise<object>} sendWrite
 * @param {import("../../../database/patches").CachePatch} [patch] Has no `changes`.
 */
export async function writeThroughServer(context, collection, id, sendWrite, patch = {}) {
  const { getState, session } = context;
  const selectRow = (state) => getRow(state.entities[collection], id);
  await session.cacheLoad;
  const rowBeforeRequest = selectRow(getState());
  const row = await sendWrite();

  const appliedPatch = await writeServerResult(session, (state) =>
    selectRow(state) === rowBeforeRequest ? { ...patch, changes: { [collection]: [row] } } : null,
  );
  if (!appliedPatch) {
    await runSync(context).catch(ignoreError);
    await session.writePatch(() => patch);
  }
  return row;
}

/** session.writePatch for the result of a server write, which a page in flight must not undo. */
export function writeServerResult(session, createPatch) {
  return session.writePatch((state) => {
    const patch = createPatch(state);
    session.writeResponseCount += patch ? 1 : 0;
    return patch;
  });
}
