import pluralize from "pluralize";

import { formatDateAs, getDayDifference, getLocalDate } from "./dates";
import { isOpen, listResults } from "./inspectionStatus";

const EXPIRY_THRESHOLDS = [
  { thresholdDays: 7, tone: "danger" },
  { thresholdDays: 14, tone: "warning" },
  { thresholdDays: 30, tone: "primary" },
];

/** No warning is given earlier than this many days before the estimated expiry. */
export const EXPIRY_WARNING_DAYS = EXPIRY_THRESHOLDS.at(-1).thresholdDays;

const PERMIT_STATUS_DISPLAYS = {
  issued: { label: "Issued", icon: "document-text", tone: "primary" },
  active: { label: "Active", icon: "construct", tone: "primary" },
  pending: { label: "Pending", icon: "time", tone: "neutral" },
  on_hold: { label: "On hold", icon: "pause-circle", tone: "warning" },
  expired: { label: "Expired", icon: "alert-circle", tone: "danger" },
  finaled: { label: "Finaled", icon: "checkmark-circle", tone: "success" },
  closed: { label: "Closed", icon: "lock-closed", tone: "neutral" },
};

export function isPermitBookable(permit) {
  return permit.status === "issued" || permit.status === "active";
}

/** Returns {label, icon, tone}; label is the agency's own wording where it gave one. */
export function getPermitStatusDisplay(permit) {
  const display = PERMIT_STATUS_DISPLAYS[permit.status];
  return { ...display, label: permit.rawStatus || display.label };
}

export function getBlockingHolds(permit) {
  return permit.holds.filter((hold) => hold.isBlocking);
}

/** Returns the latest result (pass, partial or fail) of each type among one permit's inspections. */
export function getLatestResultsByType(inspections) {
  return new Map(listResults(inspections).map(({ type, result }) => [type, result]));
}

/**
 * Splits the permit's required types by its inspections. remainingTypes have not passed, and
 * unbookedTypes are the remaining ones with no open inspection.
 */
export function getPermitProgress(permit, inspections) {
  const resultsByType = getLatestResultsByType(inspections);
  const openTypes = new Set(inspections.filter(isOpen).map(({ type }) => type));
  const requiredTypes = permit.requiredInspectionTypes;
  const remainingTypes = requiredTypes.filter((type) => resultsByType.get(type) !== "pass");

  return {
    requiredCount: requiredTypes.length,
    passedTypes: requiredTypes.filter((type) => resultsByType.get(type) === "pass"),
    remainingTypes,
    unbookedTypes: remainingTypes.filter((type) => !openTypes.has(type)),
  };
}

function getExpiryMessage(daysLeft) {
  if (daysLeft < 0) return "May have expired (estimate)";
  if (daysLeft === 0) return "May expire today (estimate)";
  return `Expires in about ${pluralize("day", daysLeft, true)} (estimate)`;
}

/**
 * Returns {daysLeft, thresholdDays, tone, dateLabel, message}, or null when the permit is not
 * running or has no estimate. thresholdDays is 30, 14 or 7, or null while expiry is further off.
 */
export function getPermitExpiry(permit, agency, now) {
  const expiryDate = permit.estimatedExpiryDate;
  if (!expiryDate || !(isPermitBookable(permit) || permit.status === "on_hold")) return null;

  const daysLeft = getDayDifference(getLocalDate(now, agency.timezone), expiryDate);
  const threshold = EXPIRY_THRESHOLDS.find(({ thresholdDays }) => daysLeft <= thresholdDays);
  return {
    daysLeft,
    thresholdDays: threshold?.thresholdDays ?? null,
    tone: threshold?.tone ?? "neutral",
    dateLabel: `About ${formatDateAs(expiryDate, "MMM D, YYYY")}`,
    message: getExpiryMessage(daysLeft),
  };
}
