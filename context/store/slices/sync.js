import { createSlice } from "@reduxjs/toolkit";

import { cacheOpened } from "../actions";

const syncSlice = createSlice({
  name: "sync",
  initialState: {
    isCacheLoaded: false,
    isSyncing: false,
    lastSyncedAt: null,
    errorCode: null,
    failureCount: 0,
    retryAfterMs: 0,
  },
  reducers: {
    cacheLoaded(state) {
      state.isCacheLoaded = true;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncSucceeded(state, { payload: lastSyncedAt }) {
      Object.assign(state, { isSyncing: false, lastSyncedAt, errorCode: null, failureCount: 0 });
    },
    syncFailed(state, { payload: { errorCode, retryAfterMs = 0 } }) {
      const failureCount = state.failureCount + 1;
      Object.assign(state, { isSyncing: false, errorCode, failureCount, retryAfterMs });
    },
  },
  extraReducers(builder) {
    builder.addCase(cacheOpened, (state, { payload }) => {
      state.isCacheLoaded = false;
      state.lastSyncedAt = payload.lastSyncedAt;
    });
  },
});

export const { cacheLoaded, syncStarted, syncSucceeded, syncFailed } = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
