import {
  addDays,
  formatClockTime,
  formatDate,
  formatDateTime,
  formatRelativeDate,
  formatTimeRange,
  getDayDifference,
  getIsoWeekday,
  getLocalDate,
  getLocalTimestamp,
  listMonthWeeks,
} from "../../utils/dates";

const LOS_ANGELES = "America/Los_Angeles";

test.each([
  ["2027-03-04T02:30:00-05:00", "2027-03-03"],
  ["2027-03-14T07:59:00Z", "2027-03-13"],
  ["2027-03-15T07:00:00Z", "2027-03-15"],
  ["2005-04-01T07:30:00Z", "2005-03-31"],
])("getLocalDate reads %s as %s in Los Angeles", (instant, expectedDate) => {
  expect(getLocalDate(instant, LOS_ANGELES)).toBe(expectedDate);
});

test.each([
  ["2027-03-13", "2027-03-13T08:00:00-08:00"],
  ["2027-03-14", "2027-03-14T08:00:00-07:00"],
  ["2027-11-07", "2027-11-07T08:00:00-08:00"],
])("getLocalTimestamp applies the offset in force on %s", (date, expectedInstant) => {
  expect(getLocalTimestamp(date, "08:00", LOS_ANGELES)).toBe(Date.parse(expectedInstant));
});

test("day arithmetic is unaffected by a daylight saving change", () => {
  expect(addDays("2027-03-13", 2)).toBe("2027-03-15");
  expect(getDayDifference("2027-03-13", "2027-03-15")).toBe(2);
});

test("getIsoWeekday numbers Sunday 7", () => {
  expect(["2027-01-10", "2027-01-11"].map(getIsoWeekday)).toEqual([7, 1]);
});

test("formatDate adds the year only when it is not the current one", () => {
  expect(formatDate("2027-01-12", "2027-01-11")).toBe("Tue, Jan 12");
  expect(formatDate("2026-12-18", "2027-01-11")).toBe("Fri, Dec 18, 2026");
});

test.each([
  ["2027-01-10", "Yesterday"],
  ["2027-01-11", "Today"],
  ["2027-01-12", "Tomorrow"],
  ["2027-01-13", "Wed, Jan 13"],
])("formatRelativeDate names %s %s", (date, expectedText) => {
  expect(formatRelativeDate(date, "2027-01-11")).toBe(expectedText);
});

test("formatDateTime uses the agency's zone and names it", () => {
  expect(formatDateTime("2027-01-08T18:42:00Z", LOS_ANGELES)).toBe("Fri, Jan 8, 10:42 AM PST");
});

test("formatDateTime shows no time for a date without one", () => {
  const text = formatDateTime("2027-01-08T00:00:00-08:00", LOS_ANGELES, { hasTime: false });

  expect(text).toBe("Fri, Jan 8");
});

test.each([
  ["09:30", "10:30", "9:30–10:30 AM"],
  ["08:00", "12:00", "8 AM–12 PM"],
  ["13:00", "17:00", "1–5 PM"],
])("formatTimeRange writes %s to %s as %s", (startTime, endTime, expectedText) => {
  const [startAt, endAt] = [startTime, endTime].map((time) => `2027-01-08T${time}:00-08:00`);

  expect(formatTimeRange(startAt, endAt, LOS_ANGELES)).toBe(expectedText);
});

test("formatClockTime writes a 12-hour time", () => {
  expect(formatClockTime("15:00")).toBe("3:00 PM");
});

test("listMonthWeeks pads the first week and has only the weeks that the month needs", () => {
  expect(listMonthWeeks("2027-01")[0]).toEqual([
    ...Array(5).fill(null),
    "2027-01-01",
    "2027-01-02",
  ]);
  expect(listMonthWeeks("2027-01")).toHaveLength(6);
  expect(listMonthWeeks("2026-02")).toHaveLength(4);
});
