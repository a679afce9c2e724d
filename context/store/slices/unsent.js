import { createSlice } from "@reduxjs/toolkit";

import { cacheLoaded, cachePatched } from "../actions";

/** Replaces the elements of `list` that `upserts` names, in place, and appends the others. */
function patchList(list, upserts = [], removedIds = []) {
  for (const element of upserts) {
    const index = list.findIndex(({ id }) => id === element.id);
    list[index === -1 ? list.length : index] = element;
  }
  for (const removedId of removedIds) {
    const index = list.findIndex(({ id }) => id === removedId);
    if (index !== -1) {
      list.splice(index, 1);
    }
  }
}

/** Holds what exists only on this phone: inspection drafts, and the outbox in sending order. */
const unsentSlice = createSlice({
  name: "unsent",
  initialState: { drafts: [], outbox: [] },
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(cacheLoaded, (state, { payload: { drafts, outbox } }) => ({ drafts, outbox }))
      .addCase(cachePatched, (state, { payload }) => {
        patchList(state.drafts, payload.drafts, payload.removedDraftIds);
        patchList(state.outbox, payload.outboxItems, payload.removedOutboxIds);
      });
  },
});

export const unsentReducer = unsentSlice.reducer;
