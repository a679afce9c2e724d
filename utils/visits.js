import { getNextBusinessDay } from "./agencyCalendar";
import { addDays, getLocalDate, toTimestamp } from "./dates";
import { getAttemptTimestamp, getInspectionDate, getVisitBounds } from "./inspectionSchedule";
import { isOpen, isUnsent } from "./inspectionStatus";

/** Returns the epoch milliseconds of the result, else of the arrival estimate or the booking. */
function getVisitTimestamp(inspection, agency) {
  if (!isOpen(inspection)) return getAttemptTimestamp(inspection);
  return toTimestamp(
    inspection.estimatedArrivalStartAt ?? getVisitBounds(inspection, agency).startAt,
  );
}

/** results is sorted oldest first, so only its end is read. */
function listResultsOfDate(results, date, agency) {
  const lastEarlierIndex = results.findLastIndex(
    (inspection) => getInspectionDate(inspection, agency) !== date,
  );
  return results.slice(lastEarlierIndex + 1).map((inspection) => ({ inspection, date }));
}

/**
 * Returns one project's visits on its agency's current and next day, as {key, day, startAt, today,
 * inspection, permit, project, agency}, with day "today", "tomorrow" or, when the agency is closed
 * tomorrow, "nextWorkDay". A visit stays for the day of its result. Unsent requests are not visits.
 */
export function listProjectVisits({ project, agency, permits, openVisits, results }, now) {
  const today = getLocalDate(now, agency.timezone);
  const daysByDate = {
    [today]: "today",
    [getNextBusinessDay(today, agency)]: "nextWorkDay",
    [addDays(today, 1)]: "tomorrow",
  };

  return [...listResultsOfDate(results, today, agency), ...openVisits]
    .filter(({ inspection, date }) => date in daysByDate && !isUnsent(inspection))
    .map(({ inspection, date }) => ({
      key: `visit:${inspection.id}`,
      day: daysByDate[date],
      startAt: getVisitTimestamp(inspection, agency),
      today,
      inspection,
      permit: permits.find(({ id }) => id === inspection.permitId),
      project,
      agency,
    }));
}
