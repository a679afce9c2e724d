/**
 * Date arithmetic and formatting in an agency's time zone; the phone's own zone is never used.
 * An `instant` is epoch milliseconds or an ISO 8601 string, a `date` is "YYYY-MM-DD" (dates
 * compare correctly as text), and a `clockTime` is "HH:MM".
 */
import { weakMapMemoize } from "@reduxjs/toolkit";
import moment from "moment-timezone";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const RELATIVE_DAY_NAMES = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

/** Returns instant as epoch milliseconds. */
export function toTimestamp(instant) {
  return typeof instant === "number" ? instant : Date.parse(instant);
}

// Thousands of rows share a few hundred days, so the costly functions of a day are memoized.
const formatEpochDay = weakMapMemoize((day) => new Date(day * DAY_MS).toISOString().slice(0, 10));
const getZone = weakMapMemoize((timezone) => moment.tz.zone(timezone));

function toUtcDate(timestamp) {
  return formatEpochDay(Math.floor(timestamp / DAY_MS));
}

/** Returns the calendar date of instant in timezone. Builds no moment: lists call it per row. */
export function getLocalDate(instant, timezone) {
  const timestamp = toTimestamp(instant);
  return toUtcDate(timestamp - getZone(timezone).utcOffset(timestamp) * MINUTE_MS);
}

/** Returns the epoch milliseconds at which clocks in timezone read clockTime on date. */
export const getLocalTimestamp = weakMapMemoize((date, clockTime, timezone) => {
  const wallClockTimestamp = Date.parse(`${date}T${clockTime}Z`);
  return wallClockTimestamp + getZone(timezone).parse(wallClockTimestamp) * MINUTE_MS;
});

export function addDays(date, dayCount) {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns the number of days from startDate to endDate; negative when endDate is earlier. */
export function getDayDifference(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

/** Returns dayCount consecutive dates, starting with startDate. */
export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns the "YYYY-MM" month of date, moved by monthCount months. */
export function getMonth(date, monthCount = 0) {
  return moment.utc(date).add(monthCount, "months").format("YYYY-MM");
}

/** Returns the weeks of a "YYYY-MM" month, Sunday first, with null for days of other months. */
export function listMonthWeeks(month) {
  const firstDate = `${month}-01`;
  const firstSunday = addDays(firstDate, -(getIsoWeekday(firstDate) % 7));
  return Array.from({ length: 6 }, (_, index) => listDates(addDays(firstSunday, index * 7), 7))
    .map((week) => week.map((date) => (date.startsWith(month) ? date : null)))
    .filter((week) => week.some(Boolean));
}

/** Formats date with a moment pattern, such as "ddd" or "MMMM YYYY". */
export const formatDateAs = weakMapMemoize((date, pattern) => moment.utc(date).format(pattern));

function getYearPattern(date, today) {
  return today && date.slice(0, 4) !== today.slice(0, 4) ? ", YYYY" : "";
}

/** Returns "Tue, Jan 12", with the year when it differs from that of the optional today. */
export function formatDate(date, today) {
  return formatDateAs(date, `ddd, MMM D${getYearPattern(date, today)}`);
}

/** Returns "Jan 12", with the year when it differs from that of the optional today. */
export function formatShortDate(date, today) {
  return formatDateAs(date, `MMM D${getYearPattern(date, today)}`);
}

/** Returns "Yesterday", "Today", "Tomorrow", or else formatDate(date, today). */
export function formatRelativeDate(date, today) {
  return RELATIVE_DAY_NAMES[getDayDifference(today, date)] ?? formatDate(date, today);
}

/** Like formatRelativeDate, for the middle of a sentence: "tomorrow" or "Tue, Jan 12". */
export function formatInlineDate(date, today) {
  const dayName = RELATIVE_DAY_NAMES[getDayDifference(today, date)];
  return dayName?.toLowerCase() ?? formatDate(date, today);
}

/** Returns "3:00 PM" for the clockTime "15:00". */
export function formatClockTime(clockTime) {
  return moment.utc(clockTime, "HH:mm").format("h:mm A");
}

/** Returns "10:42 AM". */
export function formatTime(instant, timezone) {
  return moment.tz(toTimestamp(instant), timezone).format("h:mm A");
}

/** Returns "10:42 AM PST". */
export function formatZonedTime(instant, timezone) {
  return moment.tz(toTimestamp(instant), timezone).format("h:mm A z");
}

/** Returns "Fri, Jan 8, 10:42 AM PST", or only the date when hasTime is false. */
export function formatDateTime(instant, timezone, { today, hasTime = true } = {}) {
  const dateText = formatDate(getLocalDate(instant, timezone), today);
  return hasTime ? `${dateText}, ${formatZonedTime(instant, timezone)}` : dateText;
}

/** Like formatDateTime, but midnight, which reads as either day, is 11:59 PM of the day before. */
export function formatDeadline(instant, timezone) {
  const timestamp = toTimestamp(instant);
  const isMidnight =
    timestamp === getLocalTimestamp(getLocalDate(timestamp, timezone), "00:00", timezone);
  return formatDateTime(isMidnight ? timestamp - MINUTE_MS : timestamp, timezone);
}

/** Returns text with a no-break space before each time's AM or PM, so that neither wraps alone. */
export function preventTimeWrapping(text) {
  return text.replace(/(\d) ([AP]M)\b/g, "$1\u00A0$2");
}

/** Returns "9:30–10:30 AM" or "8 AM–12 PM". */
export function formatTimeRange(startInstant, endInstant, timezone) {
  const [[startTime, startPeriod], [endTime, endPeriod]] = [startInstant, endInstant].map(
    (instant) => formatTime(instant, timezone).replace(":00", "").split(" "),
  );
  const startText = startPeriod === endPeriod ? startTime : `${startTime} ${startPeriod}`;
  return `${startText}–${endTime} ${endPeriod}`;
}
