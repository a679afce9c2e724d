import { createSlice } from "@reduxjs/toolkit";

import { cacheLoaded } from "../actions";

const syncSlice = createSlice({
  name: "sync",
  initialState: {
    isCacheLoaded: false,
    isSyncing: false,
    lastSyncedAt: null,
    errorCode: null,
    failureCount: 0,
  },
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncSucceeded(state, { payload: lastSyncedAt }) {
      Object.assign(state, { isSyncing: false, lastSyncedAt, errorCode: null, failureCount: 0 });
    },
    syncFailed(state, { payload: errorCode }) {
      Object.assign(state, { isSyncing: false, errorCode, failureCount: state.failureCount + 1 });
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
