import { useSelector } from "react-redux";

import { selectPermitInspections } from "../context/store/selectors/inspections";
import { selectIsOnline } from "../context/store/selectors/session";
import { needsRelink } from "../utils/agencyLinkStatus";
import { getLocalDate } from "../utils/dates";
import { sortAttempts } from "../utils/inspectionSchedule";
import {
  getCancelAvailability,
  getRescheduleAvailability,
  isDraft,
  isEditable,
  isOpen,
  needsReinspection,
} from "../utils/inspectionStatus";
import { getStatusSummary, isResultOverdue } from "../utils/inspectionSummary";
import { listTimelineSteps } from "../utils/inspectionTimeline";
import { getLatestResultsByType, isPermitBookable } from "../utils/permitProgress";
import { useNow } from "./useNow";

/** The server refuses every change through an expired link. */
const EXPIRED_LINK_AVAILABILITY = {
  cancel: { state: "inapplicable", deadlineAt: null },
  reschedule: { state: "inapplicable", deadlineAt: null },
};

/**
 * Returns "edit", "reschedule", "call", "reinspect", "rebook" or null. attempts share type and
 * permit.
 */
function getMainAction({ inspection, permit, agency }, { attempts, availability, isOverdue }) {
  if (isEditable(inspection)) return "edit";
  if (availability.reschedule.state === "allowed") return "reschedule";
  if (isOverdue && agency.phone) return "call";

  const isTypeRequestable =
    isPermitBookable(permit) &&
    permit.allowedInspectionTypes.includes(inspection.type) &&
    !attempts.some(isOpen) &&
    getLatestResultsByType(attempts).get(inspection.type) !== "pass";
  if (!isTypeRequestable) return null;
  if (needsReinspection(inspection)) return "reinspect";
  return inspection.status === "cancelled" ? "rebook" : null;
}

/** Returns what Inspection Detail shows for graph. batchIds were submitted in the same form. */
export function useInspectionDetail(graph, batchIds = []) {
  const { inspection, permit, agency, link } = graph;
  const now = useNow();
  const isOnline = useSelector(selectIsOnline);
  const inspections = useSelector((state) => selectPermitInspections(state, permit.id));

  const today = getLocalDate(now, agency.timezone);
  const attempts = sortAttempts(
    inspections.filter(
      (attempt) =>
        attempt === inspection || (attempt.type === inspection.type && !isDraft(attempt)),
    ),
  );
  const attemptIndex = attempts.indexOf(inspection);
  const availability = needsRelink(link)
    ? EXPIRED_LINK_AVAILABILITY
    : {
        cancel: getCancelAvailability(inspection, now),
        reschedule: getRescheduleAvailability(inspection, now),
      };

  const isOverdue = isResultOverdue(graph, now);

  return {
    today,
    isOverdue,
    availability,
    summary: getStatusSummary(graph, { now, isOnline }),
    timelineSteps: listTimelineSteps(inspection, agency, today),
    mainAction: getMainAction(graph, { attempts, availability, isOverdue }),
    earlierAttempts: attempts.slice(0, attemptIndex).reverse(),
    laterAttempts: attempts.slice(attemptIndex + 1),
    batchInspections: inspections.filter(({ id }) => id !== inspection.id && batchIds.includes(id)),
  };
}
