import { createSlice } from "@reduxjs/toolkit";

const sessionSlice = createSlice({
  name: "session",
  initialState: { status: "restoring", userId: null, isFirstTimeUser: false, wasExpired: false },
  reducers: {
    sessionStarted(state, { payload: { userId, isFirstTimeUser = false } }) {
      return { status: "signed_in", userId, isFirstTimeUser, wasExpired: false };
    },
    sessionEnded(state, { payload: { wasExpired = false } = {} }) {
      return { status: "signed_out", userId: null, isFirstTimeUser: false, wasExpired };
    },
    sessionRestoreFailed(state) {
      state.status = "failed";
      state.userId = null;
    },
  },
});

export const { sessionStarted, sessionEnded, sessionRestoreFailed } = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
