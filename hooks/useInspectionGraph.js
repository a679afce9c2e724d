import { useSelector } from "react-redux";

import { selectInspectionGraph } from "../context/store/selectors/projectGraphs";

/** Returns {inspection, permit, project, agency, link}, or undefined when it is not cached. */
export function useInspectionGraph(inspectionId) {
  return useSelector((state) => selectInspectionGraph(state, inspectionId));
}
