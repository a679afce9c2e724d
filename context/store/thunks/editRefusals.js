import { LOOKUP_IDS } from "../lookups";
import { createSessionThunk } from "../userSession";

/** Forgets why the server refused an edit to the project or inspection `entityId`. */
export function dismissEditRefusal(entityId) {
  const lookups = [LOOKUP_IDS.getEditRefusalId(entityId)];
  return createSessionThunk(({ session }) => session.writePatch(() => ({ removals: { lookups } })));
}
