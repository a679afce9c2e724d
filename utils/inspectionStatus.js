import { toTimestamp } from "./dates";
import { sortAttempts } from "./inspectionSchedule";

const STATUS_DISPLAYS = {
  draft: { label: "Draft", icon: "create", tone: "neutral" },
  refused: { label: "Not booked", icon: "alert-circle", tone: "danger" },
  unsent: { label: "Not sent yet", icon: "cloud-upload", tone: "warning" },
  requested: { label: "Requested", icon: "time", tone: "neutral" },
  scheduled: { label: "Scheduled", icon: "calendar", tone: "primary" },
  in_progress: { label: "In progress", icon: "construct", tone: "primary" },
  cancelled: { label: "Cancelled", icon: "ban", tone: "neutral" },
  cancel: { label: "Cancelling", icon: "hourglass", tone: "warning" },
  reschedule: { label: "Rescheduling", icon: "hourglass", tone: "warning" },
};

const RESULT_DISPLAYS = {
  pass: { label: "Passed", icon: "checkmark-circle", tone: "success" },
  partial: { label: "Partial", icon: "remove-circle", tone: "warning" },
  fail: { label: "Failed", icon: "close-circle", tone: "danger" },
  none: { label: "No result", icon: "help-circle", tone: "neutral" },
};

const CHANGEABLE_STATUSES = ["requested", "scheduled"];
const OPEN_STATUSES = [...CHANGEABLE_STATUSES, "in_progress"];

export function isOpen(inspection) {
  return OPEN_STATUSES.includes(inspection.status);
}

/** True for a booking to which the agency has assigned a date. */
export function isScheduled(inspection) {
  return inspection.status === "scheduled" && Boolean(inspection.scheduledAt);
}

/** True for a request that the agency is not known to have. */
export function isUnsent(inspection) {
  return inspection.status === "requested" && inspection.syncState === "pending";
}

export function isRefused(inspection) {
  return inspection.status === "draft" && inspection.syncState === "error";
}

/** True for a form that was saved but never submitted. */
export function isDraft(inspection) {
  return inspection.status === "draft" && !isRefused(inspection);
}

/** True for a request that the agency accepted and later turned down. */
export function isDeclined({ status, timeline }) {
  return status === "cancelled" && timeline.at(-1)?.event === "declined";
}

/** True when the agency cannot have the request, so it can still be edited or discarded. */
export function isEditable(inspection) {
  return (
    inspection.status === "draft" || Boolean(inspection.isQueued && !inspection.wasTransmitted)
  );
}

/** True for a completed visit that has to be repeated. */
export function needsReinspection(inspection) {
  return inspection.status === "completed" && ["fail", "partial"].includes(inspection.result);
}

/** Returns the distinct failed items, and a label such as "1 of 2 fixed". */
export function getCorrectionProgress({ failedItems, fixedItems }) {
  const items = [...new Set(failedItems)];
  const fixedCount = items.filter((item) => fixedItems.includes(item)).length;
  return { items, label: `${fixedCount} of ${items.length} fixed` };
}

/** Returns the inspection's type. A draft can have several types, or none yet. */
export function getInspectionTitle({ status, type, types }) {
  return (status === "draft" && types?.join(", ")) || type || "Inspection request";
}

/** Returns {label, icon, tone} for a result: pass, partial, fail or none. */
export function getResultDisplay(result) {
  return RESULT_DISPLAYS[result] ?? RESULT_DISPLAYS.none;
}

/** Returns {label, icon, tone}; icon is an Ionicons name and tone a theme tone. */
export function getStatusDisplay(inspection) {
  if (inspection.status === "completed") return getResultDisplay(inspection.result);
  if (isRefused(inspection)) return STATUS_DISPLAYS.refused;
  if (isUnsent(inspection)) return STATUS_DISPLAYS.unsent;
  return STATUS_DISPLAYS[inspection.pendingAction ?? inspection.status];
}

function getAvailability(inspection, isPermitted, deadlineAt, now) {
  const isChangeable =
    CHANGEABLE_STATUSES.includes(inspection.status) &&
    !isUnsent(inspection) &&
    !inspection.pendingAction;
  if (!isChangeable) return { state: "inapplicable", deadlineAt: null };
  if (deadlineAt && now >= toTimestamp(deadlineAt)) return { state: "closed", deadlineAt };
  if (!isPermitted) return { state: "forbidden", deadlineAt: null };
  return { state: "allowed", deadlineAt };
}

/**
 * Returns {state, deadlineAt}. state is "allowed", "closed" (the deadline has passed), "forbidden"
 * (the agency does not offer it online) or "inapplicable" (there is no booking to change).
 */
export function getCancelAvailability(inspection, now) {
  return getAvailability(inspection, inspection.isCancellable, inspection.cancelDeadlineAt, now);
}

/** Returns {state, deadlineAt}, with the states of getCancelAvailability. */
export function getRescheduleAvailability(inspection, now) {
  const { isReschedulable, rescheduleDeadlineAt } = inspection;
  return getAvailability(inspection, isReschedulable, rescheduleDeadlineAt, now);
}

/** True when a booking exists but one of availabilities needs a call to the agency. */
export function isChangeRestricted(availabilities) {
  return Object.values(availabilities).some(
    ({ state }) => state === "closed" || state === "forbidden",
  );
}

/** Returns the requested or scheduled inspection that blocks another request of its type. */
export function findOpenRequest(inspections, permitId, type) {
  return inspections.find(
    (inspection) =>
      inspection.permitId === permitId &&
      inspection.type === type &&
      CHANGEABLE_STATUSES.includes(inspection.status),
  );
}

/** Returns the completed inspections that have a result, oldest first. */
export function listResults(inspections) {
  return sortAttempts(
    inspections.filter(({ status, result }) => status === "completed" && result !== "none"),
  );
}

/** Returns the key that all attempts at one type on one permit share. */
export function getTypeKey({ permitId, type }) {
  return `${permitId}:${type}`;
}

/** Returns the last of inspections for each permit and type. */
export function listLastAttempts(inspections) {
  const entries = inspections.map((inspection) => [getTypeKey(inspection), inspection]);
  return [...new Map(entries).values()];
}

/**
 * Returns the inspections that the agency declined or cancelled, and that no newer request of their
 * type follows. A cancellation in the app has no cancellationReason.
 */
export function listAgencyCancellations(inspections) {
  const isCancelledByAgency = (inspection) =>
    isDeclined(inspection) || Boolean(inspection.cancellationReason);
  const isNewestRequest = (inspection) =>
    !inspections.some(
      (other) =>
        getTypeKey(other) === getTypeKey(inspection) &&
        !isDraft(other) &&
        toTimestamp(other.createdAt) > toTimestamp(inspection.createdAt),
    );
  return inspections.filter(isCancelledByAgency).filter(isNewestRequest);
}

/** Returns, newest first, the last failure of each permit and type that has not passed since. */
export function getUnresolvedFailures(inspections) {
  const failuresByKey = new Map();
  for (const inspection of listResults(inspections)) {
    const key = getTypeKey(inspection);
    if (inspection.result === "fail") failuresByKey.set(key, inspection);
    if (inspection.result === "pass") failuresByKey.delete(key);
  }
  return sortAttempts([...failuresByKey.values()]).reverse();
}
