import {
  addDays,
  formatClockTime,
  formatDate,
  formatDateAs,
  formatInlineDate,
  getDayDifference,
  getIsoWeekday,
  getLocalDate,
  getLocalTimestamp,
  listDates,
} from "./dates";

const MAX_DAYS_AHEAD = 30;

const DAY_LABELS = {
  date_closed: "Closed",
  date_cutoff_passed: "Too late",
  date_too_far: "Too far",
  date_too_soon: "Too soon",
  date_unavailable: "Full",
};

function findClosure(date, agency) {
  return agency.closedDates.find((closure) => closure.date === date);
}

function isBusinessDay(date, agency) {
  return agency.workDays.includes(getIsoWeekday(date)) && !findClosure(date, agency);
}

/** Returns the nearest business day after date for a dayStep of 1, or before it for -1. */
function findBusinessDay(date, dayStep, agency) {
  let candidateDate = addDays(date, dayStep);
  while (!isBusinessDay(candidateDate, agency)) {
    candidateDate = addDays(candidateDate, dayStep);
  }
  return candidateDate;
}

function getPreviousBusinessDay(date, agency) {
  return findBusinessDay(date, -1, agency);
}

export function getNextBusinessDay(date, agency) {
  return findBusinessDay(date, 1, agency);
}

/**
 * Returns the epoch milliseconds from which date can no longer be requested: the agency's cutoff
 * on the preceding business day, or the start of date when the agency has no cutoff.
 */
export function getBookingDeadline(date, agency) {
  const { nextDayCutoffTime, timezone } = agency;
  return nextDayCutoffTime
    ? getLocalTimestamp(getPreviousBusinessDay(date, agency), nextDayCutoffTime, timezone)
    : getLocalTimestamp(date, "00:00", timezone);
}

/**
 * Returns the server's error code for requesting date, or null when it can be requested.
 * availableDates is null or omitted when the agency's own calendar is unknown.
 */
export function getDateErrorCode(date, { agency, now, availableDates }) {
  const daysAhead = getDayDifference(getLocalDate(now, agency.timezone), date);
  if (daysAhead < 1) return "date_too_soon";
  if (daysAhead > MAX_DAYS_AHEAD) return "date_too_far";
  if (!isBusinessDay(date, agency)) return "date_closed";
  if (now >= getBookingDeadline(date, agency)) return "date_cutoff_passed";
  if (availableDates && !availableDates.includes(date)) return "date_unavailable";
  return null;
}

function listDatesInRange(instant, agency) {
  return listDates(addDays(getLocalDate(instant, agency.timezone), 1), MAX_DAYS_AHEAD);
}

/** Returns {date, errorCode, label}; label is "Open" or a word for why date is not. */
export function getBookingDay(date, calendar) {
  const errorCode = getDateErrorCode(date, calendar);
  return { date, errorCode, label: DAY_LABELS[errorCode] ?? "Open" };
}

/** Returns getBookingDay for each day from tomorrow to MAX_DAYS_AHEAD. */
export function listBookingDays(calendar) {
  const dates = listDatesInRange(calendar.now, calendar.agency);
  return dates.map((date) => getBookingDay(date, calendar));
}

/**
 * Returns the dates that every lookup, {dates, fetchedAt}, allows, or null when none has a
 * calendar. A cached lookup says nothing about days that were out of range when it was fetched.
 */
export function intersectAvailableDates(lookups, { agency, now }) {
  const calendars = lookups.filter((lookup) => lookup?.dates);
  if (calendars.length === 0) return null;

  return calendars.reduce(
    (commonDates, { dates, fetchedAt }) => {
      const lastKnownDate = listDatesInRange(fetchedAt, agency).at(-1);
      return commonDates.filter((date) => date > lastKnownDate || dates.includes(date));
    },
    listDatesInRange(now, agency),
  );
}

/** Returns the first date that can be requested, or null when there is none. */
export function getEarliestDate(calendar) {
  return listBookingDays(calendar).find((day) => !day.errorCode)?.date ?? null;
}

function describeClosure(date, agency) {
  const closure = findClosure(date, agency);
  return closure
    ? `${agency.name} is closed on ${formatDate(date)}${closure.name ? ` for ${closure.name}` : ""}.`
    : `${agency.name} doesn’t inspect on ${formatDateAs(date, "dddd")}s.`;
}

function describeErrorCode(errorCode, date, { agency, now }) {
  const today = getLocalDate(now, agency.timezone);
  switch (errorCode) {
    case "date_too_soon":
      return "Inspections are booked at least a day ahead.";
    case "date_too_far":
      return `Inspections are booked up to ${MAX_DAYS_AHEAD} days ahead.`;
    case "date_closed":
      return describeClosure(date, agency);
    case "date_cutoff_passed": {
      const cutoffTime = formatClockTime(agency.nextDayCutoffTime);
      const cutoffDay = formatInlineDate(getPreviousBusinessDay(date, agency), today);
      return `Booking for ${formatDate(date)} closed at ${cutoffTime} ${cutoffDay}.`;
    }
    default:
      return `${formatDate(date)} is fully booked.`;
  }
}

/** Returns why date cannot be requested and which day to try, or null when it can. */
export function getDateErrorMessage(date, calendar) {
  const errorCode = getDateErrorCode(date, calendar);
  if (!errorCode) return null;

  const openDays = listBookingDays(calendar).filter((day) => !day.errorCode);
  const nextOpenDay = openDays.find((day) => day.date > date);
  const advice = nextOpenDay
    ? `The next open day is ${formatDate(nextOpenDay.date)}.`
    : "Pick another day.";
  return `${describeErrorCode(errorCode, date, calendar)} ${advice}`;
}

/** Returns "Book by 3:00 PM for tomorrow" for date, or null when no cutoff is ahead. */
export function getCutoffNotice(date, { agency, now }, verb = "Book") {
  if (!agency.nextDayCutoffTime || now >= getBookingDeadline(date, agency)) return null;

  const today = getLocalDate(now, agency.timezone);
  const cutoffDate = getPreviousBusinessDay(date, agency);
  const cutoffDay = cutoffDate === today ? "" : ` ${formatInlineDate(cutoffDate, today)}`;
  const cutoffTime = formatClockTime(agency.nextDayCutoffTime);
  return `${verb} by ${cutoffTime}${cutoffDay} for ${formatInlineDate(date, today)}`;
}
