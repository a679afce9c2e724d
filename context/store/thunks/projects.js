import { shallowEqual } from "react-redux";

import { fetchGeocode, fetchRoute } from "../../../api/geo";
import { getFullAddress } from "../../../utils/projectSummary";
import { LOOKUP_IDS, saveLookup, selectLookup } from "../lookups";
import { createItem } from "../outbox/items";
import { enqueueItems } from "../outbox/sender";
import { OUTBOX_KINDS } from "../outboxKinds";
import { selectProject, selectProjectCoordinates } from "../selectors/projects";
import { createSessionThunk } from "../userSession";

const FIRST_PROJECT_COUNT = 12;

/** Sets the user's own name for a project; an empty `nickname` clears it. Works offline. */
export function setProjectNickname({ projectId, nickname }) {
  return createSessionThunk((context) => {
    const item = createItem(context.services, {
      kind: OUTBOX_KINDS.nickname,
      parentId: projectId,
      entityId: projectId,
      payload: { nickname: nickname?.trim() || null },
    });
    return enqueueItems(context, () => ({ changes: { outbox: [item] } }));
  });
}

/**
 * Fetches and caches the RouteInfo; read it with selectRouteInfo. `origin` is not stored.
 *
 * @param {{ projectId: string, origin: { lat: number, lng: number } }} options
 */
export function loadRoute({ projectId, origin }) {
  return createSessionThunk(async ({ session }) => {
    const value = await fetchRoute(session.sendRequest, projectId, origin);
    return saveLookup(session, { id: LOOKUP_IDS.getRouteId(projectId), projectId, value });
  });
}

/**
 * Resolves with the project's `{ lat, lng }`, geocoding its address once if the agency gave none,
 * or with undefined when it has no address. selectProjectCoordinates reads the result.
 */
export function geocodeProject(projectId) {
  return createSessionThunk(async ({ getState, session }) => {
    const project = selectProject(getState(), projectId);
    const coordinates = selectProjectCoordinates(getState(), projectId);
    if (coordinates || !project?.address) {
      return coordinates;
    }
    const value = await fetchGeocode(session.sendRequest, getFullAddress(project));
    return saveLookup(session, { id: LOOKUP_IDS.getGeocodeId(projectId), projectId, value });
  });
}

/** Stores the top of `projectIds`, the Projects list's order, for the next cold start. */
export async function saveFirstProjectIds({ getState, session }, projectIds) {
  const id = LOOKUP_IDS.firstProjectIds;
  const value = projectIds.slice(0, FIRST_PROJECT_COUNT);
  if (!shallowEqual(value, selectLookup(getState(), id))) {
    await saveLookup(session, { id, value });
  }
}
