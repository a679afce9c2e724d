import { createSelector } from "@reduxjs/toolkit";

import { createListEntry } from "../../../utils/inspectionList";
import { createStableSelector, groupBy, indexBy, memoizeByReference } from "./memoize";
import { selectProjectGraphs } from "./projectGraphs";

// Not keyed on the graph: that also holds the link, which changes with every poll of the agency.
const groupProjectEntries = memoizeByReference((project, agency, permits, inspections) => {
  const permitsById = indexBy(permits);
  const entries = inspections.map((inspection) =>
    createListEntry({ inspection, permit: permitsById[inspection.permitId], project, agency }),
  );
  return groupBy(entries, "listName");
});

const selectProjectLists = createStableSelector([selectProjectGraphs], (graphs) =>
  graphs.map(({ project, agency, permits, inspections }) =>
    groupProjectEntries(project, agency, permits, inspections),
  ),
);

/** The unsorted entries of the Inspections tab: `{ upcoming, drafts, completed, cancelled }`. */
export const selectInspectionLists = createSelector([selectProjectLists], (projectLists) => {
  const mergeLists = (listName) => projectLists.flatMap((lists) => lists[listName] ?? []);

  return {
    upcoming: mergeLists("upcoming"),
    drafts: mergeLists("draft"),
    completed: mergeLists("completed"),
    cancelled: mergeLists("cancelled"),
  };
});
