/** Text of a project row. A summary is the result of summarizeProject. */
import pluralize from "pluralize";

import { formatRelativeDate } from "./dates";
import { getTimeLabel } from "./inspectionSchedule";
import { getStatusDisplay, isUnsent } from "./inspectionStatus";
import { getNextVisit, PROJECT_STATUS_LABELS } from "./projectSummary";

const CALENDAR_ICON = { icon: "calendar-outline", color: "primary" };
const UNSENT_ICON = { icon: "cloud-upload", color: "warning" };
const OVERDUE_ICON = { icon: "time", color: "warning" };

/** Returns "City of Alder · 2 permits", followed by the status unless that is open. */
export function getProjectCaption({ project, agency, permits }) {
  const parts = [
    agency.name,
    pluralize("permit", permits.length, true),
    project.status !== "open" && PROJECT_STATUS_LABELS[project.status],
  ];
  return parts.filter(Boolean).join(" · ");
}

function getVisitDateLabel({ inspection, date }, agency, today) {
  if (!date) return "No date yet";
  const hasTime = date === today && inspection.status !== "requested";
  const timeLabel = hasTime ? getTimeLabel(inspection, agency) : null;
  return [formatRelativeDate(date, today), timeLabel].filter(Boolean).join(", ");
}

/**
 * Returns {dateLabel, description, icon, color} for the project's next visit. description gives the
 * status of a visit that is not booked, so that it cannot pass for a booking.
 */
export function getNextVisitLabels(summary, today) {
  const visit = getNextVisit(summary, today);
  if (!visit) return { dateLabel: null, description: "Nothing booked", ...CALENDAR_ICON };

  const { inspection, date } = visit;
  const dateLabel = getVisitDateLabel(visit, summary.agency, today);
  const statusText = `${inspection.type}, ${getStatusDisplay(inspection).label.toLowerCase()}`;
  if (isUnsent(inspection)) return { dateLabel, description: statusText, ...UNSENT_ICON };
  if (date && date < today) {
    return { dateLabel, description: `${inspection.type}, no result yet`, ...OVERDUE_ICON };
  }
  const isBooked = inspection.status === "scheduled" && !inspection.pendingAction;
  return { dateLabel, description: isBooked ? inspection.type : statusText, ...CALENDAR_ICON };
}
