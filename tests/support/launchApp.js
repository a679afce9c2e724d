import { getStore } from "../../context/store";
import { startStore } from "../../context/store/lifecycle";
import { selectIsCacheLoaded, selectSessionStatus } from "../../context/store/selectors/session";
import { runSync } from "../../context/store/thunks/sync";
import { createSessionThunk } from "../../context/store/userSession";

/** Resolves with the first truthy value of `selectValue` on the state of `store`. */
export function waitForState(store, selectValue) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    checkState();

    function checkState() {
      const value = selectValue(store.getState());
      if (value) {
        unsubscribe();
        resolve(value);
      }
    }
  });
}

/** Whether the app has started: its whole cache is loaded, or nobody is signed in. */
export function selectHasStarted(state) {
  return selectIsCacheLoaded(state) || selectSessionStatus(state) === "signed_out";
}

/** Returns a thunk that syncs once, as the app's listeners do. */
export function syncChanges() {
  return createSessionThunk(runSync);
}

/** Acts as the end of the app's process: requests are aborted and only storage remains. */
export function terminateStore(store) {
  return store.dispatch((dispatch, getState, { runtime }) => runtime.session?.close());
}

/** Starts the app's store and listeners without UI or Jest, on the storage of `deviceServices`. */
export async function launchApp(deviceServices) {
  const services = { ...deviceServices };
  const store = getStore(services);
  const stopListeners = startStore(services);
  await waitForState(store, selectHasStarted);
  return {
    services,
    store,
    dispatch: store.dispatch,
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    waitFor: (selectValue) => waitForState(store, selectValue),
    async stop() {
      stopListeners();
      await terminateStore(store);
    },
  };
}
