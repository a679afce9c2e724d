import { createSelector } from "@reduxjs/toolkit";

import { createListEntry } from "../../../utils/inspectionList";
import { groupBy, memoizeByReference } from "./memoize";
import { listInspectionGraphs, selectProjectGraphs } from "./projectGraphs";

const getListEntry = memoizeByReference(createListEntry);

const groupProjectEntries = memoizeByReference((projectGraph) =>
  groupBy(
    listInspectionGraphs(projectGraph).map((graph) => getListEntry(graph)),
    "listName",
  ),
);

/** The unsorted entries of the Inspections tab: `{ upcoming, drafts, completed, cancelled }`. */
export const selectInspectionLists = createSelector([selectProjectGraphs], (projectGraphs) => {
  const projectLists = projectGraphs.map((projectGraph) => groupProjectEntries(projectGraph));
  const mergeLists = (listName) => projectLists.flatMap((lists) => lists[listName] ?? []);

  return {
    upcoming: mergeLists("upcoming"),
    drafts: mergeLists("draft"),
    completed: mergeLists("completed"),
    cancelled: mergeLists("cancelled"),
  };
});
