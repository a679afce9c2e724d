import { getDayDifference, getLocalDate, toTimestamp } from "./dates";
import { getInspectionDate, getVisitBounds, sortAttempts } from "./inspectionSchedule";
import { isOpen, isScheduled, isUnsent } from "./inspectionStatus";

const UPCOMING_DAY_COUNT = 7;

function isUpcoming(inspection, agency, today) {
  if (!isScheduled(inspection)) return isOpen(inspection);
  const daysAhead = getDayDifference(today, getInspectionDate(inspection, agency));
  return daysAhead >= 0 && daysAhead <= UPCOMING_DAY_COUNT;
}

/** Returns the epoch milliseconds after which a result is late, or null when none is due. */
export function getOverdueTimestamp(inspection, agency) {
  if (!isOpen(inspection) || isUnsent(inspection)) return null;
  const bounds = getVisitBounds(inspection, agency);
  if (!bounds) return null;
  return Math.max(bounds.endAt, toTimestamp(inspection.estimatedArrivalEndAt ?? bounds.endAt));
}

/** True when the visit's window has passed and the agency has posted no result. */
export function isOverdue(inspection, agency, now) {
  return now > (getOverdueTimestamp(inspection, agency) ?? Infinity);
}

/**
 * Groups one agency's inspections. A booking within 7 days is in both scheduled and upcoming;
 * open is their union. Completed and cancelled run newest first, the rest soonest first.
 * drafts includes refused requests.
 */
export function groupInspections(inspections, agency, now) {
  const today = getLocalDate(now, agency.timezone);
  const sortedInspections = sortAttempts(inspections);
  const filterByStatus = (status) =>
    sortedInspections.filter((inspection) => inspection.status === status);

  return {
    completed: filterByStatus("completed").reverse(),
    scheduled: sortedInspections.filter(isScheduled),
    upcoming: sortedInspections.filter((inspection) => isUpcoming(inspection, agency, today)),
    open: sortedInspections.filter(isOpen),
    drafts: filterByStatus("draft"),
    cancelled: filterByStatus("cancelled").reverse(),
  };
}
