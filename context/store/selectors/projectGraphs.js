import { createSelector } from "@reduxjs/toolkit";

import { selectAgenciesById, selectAgencyLinksByAgencyId } from "./agencies";
import { selectInspection, selectInspectionsByPermitId } from "./inspections";
import { EMPTY_LIST, memoizeByReference } from "./memoize";
import { selectPermit, selectProject, selectProjects } from "./projects";

/**
 * A project joined with its related rows. A graph keeps its identity until one of those rows
 * changes, so derive per-project values from it with memoizeByReference.
 *
 * @typedef {object} ProjectGraph
 * @property {import("../../../api/types").Project} project
 * @property {import("../../../api/types").Agency} agency
 * @property {import("../../../api/types").AgencyLink | undefined} link
 * @property {import("../../../api/types").Permit[]} permits
 * @property {import("../../../api/types").Inspection[]} inspections Those of all its permits. The
 *   array keeps its identity until one of them changes.
 */

const selectPermitsByProjectId = (state) => state.entities.permits.rowsByParentId;

const mergeGroups = memoizeByReference((...inspectionGroups) => inspectionGroups.flat());

const createGraph = memoizeByReference((project, agency, link, permits, inspections) => ({
  project,
  agency,
  link,
  permits,
  inspections,
}));

const selectGraphBuilder = createSelector(
  [
    selectAgenciesById,
    selectAgencyLinksByAgencyId,
    selectPermitsByProjectId,
    selectInspectionsByPermitId,
  ],
  (agenciesById, linksByAgencyId, permitsByProjectId, inspectionsByPermitId) => (project) => {
    const permits = permitsByProjectId[project.id] ?? EMPTY_LIST;
    return createGraph(
      project,
      agenciesById[project.agencyId],
      linksByAgencyId[project.agencyId],
      permits,
      mergeGroups(...permits.map((permit) => inspectionsByPermitId[permit.id] ?? EMPTY_LIST)),
    );
  },
);

/** @type {(state: object) => ProjectGraph[]} */
export const selectProjectGraphs = createSelector(
  [selectProjects, selectGraphBuilder],
  (projects, buildGraph) => projects.map(buildGraph),
);

/** @returns {ProjectGraph | undefined} */
export function selectProjectGraph(state, projectId) {
  const project = selectProject(state, projectId);
  return project && selectGraphBuilder(state)(project);
}

const createInspectionGraph = memoizeByReference((inspection, permit, project, agency, link) => ({
  inspection,
  permit,
  project,
  agency,
  link,
}));

/** Returns `{ inspection, permit, project, agency, link }`, or undefined. */
export function selectInspectionGraph(state, inspectionId) {
  const inspection = selectInspection(state, inspectionId);
  const permit = inspection && selectPermit(state, inspection.permitId);
  if (!permit) return undefined;
  const { project, agency, link } = selectProjectGraph(state, permit.projectId);
  return createInspectionGraph(inspection, permit, project, agency, link);
}
