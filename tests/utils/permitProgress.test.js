import { getBlockingHolds, getPermitExpiry, getPermitProgress } from "../../utils/permitProgress";
import { buildAgency, buildPermit, NOW } from "../support/entities";
import { buildCompleted, buildScheduled } from "../support/inspectionBuilders";

const getExpiry = (overrides) =>
  getPermitExpiry(buildPermit(overrides), buildAgency(), Date.parse(NOW));

test("progress counts only passes, and leaves booked types out of those to book", () => {
  const permit = buildPermit({ requiredInspectionTypes: ["Foundation", "Framing", "Final"] });
  const inspections = [
    buildCompleted({ type: "Foundation" }),
    buildCompleted({ type: "Framing", result: "partial" }),
    buildScheduled({ type: "Final" }),
  ];

  expect(getPermitProgress(permit, inspections)).toEqual({
    requiredCount: 3,
    passedTypes: ["Foundation"],
    remainingTypes: ["Framing", "Final"],
    unbookedTypes: ["Framing"],
  });
});

test("getBlockingHolds leaves out notices", () => {
  const holds = [
    { name: "Fees due", isBlocking: true },
    { name: "Flood zone", isBlocking: false },
  ];

  expect(getBlockingHolds(buildPermit({ holds }))).toEqual([holds[0]]);
});

test.each([
  ["2026-04-03", null, "Expires in about 31 days (estimate)"],
  ["2026-04-02", 30, "Expires in about 30 days (estimate)"],
  ["2026-03-17", 14, "Expires in about 14 days (estimate)"],
  ["2026-03-10", 7, "Expires in about 7 days (estimate)"],
  ["2026-03-03", 7, "May expire today (estimate)"],
  ["2026-03-02", 7, "May have expired (estimate)"],
])("expiry on %s is within the threshold %s", (estimatedExpiryDate, thresholdDays, message) => {
  expect(getExpiry({ estimatedExpiryDate })).toMatchObject({ thresholdDays, message });
});

test("a finaled permit has no expiry", () => {
  expect(getExpiry({ status: "finaled", estimatedExpiryDate: "2026-03-10" })).toBeNull();
});
