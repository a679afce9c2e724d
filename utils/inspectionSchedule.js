import { formatTime, formatTimeRange, getLocalDate, getLocalTimestamp, toTimestamp } from "./dates";

export const WINDOW_LABELS = { am: "AM", pm: "PM", any: "Any time" };

/** A request keeps no claim to an earlier booking's time, so only its preferred date counts. */
function usesPreferredDate(inspection) {
  const isRequest = inspection.status === "draft" || inspection.status === "requested";
  return !inspection.scheduledAt || (isRequest && Boolean(inspection.preferredDate));
}

/** Returns the date of the visit, else of the booking, else the requested one, else null. */
export function getInspectionDate(inspection, agency) {
  if (inspection.completedAt) return getLocalDate(inspection.completedAt, agency.timezone);
  if (usesPreferredDate(inspection)) return inspection.preferredDate ?? null;
  return getLocalDate(inspection.scheduledAt, agency.timezone);
}

/** Returns {startAt, endAt} in epoch milliseconds for the window (am, pm, any or null) on date. */
function getWindowBounds(date, window, agency) {
  const { am, pm } = agency.windowHours;
  return {
    startAt: getLocalTimestamp(date, (window === "pm" ? pm : am).start, agency.timezone),
    endAt: getLocalTimestamp(date, (window === "am" ? am : pm).end, agency.timezone),
  };
}

/**
 * Returns {startAt, endAt} of the booked or requested visit, or null while it has no date.
 * A booking with a start time but no end time lasts until the agency's working day ends.
 */
export function getVisitBounds(inspection, agency) {
  if (usesPreferredDate(inspection)) {
    const { preferredDate, window } = inspection;
    return preferredDate ? getWindowBounds(preferredDate, window, agency) : null;
  }
  const date = getLocalDate(inspection.scheduledAt, agency.timezone);
  if (!inspection.hasScheduledTime) return getWindowBounds(date, inspection.window, agency);

  const startAt = toTimestamp(inspection.scheduledAt);
  const endInstant = inspection.scheduledEndAt ?? getWindowBounds(date, "any", agency).endAt;
  return { startAt, endAt: Math.max(startAt, toTimestamp(endInstant)) };
}

/** Returns the requested window, else the half day that the agency's times lie in, else "any". */
export function getBookedWindow(inspection, agency) {
  if (inspection.window) return inspection.window;
  if (usesPreferredDate(inspection) || !inspection.hasScheduledTime) return "any";

  const { startAt, endAt } = getVisitBounds(inspection, agency);
  const date = getLocalDate(startAt, agency.timezone);
  if (startAt >= getWindowBounds(date, "pm", agency).startAt) return "pm";
  return endAt <= getWindowBounds(date, "am", agency).endAt ? "am" : "any";
}

function formatTimeOrRange(startAt, endAt, { timezone }) {
  return endAt ? formatTimeRange(startAt, endAt, timezone) : formatTime(startAt, timezone);
}

/** Returns the agency's time ("8 AM–12 PM"), else the requested window ("AM"), else null. */
export function getTimeLabel(inspection, agency) {
  if (usesPreferredDate(inspection) || !inspection.hasScheduledTime) {
    return WINDOW_LABELS[inspection.window] ?? null;
  }
  return formatTimeOrRange(inspection.scheduledAt, inspection.scheduledEndAt, agency);
}

/** Returns the agency's arrival estimate ("9:30–10:30 AM") for a booked visit, else null. */
export function getArrivalLabel(inspection, agency) {
  const { status, estimatedArrivalStartAt, estimatedArrivalEndAt } = inspection;
  const isBooked = status === "scheduled" || status === "in_progress";
  if (!isBooked || !estimatedArrivalStartAt) return null;
  return formatTimeOrRange(estimatedArrivalStartAt, estimatedArrivalEndAt, agency);
}

/** Returns the epoch milliseconds that order attempts: visit, booking, request, then creation. */
export function getAttemptTimestamp(inspection) {
  if (inspection.completedAt) return toTimestamp(inspection.completedAt);
  const plannedAt = usesPreferredDate(inspection)
    ? inspection.preferredDate && `${inspection.preferredDate}T23:59Z`
    : inspection.scheduledAt;
  return toTimestamp(plannedAt ?? inspection.createdAt);
}

/** Returns a copy of inspections, oldest attempt first. */
export function sortAttempts(inspections) {
  return inspections
    .map((inspection) => ({ inspection, attemptAt: getAttemptTimestamp(inspection) }))
    .sort(
      (first, second) =>
        first.attemptAt - second.attemptAt ||
        toTimestamp(first.inspection.createdAt) - toTimestamp(second.inspection.createdAt),
    )
    .map(({ inspection }) => inspection);
}
