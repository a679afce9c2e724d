/** Derives the Today screen from project summaries (see summarizeProject). */
import { getCutoffNotice } from "./agencyCalendar";
import { addDays, formatInlineDate, getLocalDate } from "./dates";
import { getRefusalMessage } from "./errorMessages";
import { isOverdue } from "./inspectionGroups";
import { getInspectionDate } from "./inspectionSchedule";
import {
  getCorrectionProgress,
  getInspectionTitle,
  getTypeKey,
  isDeclined,
  isUnsent,
} from "./inspectionStatus";
import { EXPIRY_WARNING_DAYS, getPermitExpiry, isPermitBookable } from "./permitProgress";

/**
 * @typedef {object} AttentionItem
 * @property {string} key
 * @property {string} kind One of ATTENTION_KINDS.
 * @property {string} title
 * @property {string} subtitle Names the project or the agency.
 * @property {string} message
 * @property {"reinspect" | "rebook" | "edit" | "send" | "call" | "book" | "open" | "relink"} action
 * @property {import("../api/types").Agency} agency
 * @property {import("../api/types").Project} [project]
 * @property {import("../api/types").Permit} [permit]
 * @property {import("../api/types").Inspection} [inspection]
 */

/** Most urgent first. */
const ATTENTION_KINDS = [
  "linkExpired",
  "refused",
  "cancelled",
  "unsent",
  "draft",
  "failed",
  "partial",
  "overdue",
  "expiring",
];
/** Days past its date for which a cancellation is listed, since the user cannot dismiss one. */
const CANCELLATION_RETENTION_DAYS = 7;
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

/** Returns the permit of inspection, or null once its type is rebooked or the permit is finished. */
function findUnbookedPermit({ permits, openVisits }, inspection) {
  const permit = permits.find(({ id }) => id === inspection.permitId);
  const isRebooked = openVisits.some(
    (visit) => getTypeKey(visit.inspection) === getTypeKey(inspection),
  );
  return isRebooked || FINISHED_PERMIT_STATUSES.includes(permit.status) ? null : permit;
}

function listFailureItems(summary) {
  return summary.unpassedResults.flatMap((inspection) => {
    const permit = findUnbookedPermit(summary, inspection);
    if (!permit) return [];
    const isFailed = inspection.result === "fail";
    return createInspectionItem(summary, inspection, {
      kind: isFailed ? "failed" : "partial",
      title: `${inspection.type} ${isFailed ? "failed" : "partly passed"}`,
      message: getFailureMessage(inspection),
      action: isPermitBookable(permit) ? "reinspect" : "open",
    });
  });
}

function listCancellationItems(summary, today) {
  const firstDate = addDays(today, -CANCELLATION_RETENTION_DAYS);
  return summary.agencyCancellations.flatMap((inspection) => {
    const isRecent = getInspectionDate(inspection, summary.agency) >= firstDate;
    const permit = isRecent && findUnbookedPermit(summary, inspection);
    if (!permit) return [];
    return createInspectionItem(summary, inspection, {
      kind: "cancelled",
      title: `${inspection.type} ${isDeclined(inspection) ? "declined" : "cancelled"}`,
      message: inspection.cancellationReason ?? "The agency gave no reason.",
      action: isPermitBookable(permit) ? "rebook" : "open",
    });
  });
}

/** Returns sentence, and the cutoff for the request's date while that is ahead. */
function appendCutoff(sentence, { preferredDate }, agency, now) {
  const cutoffNotice = getCutoffNotice(preferredDate, { agency, now }, "Send");
  return cutoffNotice ? `${sentence} ${cutoffNotice}.` : sentence;
}

/** Only a draft with a current date can be mistaken for a request. */
function listDraftItems(summary, today, now) {
  const { agency, drafts } = summary;
  return drafts
    .filter(({ preferredDate }) => preferredDate >= today)
    .map((draft) => {
      const sentence = `Your request for ${getDateText(draft, agency, today)} is still a draft.`;
      return createInspectionItem(summary, draft, {
        kind: "draft",
        title: `${getInspectionTitle(draft)} not submitted`,
        message: appendCutoff(sentence, draft, agency, now),
        action: "edit",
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

function listOpenVisitItems(summary, today, now) {
  const { agency } = summary;

  return summary.openVisits.flatMap(({ inspection, date }) => {
    if (isUnsent(inspection)) {
      const sentence = `The agency doesn’t have your request for ${getDateText(inspection, agency, today)}.`;
      return createInspectionItem(summary, inspection, {
        kind: "unsent",
        title: `${inspection.type} not sent yet`,
        message: appendCutoff(sentence, inspection, agency, now),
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
  const today = getLocalDate(now, summary.agency.timezone);
  const requestItems = [...listRefusedItems(summary), ...listCancellationItems(summary, today)];
  // The row of a re-inspection that was refused or cancelled replaces that of its failure.
  const requestedKeys = requestItems.map(({ inspection }) => getTypeKey(inspection));
  return [
    ...requestItems,
    ...listOpenVisitItems(summary, today, now),
    ...listDraftItems(summary, today, now),
    ...listFailureItems(summary).filter(
      ({ inspection }) => !requestedKeys.includes(getTypeKey(inspection)),
    ),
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

export function formatAttentionCount(itemCount) {
  return `${itemCount} ${itemCount === 1 ? "needs" : "need"} attention`;
}

export function compareAttentionItems(first, second) {
  return ATTENTION_KINDS.indexOf(first.kind) - ATTENTION_KINDS.indexOf(second.kind);
}
