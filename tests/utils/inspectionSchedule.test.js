import { getArrivalLabel, getInspectionDate, getTimeLabel } from "../../utils/inspectionSchedule";
import { buildAgency } from "../support/entities";
import { buildScheduled } from "../support/inspectionBuilders";

const AGENCY = buildAgency();

test("a booking shows the agency's time", () => {
  expect(getTimeLabel(buildScheduled(), AGENCY)).toBe("8 AM–12 PM");
});

test("a booking without a time shows only the requested window", () => {
  const booking = { scheduledAt: "2026-03-06T00:00:00-08:00", hasScheduledTime: false };

  expect(getTimeLabel(buildScheduled({ ...booking, window: "pm" }), AGENCY)).toBe("PM");
  expect(getTimeLabel(buildScheduled({ ...booking, window: null }), AGENCY)).toBeNull();
});

test("a rescheduled request shows its new date, not the old booking's", () => {
  const request = buildScheduled({ status: "requested", preferredDate: "2026-03-12" });

  expect(getInspectionDate(request, AGENCY)).toBe("2026-03-12");
});

test("an arrival estimate shows only while the visit is booked", () => {
  const estimate = {
    estimatedArrivalStartAt: "2026-03-06T09:30:00-08:00",
    estimatedArrivalEndAt: "2026-03-06T10:30:00-08:00",
  };

  expect(getArrivalLabel(buildScheduled(estimate), AGENCY)).toBe("9:30–10:30 AM");
  expect(getArrivalLabel(buildScheduled({ ...estimate, status: "cancelled" }), AGENCY)).toBeNull();
});
