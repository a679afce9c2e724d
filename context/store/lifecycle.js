import { getStore } from "./index";
import { startDeviceUpdates } from "./listeners/deviceUpdates";
import { startSyncTriggers } from "./listeners/syncTriggers";
import { watchState } from "./listeners/watchState";
import { selectIsSignedIn, selectUserId } from "./selectors/session";
import { connectivityChanged } from "./slices/network";
import { syncInBackground } from "./thunks/refresh";
import { restoreSession } from "./thunks/session";
import { createSessionThunk } from "./userSession";

/** Runs the signed-in user's listeners until `signal` aborts or the session closes. */
function startSessionListeners(store, signal) {
  return createSessionThunk((context) => {
    const stopFunctions = [
      ...startSyncTriggers(store, context),
      ...startDeviceUpdates(store, context),
    ];
    const stopListeners = () => stopFunctions.splice(0).forEach((stop) => stop());
    signal.addEventListener("abort", stopListeners);
    context.session.signal.addEventListener("abort", stopListeners);
  });
}

/** Restores the session and keeps the store of `services` current. Returns the stop function. */
export function startStore(services) {
  const store = getStore(services);
  const stopFunctions = [
    services.connectivity.subscribe((isOnline) => store.dispatch(connectivityChanged(isOnline))),
    watchState(
      store,
      selectUserId,
      (userId, signal) => userId !== null && store.dispatch(startSessionListeners(store, signal)),
    ),
  ];
  readConnectivity(services);
  store.dispatch(restoreSession());
  return () => stopFunctions.forEach((stop) => stop());
}

/** The store may outlive its connectivity subscription, so its value can be outdated. */
async function readConnectivity(services) {
  getStore(services).dispatch(connectivityChanged(await services.connectivity.getIsOnline()));
}

/** The background task. It needs no mounted component, and shares the store with a mounted app. */
export async function runBackgroundSync(services) {
  const store = getStore(services);
  await readConnectivity(services);
  await store.dispatch(restoreSession());
  if (selectIsSignedIn(store.getState())) {
    await store.dispatch(syncInBackground());
  }
}
