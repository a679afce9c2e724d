import { getInspectionDate, sortAttempts } from "./inspectionSchedule";
import {
  getResultDisplay,
  getUnresolvedFailures,
  isDraft,
  isOpen,
  isRefused,
  listAgencyCancellations,
  listLastAttempts,
  listResults,
  needsReinspection,
} from "./inspectionStatus";
import { createSearchKey } from "./search";

export const PROJECT_STATUS_LABELS = {
  open: "Open",
  on_hold: "On hold",
  finaled: "Finaled",
  closed: "Closed",
};

const NO_ADDRESS_TITLE = "No address on file";
const LAST_DATE = "9999-12-31";
const SORT_RANKS = { failed: 0, booked: 1, unfinished: 2, finished: 3, linkExpired: 4 };

/** Returns the nickname, else the street address, else a placeholder. */
export function getProjectTitle(project) {
  return project.nickname || project.address || NO_ADDRESS_TITLE;
}

/** Returns "418 Alder St, Riverton, CA 95501", or null when the project has no street address. */
export function getFullAddress({ address, city, state, postalCode }) {
  if (!address) return null;
  const region = [state, postalCode].filter(Boolean).join(" ");
  return [address, city, region].filter(Boolean).join(", ");
}

export function hasCoordinates(project) {
  return Number.isFinite(project.lat) && Number.isFinite(project.lng);
}

/** Returns what identifies the project when its title does not: its address or its permit numbers. */
function getProjectSubtitle(project, permits) {
  if (!project.address) return permits.map(({ number }) => number).join(", ");
  return project.nickname ? project.address : null;
}

/**
 * Returns resultBadge, the {label, icon, tone} of the last result or null. It names the unresolved
 * failures when that result is one of them; after any other result, failureLabel names them.
 */
function getResultLabels(failures, results) {
  const subject = failures.length === 1 ? failures[0].type : failures.length;
  const failureLabel = failures.length > 0 ? `${subject} failed` : null;
  const lastResult = results.at(-1)?.result;
  if (lastResult === "fail") {
    return {
      resultBadge: { ...getResultDisplay("fail"), label: failureLabel },
      failureLabel: null,
    };
  }
  return { resultBadge: lastResult ? getResultDisplay(lastResult) : null, failureLabel };
}

function getSortRank({ project, isLinkExpired, failures, openVisits }) {
  if (isLinkExpired) return SORT_RANKS.linkExpired;
  if (project.status === "finaled" || project.status === "closed") return SORT_RANKS.finished;
  if (failures.length > 0) return SORT_RANKS.failed;
  return openVisits.length > 0 ? SORT_RANKS.booked : SORT_RANKS.unfinished;
}

/**
 * Derives all that the Projects and Today screens need from one project. The result does not
 * depend on the time, so it can be memoized until one of the inputs changes.
 */
export function summarizeProject({ project, agency, isLinkExpired, permits, inspections }) {
  const results = listResults(inspections);
  const failures = getUnresolvedFailures(results);
  const openVisits = sortAttempts(inspections.filter(isOpen)).map((inspection) => ({
    inspection,
    date: getInspectionDate(inspection, agency),
  }));
  const title = getProjectTitle(project);
  const sortRank = getSortRank({ project, isLinkExpired, failures, openVisits });

  return {
    project,
    agency,
    permits,
    isLinkExpired,
    title,
    subtitle: getProjectSubtitle(project, permits),
    results,
    failures,
    unpassedResults: listLastAttempts(results).filter(needsReinspection),
    openVisits,
    drafts: inspections.filter(isDraft),
    agencyCancellations: listAgencyCancellations(inspections),
    refusedRequests: inspections.filter(isRefused),
    ...getResultLabels(failures, results),
    searchKey: createSearchKey([
      project.nickname,
      getFullAddress(project),
      ...permits.map(({ number }) => number),
    ]),
    sortKey: `${sortRank} ${openVisits[0]?.date ?? LAST_DATE} ${title.toLowerCase()} ${project.id}`,
  };
}

/** Sorts failures first, then bookings by date, then the rest by title, and expired links last. */
export function compareSummaries(first, second) {
  return first.sortKey < second.sortKey ? -1 : 1;
}

/** Returns the first open {inspection, date} from today on, else the last overdue one, else null. */
export function getNextVisit({ openVisits }, today) {
  return openVisits.find(({ date }) => date >= today) ?? openVisits.at(-1) ?? null;
}
