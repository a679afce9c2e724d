/** Derives the Today screen from project summaries (see summarizeProject). */
import { addDays, formatInlineDate, getLocalDate } from "./dates";
import { getRefusalMessage } from "./errorMessages";
import { isOverdue } from "./inspectionGroups";
import { getInspectionDate, getVisitBounds } from "./inspectionSchedule";
import { getCorrectionProgress, isUnsent } from "./inspectionStatus";
import { EXPIRY_WARNING_DAYS, getPermitExpiry, isPermitBookable } from "./permitProgress";

/**
 * @typedef {object} AttentionItem
 * @property {string} key
 * @property {string} kind One of ATTENTION_KINDS.
 * @property {string} title
 * @property {string} subtitle Names the job or the agency.
 * @property {string} message
 * @property {"reinspect" | "edit" | "send" | "call" | "book" | "open" | "relink"} action
 * @property {import("../api/types").Agency} agency
 * @property {import("../api/types").Project} [project]
 * @property {import("../api/types").Permit} [permit]
 * @property {import("../api/types").Inspection} [inspection]
 */

/** Most urgent first. */
const ATTENTION_KINDS = ["refused", "unsent", "failed", "linkExpired", "overdue", "expiring"];
const FINISHED_PERMIT_STATUSES = ["finaled", "closed"];

/** Returns the project's title, or its permit numbers when it has no address or nickname. */
function getProjectName({ project, title, subtitle }) {
  return project.address || project.nickname ? title : subtitle;
}

function createInspectionItem(summary, inspection, fields) {
  const { project, agency } = summary;
  return {
    key: inspection.id,
    subtitle: getProjectName(summary),
    project,
    agency,
    inspection,
    ...fields,
  };
}

function getDateText(inspection, agency, today) {
  const date = getInspectionDate(inspection, agency);
  return date ? formatInlineDate(date, today) : "an unknown date";
}

function getFailureMessage(inspection) {
  const { items, label } = getCorrectionProgress(inspection);
  return items.length > 0 ? `${label}. No re-inspection is booked.` : "No re-inspection is booked.";
}

/** A failure needs nothing more once it is booked again or its permit is finished. */
function listFailureItems(summary) {
  return summary.failures.flatMap((inspection) => {
    const permit = summary.permits.find(({ id }) => id === inspection.permitId);
    const isRebooked = summary.openVisits.some(
      (visit) =>
        visit.inspection.permitId === permit.id && visit.inspection.type === inspection.type,
    );
    if (isRebooked || FINISHED_PERMIT_STATUSES.includes(permit.status)) return [];
    return createInspectionItem(summary, inspection, {
      kind: "failed",
      title: `${inspection.type} failed`,
      message: getFailureMessage(inspection),
      action: isPermitBookable(permit) ? "reinspect" : "open",
    });
  });
}

function listRefusedItems(summary) {
  return summary.refusedRequests.map((inspection) =>
    createInspectionItem(summary, inspection, {
      kind: "refused",
      title: `${inspection.type} not booked`,
      message: getRefusalMessage(inspection),
      action: "edit",
    }),
  );
}

function listOpenVisitItems(summary, now) {
  const { agency } = summary;
  const today = getLocalDate(now, agency.timezone);

  return summary.openVisits.flatMap(({ inspection, date }) => {
    if (isUnsent(inspection)) {
      return createInspectionItem(summary, inspection, {
        kind: "unsent",
        title: `${inspection.type} not sent yet`,
        message: `The agency doesn’t have your request for ${getDateText(inspection, agency, today)}.`,
        action: inspection.isQueued ? "send" : "open",
      });
    }
    if (date > today || !isOverdue(inspection, agency, now)) return [];
    return createInspectionItem(summary, inspection, {
      kind: "overdue",
      title: `No result for ${inspection.type}`,
      message: `It was due ${getDateText(inspection, agency, today)}.`,
      action: agency.phone ? "call" : "open",
    });
  });
}

function listExpiryItems({ project, agency, permits, title }, now) {
  const lastDate = addDays(getLocalDate(now, agency.timezone), EXPIRY_WARNING_DAYS);
  return permits.flatMap((permit) => {
    const expiry = permit.estimatedExpiryDate <= lastDate && getPermitExpiry(permit, agency, now);
    if (!expiry) return [];
    return {
      key: permit.id,
      kind: "expiring",
      title: `Permit ${permit.number}`,
      subtitle: title,
      message: expiry.message,
      action: isPermitBookable(permit) ? "book" : "open",
      project,
      agency,
      permit,
    };
  });
}

/** Returns one project's AttentionItems. Its stale data yields none while its link is expired. */
export function listProjectAttentionItems(summary, now) {
  if (summary.isLinkExpired) return [];
  return [
    ...listRefusedItems(summary),
    ...listOpenVisitItems(summary, now),
    ...listFailureItems(summary),
    ...listExpiryItems(summary, now),
  ];
}

/** @returns {AttentionItem} */
export function createExpiredLinkItem(agency) {
  return {
    key: `link:${agency.id}`,
    kind: "linkExpired",
    title: "Agency sign-in expired",
    subtitle: agency.name,
    message: "You won’t get results or be able to book until you re-link.",
    action: "relink",
    agency,
  };
}

export function compareAttentionItems(first, second) {
  return ATTENTION_KINDS.indexOf(first.kind) - ATTENTION_KINDS.indexOf(second.kind);
}

/**
 * Returns one project's visits on its agency's current and next day, as {key, day, startAt, today,
 * inspection, permit, project, agency}, with day "today" or "tomorrow". Unsent ones are not visits.
 */
export function listProjectVisits({ project, agency, permits, openVisits }, now) {
  const today = getLocalDate(now, agency.timezone);
  const daysByDate = { [today]: "today", [addDays(today, 1)]: "tomorrow" };

  return openVisits
    .filter(({ inspection, date }) => date in daysByDate && !isUnsent(inspection))
    .map(({ inspection, date }) => ({
      key: `visit:${inspection.id}`,
      day: daysByDate[date],
      startAt: getVisitBounds(inspection, agency).startAt,
      today,
      inspection,
      permit: permits.find(({ id }) => id === inspection.permitId),
      project,
      agency,
    }));
}
