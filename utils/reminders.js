import { getBookingDeadline } from "./agencyCalendar";
import { formatDate, formatZonedTime, getLocalTimestamp, HOUR_MS, MINUTE_MS } from "./dates";
import { getInspectionDate, getTimeLabel, getVisitBounds } from "./inspectionSchedule";
import { isScheduled, isUnsent } from "./inspectionStatus";
import { getProjectTitle } from "./projectSummary";

/** The second reminder also covers a request that is queued within the last hour. */
const CUTOFF_LEAD_MINUTES = [60, 15];
const MORNING_CLOCK_TIME = "06:30";
/** Deadline for reminders where the agency accepts next-day requests until midnight. */
const EVENING_LEAD_MS = 5 * HOUR_MS;
/** iOS keeps only the 64 soonest local notifications of an app. */
const MAX_REMINDER_COUNT = 60;

function listCutoffReminders({ inspection, project, agency }) {
  const { id, type, preferredDate } = inspection;
  const deadlineAt = getBookingDeadline(preferredDate, agency);
  const hasCutoff = Boolean(agency.nextDayCutoffTime);
  const deadlineText = hasCutoff ? `by ${formatZonedTime(deadlineAt, agency.timezone)}` : "today";

  return CUTOFF_LEAD_MINUTES.map((leadMinutes) => ({
    id: `cutoff-${leadMinutes}-${id}`,
    title: `${type} request not sent yet`,
    getBody: () =>
      `${getProjectTitle(project)}: open Greentag with signal ${deadlineText} to book ${formatDate(preferredDate)}.`,
    fireAt: deadlineAt - (hasCutoff ? 0 : EVENING_LEAD_MS) - leadMinutes * MINUTE_MS,
    inspectionId: id,
  }));
}

function createMorningReminder({ inspection, project, agency }) {
  const date = getInspectionDate(inspection, agency);
  const morningAt = getLocalTimestamp(date, MORNING_CLOCK_TIME, agency.timezone);

  return {
    id: `morning-${inspection.id}`,
    title: `${inspection.type} inspection today`,
    getBody: () =>
      [getProjectTitle(project), getTimeLabel(inspection, agency)].filter(Boolean).join(" · "),
    fireAt: Math.min(morningAt, getVisitBounds(inspection, agency).startAt - HOUR_MS),
    inspectionId: inspection.id,
  };
}

function listInspectionReminders(entry) {
  const { inspection } = entry;
  if (isUnsent(inspection)) return listCutoffReminders(entry);
  return isScheduled(inspection) ? [createMorningReminder(entry)] : [];
}

/**
 * Returns the local reminders still to fire, soonest first, as {id, title, body, fireAt,
 * inspectionId} with fireAt in epoch milliseconds. entries are {inspection, project, agency}.
 * Formatting a time is slow, so only the reminders that are kept get their body.
 */
export function listReminders(entries, now) {
  return entries
    .flatMap(listInspectionReminders)
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ getBody, ...reminder }) => ({ ...reminder, body: getBody() }));
}
