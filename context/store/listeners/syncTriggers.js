import { openSocket } from "../../../api/socket";
import { replayOutbox, RETRY_DELAYS_MS } from "../outbox/sender";
import { OUTBOX_KINDS } from "../outboxKinds";
import { ignoreError, waitForDelay } from "../promises";
import { selectIsImportingAgency } from "../selectors/agencies";
import { selectIsOnline } from "../selectors/session";
import { runSync } from "../thunks/sync";
import { watchState } from "./watchState";

/** The socket announces changes; this interval covers a socket that is blocked or silent. */
const FALLBACK_INTERVAL_MS = 60_000;
const IMPORT_INTERVAL_MS = 5000;
const OUTAGE_INTERVAL_MS = 15_000;

/** Returns the delay until the next timed sync, or null while none is due. */
function selectSyncDelayMs(state) {
  const { isSyncing, failureCount, retryAfterMs } = state.sync;
  if (isSyncing || !state.network.isConnected) {
    return null;
  }
  if (failureCount > 0) {
    return Math.max(RETRY_DELAYS_MS[failureCount - 1] ?? OUTAGE_INTERVAL_MS, retryAfterMs);
  }
  if (!state.network.isServerReachable) {
    // One request got no response. A sync tells whether the whole connection is dead.
    return 0;
  }
  return selectIsImportingAgency(state) ? IMPORT_INTERVAL_MS : FALLBACK_INTERVAL_MS;
}

/** Starts everything that causes a sync or an outbox replay. Returns the stop functions. */
export function startSyncTriggers(store, context) {
  const { getState, services, session } = context;
  const requestSync = () => runSync(context).catch(ignoreError);

  function handleConnectivity(isConnected, signal) {
    if (isConnected) {
      const closeSocket = openSocket({
        apiUrl: services.apiUrl,
        getAccessToken: () => session.getFreshAccessToken(services.clock.now()),
        onChange: requestSync,
      });
      signal.addEventListener("abort", closeSocket);
      requestSync();
    }
  }

  async function syncAfterDelay(delayMs, signal) {
    if (delayMs === null) {
      return;
    }
    await waitForDelay(delayMs, signal);
    if (!signal.aborted && services.appState.getIsActive()) {
      await runSync(context);
      // A stalled message keeps showing Retry instead of restarting on every timer.
      await replayOutbox(context, (item) => item.kind !== OUTBOX_KINDS.message);
    }
  }

  function handleAppState(isActive) {
    if (isActive && getState().network.isConnected) {
      requestSync();
      replayOutbox(context).catch(ignoreError);
    }
  }

  return [
    watchState(store, (state) => state.network.isConnected, handleConnectivity),
    watchState(store, selectIsOnline, (isOnline) => isOnline && replayOutbox(context)),
    watchState(store, selectSyncDelayMs, syncAfterDelay),
    services.appState.subscribe(handleAppState),
  ];
}
