import { createSlice } from "@reduxjs/toolkit";

const networkSlice = createSlice({
  name: "network",
  initialState: { isConnected: true, isServerReachable: true },
  reducers: {
    /** The device reported its connectivity. A new connection is presumed to reach the server. */
    connectivityChanged(state, { payload: isConnected }) {
      if (state.isConnected !== isConnected) {
        state.isConnected = isConnected;
        state.isServerReachable = true;
      }
    },
    /** A request got a response (true), or failed without one (false). */
    reachabilityChanged(state, { payload: isServerReachable }) {
      state.isServerReachable = isServerReachable;
    },
  },
});

export const { connectivityChanged, reachabilityChanged } = networkSlice.actions;
export const networkReducer = networkSlice.reducer;
