import { createSlice } from "@reduxjs/toolkit";

import { cacheLoaded, cachePatched } from "../actions";

export const LOOKUP_KEYS = {
  supportedAgencies: "supportedAgencies",
  getAvailableDatesKey: (permitId, type) => `availableDates:${permitId}:${type}`,
  getRouteKey: (projectId) => `route:${projectId}`,
  getGeocodeKey: (projectId) => `geocode:${projectId}`,
};

/** Holds the latest response of each on-demand request, by its key in LOOKUP_KEYS. */
const lookupsSlice = createSlice({
  name: "lookups",
  initialState: {},
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(cacheLoaded, (state, { payload }) => payload.lookups)
      .addCase(cachePatched, (state, { payload }) => {
        if (payload.lookups) {
          Object.assign(state, payload.lookups);
        }
      });
  },
});

export const lookupsReducer = lookupsSlice.reducer;
