import {
  getCancelAvailability,
  getRescheduleAvailability,
  getStatusDisplay,
  getUnresolvedFailures,
} from "../../utils/inspectionStatus";
import { buildInspection, NOW } from "../support/entities";
import {
  buildCompleted,
  buildFailed,
  buildRefused,
  buildScheduled,
} from "../support/inspectionBuilders";

test.each([
  ["Draft", buildInspection({ status: "draft", syncState: "pending" })],
  ["Not sent yet", buildInspection({ syncState: "pending" })],
  ["Not booked", buildRefused()],
  ["Requested", buildInspection()],
  ["Scheduled", buildScheduled()],
  ["Cancelling", buildScheduled({ pendingAction: "cancel" })],
  ["Rescheduling", buildScheduled({ pendingAction: "reschedule" })],
  ["In progress", buildScheduled({ status: "in_progress" })],
  ["Cancelled", buildScheduled({ status: "cancelled" })],
  ["Passed", buildCompleted()],
  ["Partial", buildCompleted({ result: "partial" })],
  ["Failed", buildFailed()],
  ["No result", buildCompleted({ result: "none" })],
])("labels an inspection %s", (expectedLabel, inspection) => {
  expect(getStatusDisplay(inspection).label).toBe(expectedLabel);
});

describe.each([
  ["cancel", getCancelAvailability],
  ["reschedule", getRescheduleAvailability],
])("%s", (_, getAvailability) => {
  test("closes exactly at the deadline", () => {
    const deadlineAt = Date.parse("2026-03-05T08:00:00-08:00");

    expect(getAvailability(buildScheduled(), deadlineAt - 1).state).toBe("allowed");
    expect(getAvailability(buildScheduled(), deadlineAt).state).toBe("closed");
  });

  test.each([
    ["allowed", "a request without a deadline", buildInspection()],
    [
      "forbidden",
      "a restricted type",
      buildScheduled({ isCancellable: false, isReschedulable: false }),
    ],
    ["inapplicable", "an unsent request", buildInspection({ syncState: "pending" })],
    ["inapplicable", "a change in flight", buildScheduled({ pendingAction: "cancel" })],
    ["inapplicable", "a result", buildCompleted()],
  ])("is %s for %s", (expectedState, _description, inspection) => {
    expect(getAvailability(inspection, Date.parse(NOW)).state).toBe(expectedState);
  });
});

describe("getUnresolvedFailures", () => {
  const failure = buildFailed({ completedAt: "2026-02-20T10:00:00-08:00" });

  test("a later pass of the same type on the same permit resolves a failure", () => {
    expect(getUnresolvedFailures([buildCompleted(), failure])).toEqual([]);
  });

  test.each([
    ["an earlier pass", buildCompleted({ completedAt: "2026-01-20T10:00:00-08:00" })],
    ["a pass of another type", buildCompleted({ type: "Final" })],
    ["a pass on another permit", buildCompleted({ permitId: "permit-2" })],
    ["a partial", buildCompleted({ result: "partial" })],
    ["a new booking", buildScheduled()],
  ])("%s leaves it unresolved", (_, otherInspection) => {
    expect(getUnresolvedFailures([failure, otherInspection])).toEqual([failure]);
  });

  test("repeated failures count once, as the latest", () => {
    expect(getUnresolvedFailures([buildFailed(), failure])).toEqual([buildFailed()]);
  });
});
