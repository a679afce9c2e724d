import { configureStore } from "@reduxjs/toolkit";

import { rootReducer } from "./rootReducer";

const storesByServices = new WeakMap();

function createStore(services) {
  const runtime = { session: null, sessionRestore: null, sessionEnd: null };
  return configureStore({
    reducer: rootReducer,
    // The two development checks traverse the whole cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, runtime } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

/**
 * Returns the one store of `services`. The mounted app and the background task share it, so there
 * is never a second writer of the database or a second sender of the outbox.
 */
export function getStore(services) {
  if (!storesByServices.has(services)) {
    storesByServices.set(services, createStore(services));
  }
  return storesByServices.get(services);
}
