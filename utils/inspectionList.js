/** Filters and sections of the Inspections tab. An entry is the result of createListEntry. */
import { addDays, formatDateAs, formatShortDate, getDayDifference, getLocalDate } from "./dates";
import { getOverdueTimestamp } from "./inspectionGroups";
import { getAttemptTimestamp, getInspectionDate, getVisitBounds } from "./inspectionSchedule";
import { isDraft, isOpen, isRefused } from "./inspectionStatus";

/** In the order of the Upcoming list. */
const SECTION_TITLES = {
  refused: "Not booked",
  overdue: "Waiting for a result",
  today: "Today",
  tomorrow: "Tomorrow",
  later: "Later",
  undated: "No date",
  drafts: "Drafts",
};

/** Each preset spans dayCount days on both sides of today, so it suits either list. */
export const DATE_PRESETS = [
  { value: "today", dayCount: 0, upcomingLabel: "Today", pastLabel: "Today" },
  { value: "week", dayCount: 7, upcomingLabel: "Next 7 days", pastLabel: "Last 7 days" },
  { value: "month", dayCount: 30, upcomingLabel: "Next 30 days", pastLabel: "Last 30 days" },
];

/** Returns a list row with the values that sorting and filtering need, computed once. */
export function createListEntry({ inspection, permit, project, agency }) {
  const visitBounds = isOpen(inspection) ? getVisitBounds(inspection, agency) : null;
  const date = getInspectionDate(inspection, agency);
  return {
    key: inspection.id,
    listName: isOpen(inspection) ? "upcoming" : inspection.status,
    inspection,
    permit,
    project,
    agency,
    date,
    month: date?.slice(0, 7) ?? "undated",
    sortTimestamp: visitBounds?.startAt ?? getAttemptTimestamp(inspection),
    overdueTimestamp: getOverdueTimestamp(inspection, agency),
  };
}

/** Returns the current date of each agency, by agency id. */
export function getTodayByAgencyId(agencies, now) {
  return Object.fromEntries(agencies.map(({ id, timezone }) => [id, getLocalDate(now, timezone)]));
}

function getDateBounds(dateRange, today) {
  const preset = DATE_PRESETS.find(({ value }) => value === dateRange.preset);
  return preset
    ? { startDate: addDays(today, -preset.dayCount), endDate: addDays(today, preset.dayCount) }
    : dateRange;
}

/** Returns the label of dateRange, which is null, {preset} or {startDate, endDate}. */
export function getDateRangeLabel(dateRange, isUpcoming) {
  if (!dateRange) return "Any date";
  const preset = DATE_PRESETS.find(({ value }) => value === dateRange.preset);
  if (preset) return isUpcoming ? preset.upcomingLabel : preset.pastLabel;
  const dates = new Set([dateRange.startDate, dateRange.endDate]);
  return [...dates].map((date) => formatShortDate(date)).join(" – ");
}

/** Returns the entries that match agencyId and dateRange. A null filter matches all. */
export function filterEntries(entries, { agencyId, dateRange }, todayByAgencyId) {
  const agencyEntries = agencyId ? entries.filter(({ agency }) => agency.id === agencyId) : entries;
  if (!dateRange) return agencyEntries;

  const boundsByAgencyId = new Map(
    Object.entries(todayByAgencyId).map(([id, today]) => [id, getDateBounds(dateRange, today)]),
  );
  return agencyEntries.filter(({ agency, date }) => {
    const { startDate, endDate } = boundsByAgencyId.get(agency.id);
    return date !== null && date >= startDate && date <= endDate;
  });
}

function createHeaderRow(title) {
  return { key: `header:${title}`, title };
}

/** Returns the entries of listName in display order. Upcoming includes the drafts. */
export function sortListEntries(lists, listName) {
  return listName === "upcoming"
    ? [...lists.upcoming, ...lists.drafts].sort(
        (first, second) => first.sortTimestamp - second.sortTimestamp,
      )
    : [...lists[listName]].sort((first, second) => second.sortTimestamp - first.sortTimestamp);
}

function getUpcomingSection({ inspection, date, overdueTimestamp }, today, now) {
  if (isRefused(inspection)) return "refused";
  if (isDraft(inspection)) return "drafts";
  if (!date) return "undated";
  if (overdueTimestamp !== null && now > overdueTimestamp) return "overdue";
  const daysAhead = getDayDifference(today, date);
  if (daysAhead < 0) return "refused";
  return ["today", "tomorrow"][daysAhead] ?? "later";
}

/** Returns the lists of entries by getSection(entry), each in the order of entries. */
function groupBySection(entries, getSection) {
  const entriesBySection = {};
  for (const entry of entries) {
    (entriesBySection[getSection(entry)] ??= []).push(entry);
  }
  return entriesBySection;
}

/** Returns header rows ({key, title}) and entries, for sorted open inspections and drafts. */
export function listUpcomingRows(entries, todayByAgencyId, now) {
  const entriesBySection = groupBySection(entries, (entry) =>
    getUpcomingSection(entry, todayByAgencyId[entry.agency.id], now),
  );
  return Object.entries(SECTION_TITLES)
    .filter(([section]) => section in entriesBySection)
    .flatMap(([section, title]) => [createHeaderRow(title), ...entriesBySection[section]]);
}

/** Returns header rows and entries, for sorted past inspections: today's, then those of each month. */
export function listPastRows(entries, todayByAgencyId) {
  const entriesBySection = groupBySection(entries, ({ date, month, agency }) =>
    date === todayByAgencyId[agency.id] ? "today" : month,
  );
  return Object.entries(entriesBySection).flatMap(([section, sectionEntries]) => [
    createHeaderRow(SECTION_TITLES[section] ?? formatDateAs(section, "MMMM YYYY")),
    ...sectionEntries,
  ]);
}
