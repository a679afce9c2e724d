import { combineReducers } from "@reduxjs/toolkit";

import { entitiesReducer } from "./slices/entities";
import { localReducer } from "./slices/local";
import { networkReducer } from "./slices/network";
import { sessionEnded, sessionReducer } from "./slices/session";
import { syncReducer } from "./slices/sync";

const combinedReducer = combineReducers({
  entities: entitiesReducer,
  local: localReducer,
  network: networkReducer,
  session: sessionReducer,
  sync: syncReducer,
});

/** Combines the slices, and resets all of the user's data when the session ends. */
export function rootReducer(state, action) {
  if (sessionEnded.match(action)) {
    return combinedReducer({ network: { ...state.network, isServerReachable: true } }, action);
  }
  return combinedReducer(state, action);
}
