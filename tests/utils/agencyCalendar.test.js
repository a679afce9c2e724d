import {
  getCutoffNotice,
  getDateErrorCode,
  getDateErrorMessage,
  getEarliestDate,
  intersectAvailableDates,
} from "../../utils/agencyCalendar";
import { buildAgency } from "../support/entities";

const NOON_CUTOFF = { nextDayCutoffTime: "12:00" };
const MONDAY_HOLIDAY = { closedDates: [{ date: "2027-01-18", name: "MLK Day" }] };

function buildCalendar(now, agencyOverrides, availableDates) {
  return { now: Date.parse(now), agency: buildAgency(agencyOverrides), availableDates };
}

describe.each(["2027-01-15T12:35:00-08:00", "2027-01-17T10:46:00-08:00"])("at %s", (now) => {
  test("field case 1: a noon cutoff makes Tuesday the earliest date", () => {
    expect(getEarliestDate(buildCalendar(now, NOON_CUTOFF))).toBe("2027-01-19");
  });

  test("field case 1: a Monday holiday makes Wednesday the earliest date", () => {
    const calendar = buildCalendar(now, { ...NOON_CUTOFF, ...MONDAY_HOLIDAY });

    expect(getEarliestDate(calendar)).toBe("2027-01-20");
  });
});

test.each([
  ["11:59", null],
  ["12:00", "date_cutoff_passed"],
])("at %s on Friday a noon cutoff gives Monday the code %s", (time, expectedCode) => {
  const calendar = buildCalendar(`2027-01-15T${time}:00-08:00`, NOON_CUTOFF);

  expect(getDateErrorCode("2027-01-18", calendar)).toBe(expectedCode);
});

test.each([
  ["2027-03-03T23:30:00-08:00", "2027-03-04"],
  ["2027-03-03T00:30:00-05:00", "2027-03-03"],
  ["2027-03-15T02:30:00-04:00", "2027-03-15"],
])("field case 10: at %s the earliest date in Los Angeles is %s", (now, expectedDate) => {
  expect(getEarliestDate(buildCalendar(now))).toBe(expectedDate);
});

test("there is no earliest date when the agency's calendar is full", () => {
  expect(getEarliestDate(buildCalendar("2027-01-12T10:00:00-08:00", {}, []))).toBeNull();
});

test.each([
  [
    "2027-01-13",
    "Booking for Wed, Jan 13 closed at 12:00 PM today. The next open day is Fri, Jan 15.",
  ],
  ["2027-01-14", "Thu, Jan 14 is fully booked. The next open day is Fri, Jan 15."],
  ["2027-01-16", "City of Alder doesn’t inspect on Saturdays. Pick another day."],
  ["2027-01-18", "City of Alder is closed on Mon, Jan 18 for MLK Day. Pick another day."],
  ["2027-01-15", null],
])("the message for %s is %s", (date, expectedMessage) => {
  const agency = { ...NOON_CUTOFF, ...MONDAY_HOLIDAY };
  const calendar = buildCalendar("2027-01-12T13:00:00-08:00", agency, ["2027-01-15"]);

  expect(getDateErrorMessage(date, calendar)).toBe(expectedMessage);
});

test.each([
  ["2027-01-13", "Book by 3:00 PM for tomorrow"],
  ["2027-01-14", "Book by 3:00 PM tomorrow for Thu, Jan 14"],
  ["2027-01-18", "Book by 3:00 PM Fri, Jan 15 for Mon, Jan 18"],
])("the cutoff notice for %s is %s", (date, expectedNotice) => {
  const calendar = buildCalendar("2027-01-12T10:00:00-08:00", { nextDayCutoffTime: "15:00" });

  expect(getCutoffNotice(date, calendar)).toBe(expectedNotice);
});

test("an agency without a cutoff has no notice", () => {
  expect(getCutoffNotice("2027-01-13", buildCalendar("2027-01-12T10:00:00-08:00"))).toBeNull();
});

describe("intersectAvailableDates", () => {
  const fetchedAt = "2027-01-12T10:00:00-08:00";

  test("keeps the dates that every type has, ignoring types without a calendar", () => {
    const lookups = [
      { dates: ["2027-01-13", "2027-01-14"], fetchedAt },
      { dates: ["2027-01-14", "2027-01-15"], fetchedAt },
      { dates: null, fetchedAt },
      undefined,
    ];

    expect(intersectAvailableDates(lookups, buildCalendar(fetchedAt))).toEqual(["2027-01-14"]);
  });

  test("does not treat days beyond an old lookup's range as full", () => {
    const calendar = buildCalendar("2027-01-13T10:00:00-08:00");

    expect(intersectAvailableDates([{ dates: [], fetchedAt }], calendar)).toEqual(["2027-02-12"]);
  });
});
