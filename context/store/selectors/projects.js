import { createSelector } from "@reduxjs/toolkit";

import { hasCoordinates } from "../../../utils/projectSummary";
import { getRow, listRows } from "../entityTable";
import { OUTBOX_KINDS } from "../outboxKinds";
import { LOOKUP_IDS, selectLookup } from "../lookups";
import { selectAgenciesById } from "./agencies";
import { EMPTY_LIST, indexBy, memoizeByReference } from "./memoize";
import { createOutboxSelector } from "./outbox";

const applyNickname = memoizeByReference((project, item) => ({ ...project, ...item.payload }));

/** The projects of the linked agencies, in no defined order, with unsent nicknames applied. */
export const selectProjects = createSelector(
  [
    (state) => state.entities.projects,
    selectAgenciesById,
    createOutboxSelector(OUTBOX_KINDS.nickname),
  ],
  (table, agenciesById, nicknameItems) => {
    const latestItems = indexBy(nicknameItems, "entityId");
    return listRows(table)
      .filter((project) => project.agencyId in agenciesById)
      .map((project) =>
        project.id in latestItems ? applyNickname(project, latestItems[project.id]) : project,
      );
  },
);
export const selectProjectsById = createSelector([selectProjects], (rows) => indexBy(rows));
export const selectProject = (state, projectId) => selectProjectsById(state)[projectId];

/** Returns the row of `collection` with `id`, or undefined when it or its project is missing. */
export function selectProjectChild(state, collection, id) {
  const row = getRow(state.entities[collection], id);
  return row && selectProject(state, row.projectId) ? row : undefined;
}

/** Returns the rows of `collection` that belong to `projectId`. */
function selectProjectChildren(state, collection, projectId) {
  const rows = state.entities[collection].rowsByParentId[projectId];
  return rows && selectProject(state, projectId) ? rows : EMPTY_LIST;
}

/** Returns a selector of all rows of `collection` whose project is present. */
export function createProjectChildrenSelector(collection) {
  return createSelector(
    [(state) => state.entities[collection], selectProjectsById],
    (table, projectsById) => listRows(table).filter((row) => row.projectId in projectsById),
  );
}

const selectPermits = createProjectChildrenSelector("permits");
export const selectPermitsById = createSelector([selectPermits], (rows) => indexBy(rows));
export const selectPermit = (state, permitId) => selectProjectChild(state, "permits", permitId);

const selectContacts = createProjectChildrenSelector("contacts");
export const selectContactsById = createSelector([selectContacts], (rows) => indexBy(rows));
export const selectProjectContacts = (state, projectId) =>
  selectProjectChildren(state, "contacts", projectId);

/** The cached RouteInfo `{ projectId, distanceM, durationS, fetchedAt }`, or undefined. */
export const selectRouteInfo = (state, projectId) =>
  selectLookup(state, LOOKUP_IDS.getRouteId(projectId));

const getCoordinates = memoizeByReference(({ lat, lng }) => ({ lat, lng }));

/** The project's `{ lat, lng }` from its agency, else from geocodeProject, else undefined. */
export function selectProjectCoordinates(state, projectId) {
  const project = selectProject(state, projectId);
  const source =
    project && hasCoordinates(project)
      ? project
      : selectLookup(state, LOOKUP_IDS.getGeocodeId(projectId));
  return source && getCoordinates(source);
}
