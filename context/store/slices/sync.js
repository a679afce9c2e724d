import { createSlice } from "@reduxjs/toolkit";

import { cacheLoaded } from "../actions";

const syncSlice = createSlice({
  name: "sync",
  initialState: { isCacheLoaded: false, isSyncing: false, lastSyncedAt: null, errorCode: null },
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncSucceeded(state, { payload: lastSyncedAt }) {
      Object.assign(state, { isSyncing: false, lastSyncedAt, errorCode: null });
    },
    syncFailed(state, { payload: errorCode }) {
      Object.assign(state, { isSyncing: false, errorCode });
    },
  },
  extraReducers(builder) {
    builder.addCase(cacheLoaded, (state, { payload }) => {
      state.isCacheLoaded = payload.isComplete;
      state.lastSyncedAt = payload.lastSyncedAt;
    });
  },
});

export const { syncStarted, syncSucceeded, syncFailed } = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
