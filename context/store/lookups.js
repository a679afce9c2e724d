/** Ids of the lookups: cached values that are not synced, such as on-demand responses. */
export const LOOKUP_IDS = {
  supportedAgencies: "supportedAgencies",
  firstProjectIds: "firstProjectIds",
  photoPickThreadId: "photoPickThreadId",
  getAvailableDatesId: (permitId, type) => `availableDates:${permitId}:${type}`,
  getEditRefusalId: (entityId) => `editRefusal:${entityId}`,
  getRouteId: (projectId) => `route:${projectId}`,
  getGeocodeId: (projectId) => `geocode:${projectId}`,
};

export function findLookupValue(lookups, lookupId) {
  return lookups.find(({ id }) => id === lookupId)?.value;
}

export const selectLookup = (state, lookupId) => findLookupValue(state.local.lookups, lookupId);

/** Stores `value` under `id`. Unlinking an agency removes the lookups of its `projectId`s. */
export async function saveLookup(session, { id, value, projectId = null }) {
  await session.writePatch(() => ({ changes: { lookups: [{ id, value, projectId }] } }));
  return value;
}
