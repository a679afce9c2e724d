import { useSelector } from "react-redux";

import { selectProjectGraph } from "../context/store/selectors/projectGraphs";

/** Returns {project, agency, link, permits, inspections}, or undefined when it is not cached. */
export function useProjectGraph(projectId) {
  return useSelector((state) => selectProjectGraph(state, projectId));
}
