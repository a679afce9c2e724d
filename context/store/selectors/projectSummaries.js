import { needsRelink } from "../../../utils/agencyLinkStatus";
import { compareSummaries, summarizeProject } from "../../../utils/projectSummary";
import { createStableSelector, memoizeByReference } from "./memoize";
import { selectProjectGraphs } from "./projectGraphs";

// Keyed on the link's state, not the link: its lastSyncAt changes with every poll of the agency.
const getSummary = memoizeByReference((project, agency, permits, isLinkExpired, inspections) =>
  summarizeProject({ project, agency, permits, isLinkExpired, inspections }),
);

const getGraphSummary = memoizeByReference(({ project, agency, link, permits, inspections }) =>
  getSummary(project, agency, permits, needsRelink(link), inspections),
);

/** Each project's summary, in list order. A summary keeps its identity until its rows change. */
export const selectProjectSummaries = createStableSelector([selectProjectGraphs], (graphs) =>
  graphs.map((graph) => getGraphSummary(graph)).sort(compareSummaries),
);
