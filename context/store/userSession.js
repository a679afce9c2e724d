import { ApiError } from "../../api/ApiError";
import { createAuthenticatedClient } from "../../api/authenticatedClient";
import { createClient } from "../../api/client";
import { openUserDatabase } from "../../database/connection";
import { writePatch } from "../../database/patches";
import { cachePatched } from "./actions";
import { saveCredentials } from "./credentials";
import { createCoalescer } from "./promises";
import { reachabilityChanged } from "./slices/network";

/**
 * Opens what belongs to one signed-in user: the database and the authenticated client. After
 * `close`, both reject, so that work still in progress cannot reach the next user's data.
 *
 * @param {import("./credentials").Credentials} credentials
 */
export async function openUserSession(credentials, { dispatch, getState, services, onExpired }) {
  const { userId } = credentials;
  const database = await openUserDatabase(services.sqlite, userId);
  const abortController = new AbortController();
  const { signal } = abortController;

  function assertOpen() {
    if (signal.aborted) {
      throw new ApiError("unauthorized", "The session is closed");
    }
  }

  async function runDatabaseTask(task) {
    assertOpen();
    return database.runTask(task);
  }

  const sendPublicRequest = createClient({
    apiUrl: services.apiUrl,
    signal,
    getIsConnected: () => getState().network.isConnected,
    onReachability: (isReachable) => dispatch(reachabilityChanged(isReachable)),
  });
  const client = createAuthenticatedClient(sendPublicRequest, {
    tokens: credentials,
    onUnauthorized: onExpired,
    saveTokens(tokens) {
      assertOpen();
      return saveCredentials(services, { ...tokens, userId });
    },
  });

  return {
    ...client,
    userId,
    signal,
    runDatabaseTask,

    /**
     * Commits the CachePatch that `createPatch(state)` returns, then applies it to the store. No
     * other write runs in between, so `createPatch` can check the state; it returns null to write
     * nothing. Resolves with the patch.
     */
    writePatch: (createPatch) =>
      runDatabaseTask(async (connection) => {
        const patch = createPatch(getState());
        if (patch) {
          await writePatch(connection, patch);
          dispatch(cachePatched(patch));
        }
        return patch;
      }),

    close() {
      abortController.abort();
      return database.close();
    },

    /** Resolves once the whole cache is in the store. */
    cacheLoad: null,
    coalesceSync: createCoalescer(),
    /** Counts the write responses that were applied to the cache. */
    writeResponseCount: 0,
    /** The promise of each outbox queue that is being sent, by queue key. */
    activeQueues: new Map(),
    /** The Idempotency-Key of each cancel or reschedule whose outcome is unknown. */
    openActionKeys: new Map(),
    visibleThreadId: null,
    scheduledRemindersJson: null,
  };
}

/** @typedef {Awaited<ReturnType<typeof openUserSession>>} UserSession */

/**
 * Returns a thunk that calls `run` for the signed-in user, and rejects when there is none.
 *
 * @param {(context: { dispatch: Function, getState: Function, session: UserSession,
 *   services: import("../../gateways/createServices").Services }) => any} run
 */
export function createSessionThunk(run) {
  return async (dispatch, getState, { services, runtime }) => {
    if (runtime.session === null) {
      throw new ApiError("unauthorized", "No user is signed in");
    }
    return run({ dispatch, getState, services, session: runtime.session });
  };
}
