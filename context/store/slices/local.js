import { createSlice } from "@reduxjs/toolkit";

import { cacheOpened, cachePatched } from "../actions";

/** Removes `removedIds` from `list`, then replaces each of `records` in place or appends it. */
function patchList(list, records = [], removedIds = []) {
  const findIndex = (recordId) => list.findIndex(({ id }) => id === recordId);
  for (const index of removedIds.map(findIndex).sort((first, second) => second - first)) {
    if (index !== -1) {
      list.splice(index, 1);
    }
  }
  for (const record of records) {
    const index = findIndex(record.id);
    list[index === -1 ? list.length : index] = record;
  }
}

/** Holds the lists that exist only on this phone. The outbox is in sending order. */
const localSlice = createSlice({
  name: "local",
  initialState: { drafts: [], messageDrafts: [], outbox: [], lookups: [] },
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(cacheOpened, (state, { payload }) => payload.localRecords)
      .addCase(cachePatched, (state, { payload: { changes = {}, removals = {} } }) => {
        for (const [name, list] of Object.entries(state)) {
          patchList(list, changes[name], [...new Set(removals[name])]);
        }
      });
  },
});

export const localReducer = localSlice.reducer;
