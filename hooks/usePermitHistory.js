import { useSelector } from "react-redux";

import { selectPermitInspections } from "../context/store/selectors/inspections";
import { selectPermit } from "../context/store/selectors/projects";
import { getLocalDate } from "../utils/dates";
import { groupInspections } from "../utils/inspectionGroups";
import { getPermitProgress } from "../utils/permitProgress";
import { useNow } from "./useNow";
import { useProjectGraph } from "./useProjectGraph";

/** Returns all that Permit History shows, or undefined when the permit is not cached. */
export function usePermitHistory(permitId) {
  const now = useNow();
  const permit = useSelector((state) => selectPermit(state, permitId));
  const projectGraph = useProjectGraph(permit?.projectId);
  const inspections = useSelector((state) => selectPermitInspections(state, permitId));
  if (!permit) return undefined;

  const { project, agency, link } = projectGraph;
  return {
    permit,
    project,
    agency,
    link,
    now,
    today: getLocalDate(now, agency.timezone),
    groups: groupInspections(inspections, agency, now),
    progress: getPermitProgress(permit, inspections),
  };
}
