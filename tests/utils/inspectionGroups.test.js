import { groupInspections, isOverdue } from "../../utils/inspectionGroups";
import { buildAgency, buildInspection, NOW } from "../support/entities";
import { buildCompleted, buildRefused, buildScheduled } from "../support/inspectionBuilders";

const groupAtNow = (inspections) => groupInspections(inspections, buildAgency(), Date.parse(NOW));
const buildBooking = (date) => buildScheduled({ scheduledAt: `${date}T08:00:00-08:00` });

test.each([
  ["a request", buildInspection(), ["upcoming", "open"]],
  ["a visit in progress", buildScheduled({ status: "in_progress" }), ["upcoming", "open"]],
  ["a booking in 7 days", buildBooking("2026-03-10"), ["scheduled", "upcoming", "open"]],
  ["a booking in 8 days", buildBooking("2026-03-11"), ["scheduled", "open"]],
  ["yesterday's booking", buildBooking("2026-03-02"), ["scheduled", "open"]],
  ["a booking without a date", buildScheduled({ scheduledAt: null }), ["upcoming", "open"]],
  ["a result", buildCompleted(), ["completed"]],
  ["a refused request", buildRefused(), ["drafts"]],
  ["a cancellation", buildInspection({ status: "cancelled" }), ["cancelled"]],
])("groups %s", (_, inspection, expectedGroups) => {
  const groups = Object.entries(groupAtNow([inspection])).filter(([, rows]) => rows.length > 0);

  expect(groups.map(([name]) => name)).toEqual(expectedGroups);
});

test("open inspections run soonest first and completed ones newest first", () => {
  const { open, completed } = groupAtNow([
    buildScheduled({ id: "friday" }),
    buildInspection({ id: "thursday" }),
    buildCompleted({ id: "february", completedAt: "2026-02-02T10:00:00-08:00" }),
    buildCompleted({ id: "march" }),
  ]);

  expect([...open, ...completed].map(({ id }) => id)).toEqual([
    "thursday",
    "friday",
    "march",
    "february",
  ]);
});

test.each([
  ["at the end of its window", buildScheduled(), "12:00", false],
  ["after its window", buildScheduled(), "12:01", true],
  [
    "within a late arrival estimate",
    buildScheduled({ estimatedArrivalEndAt: "2026-03-06T14:00:00-08:00" }),
    "13:00",
    false,
  ],
  [
    "during a day without a time",
    buildScheduled({ hasScheduledTime: false, window: null }),
    "15:00",
    false,
  ],
  ["when the request is unsent", buildInspection({ syncState: "pending" }), "15:00", false],
  ["when the requested day has passed", buildInspection(), "09:00", true],
])("isOverdue %s", (_, inspection, time, expected) => {
  const now = Date.parse(`2026-03-06T${time}:00-08:00`);

  expect(isOverdue(inspection, buildAgency(), now)).toBe(expected);
});
