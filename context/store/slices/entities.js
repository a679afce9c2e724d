import { COLLECTIONS, PARENT_KEYS } from "../../../api/collections";
import { cacheOpened, cachePatched } from "../actions";
import { EMPTY_TABLE, patchTable } from "../entityTable";

const INITIAL_STATE = Object.fromEntries(COLLECTIONS.map((name) => [name, EMPTY_TABLE]));

function patchTables(tables, { changes = {}, removals = {} }) {
  return Object.fromEntries(
    COLLECTIONS.map((name) => [
      name,
      patchTable(tables[name], PARENT_KEYS[name], changes[name], removals[name]),
    ]),
  );
}

/**
 * Holds one EntityTable per collection, exactly as the server sent it. This is a plain reducer
 * because Immer, which createSlice applies, would traverse and freeze thousands of rows.
 */
export function entitiesReducer(state = INITIAL_STATE, action) {
  if (cacheOpened.match(action)) {
    return patchTables(INITIAL_STATE, { changes: action.payload.entities });
  }
  if (cachePatched.match(action)) {
    return patchTables(state, action.payload);
  }
  return state;
}
