/** The wording of Inspection Detail. A graph is {inspection, permit, project, agency}. */
import { getCutoffNotice } from "./agencyCalendar";
import {
  formatDateTime,
  formatDeadline,
  formatInlineDate,
  formatRelativeDate,
  getLocalDate,
} from "./dates";
import { getRefusalMessage } from "./errorMessages";
import { isOverdue } from "./inspectionGroups";
import { getArrivalLabel, getInspectionDate, getTimeLabel } from "./inspectionSchedule";
import { getStatusDisplay, isOpen, isRefused, isUnsent } from "./inspectionStatus";

const OVERDUE_DISPLAY = { label: "No result yet", icon: "time", tone: "warning" };
const ACTION_NAMES = {
  cancel: "Cancelling",
  reschedule: "Rescheduling",
  "reschedule or cancel": "Cancelling or rescheduling",
};
const DATE_PREFIXES = { draft: "Asked for", requested: "Asked for", cancelled: "Was set for" };

const joinParts = (parts) => parts.filter(Boolean).join(" · ");

function getSubtitle({ inspection, agency }, today) {
  const { completedAt, hasCompletedTime, inspectorName, status } = inspection;
  if (completedAt) {
    const options = { today, hasTime: hasCompletedTime };
    return joinParts([formatDateTime(completedAt, agency.timezone, options), inspectorName]);
  }
  const date = getInspectionDate(inspection, agency);
  if (!date) return "No date yet";

  const prefix = DATE_PREFIXES[status];
  const dateText = prefix
    ? `${prefix} ${formatInlineDate(date, today)}`
    : formatRelativeDate(date, today);
  return joinParts([dateText, getTimeLabel(inspection, agency)]);
}

/** True for an overdue inspection with no change on its way to the agency. */
export function isResultOverdue({ inspection, agency }, now) {
  return !inspection.pendingAction && isOverdue(inspection, agency, now);
}

/** Returns the agency's own name for the result, unless it only repeats the label. */
function getAgencyWording({ inspection, agency }) {
  const { rawStatus } = inspection;
  const isRepetition = getStatusDisplay(inspection)
    .label.toLowerCase()
    .startsWith(rawStatus?.toLowerCase());
  return rawStatus && !isRepetition ? `${agency.name} recorded “${rawStatus}”.` : null;
}

function describeUnsent({ inspection, agency }, isOnline) {
  if (!inspection.isQueued) {
    return `Greentag has your request and is passing it to ${agency.name}. It isn’t booked until they have it.`;
  }
  return isOnline
    ? `Sending to ${agency.name}. It isn’t booked until they have it.`
    : "Saved on this phone. It will send when you reconnect, and isn’t booked until then.";
}

function listMessages(graph, { now, isOnline }) {
  const { inspection, agency } = graph;
  if (inspection.status === "completed") return [inspection.resultComments];
  if (inspection.status === "cancelled") return [inspection.cancellationReason];
  if (isRefused(inspection)) return [getRefusalMessage(inspection)];
  if (isUnsent(inspection)) {
    const cutoffNotice = getCutoffNotice(inspection.preferredDate, { agency, now }, "Send");
    return [describeUnsent(graph, isOnline), cutoffNotice && `${cutoffNotice}.`];
  }
  if (inspection.pendingAction) {
    return [`Waiting for ${agency.name} to confirm the change. The booking stands until they do.`];
  }
  if (isResultOverdue(graph, now)) {
    return [`The time has passed and ${agency.name} hasn’t posted a result yet.`];
  }
  if (inspection.status === "requested") return [`Waiting for ${agency.name} to confirm a date.`];
  const arrivalLabel = getArrivalLabel(inspection, agency);
  return [arrivalLabel && `Arriving ${arrivalLabel} (agency estimate)`, inspection.resultComments];
}

/** Returns {label, icon, tone, subtitle, isOpen, messages, footnote} for the status card. */
export function getStatusSummary(graph, { now, isOnline }) {
  const { inspection, agency } = graph;
  return {
    ...(isResultOverdue(graph, now) ? OVERDUE_DISPLAY : getStatusDisplay(inspection)),
    subtitle: getSubtitle(graph, getLocalDate(now, agency.timezone)),
    isOpen: isOpen(inspection),
    messages: listMessages(graph, { now, isOnline }).filter(Boolean),
    footnote: inspection.status === "completed" ? getAgencyWording(graph) : null,
  };
}

/**
 * Returns the sentence for an availability of getCancelAvailability or getRescheduleAvailability,
 * or null when it is inapplicable. action is a key of ACTION_NAMES.
 */
export function describeAvailability(action, { state, deadlineAt }, agency) {
  const deadlineText = deadlineAt && formatDeadline(deadlineAt, agency.timezone);
  const actionName = ACTION_NAMES[action];
  switch (state) {
    case "allowed":
      return deadlineText ? `You can ${action} until ${deadlineText}.` : null;
    case "closed":
      return `${actionName} closed ${deadlineText}.`;
    case "forbidden":
      return `${actionName} this inspection isn’t offered online.`;
    default:
      return null;
  }
}
