import { screen } from "@testing-library/react-native";

import { getButton, press } from "../support/controls";
import { createErrorResponse } from "../support/fakeServer";
import { buildScheduled } from "../support/inspectionBuilders";
import { openScreen } from "../support/openScreen";

const PARAMS = { inspectionId: "inspection-1" };
const RESCHEDULE_ROUTE = "POST /inspections/inspection-1/reschedule";

const openForm = (options) =>
  openScreen("RescheduleInspection", PARAMS, { inspections: [buildScheduled()], ...options });

test("a new date returns the inspection to requested", async () => {
  const { server } = await openScreen("InspectionDetail", PARAMS, {
    inspections: [buildScheduled()],
    handlers: {
      [RESCHEDULE_ROUTE]: ({ body }) => ({
        body: buildScheduled({ ...body, status: "requested", scheduledAt: null }),
      }),
    },
  });
  await press("button", "Reschedule");
  await press("radio", "Mon, Mar 9, Open");
  await press("radio", "PM");

  await press("button", "Move to Mon, Mar 9");

  expect(await screen.findByText("Asked for Mon, Mar 9 · PM")).toBeVisible();
  expect(server.getRequests(RESCHEDULE_ROUTE)).toHaveLength(1);
});

test.each([
  ["08:00", "12:00", "AM"],
  ["13:00", "16:00", "PM"],
  ["10:00", "14:00", "Any time"],
])(
  "a booking made outside the app for %s to %s starts as %s",
  async (start, end, expectedLabel) => {
    const booking = buildScheduled({
      window: null,
      scheduledAt: `2026-03-06T${start}:00-08:00`,
      scheduledEndAt: `2026-03-06T${end}:00-08:00`,
    });

    await openForm({ inspections: [booking] });

    expect(screen.getByRole("radio", { name: expectedLabel })).toBeChecked();
  },
);

test("a deadline at midnight is shown as the evening before", async () => {
  const rescheduleDeadlineAt = "2026-03-06T00:00:00-08:00";

  await openForm({ inspections: [buildScheduled({ rescheduleDeadlineAt })] });

  expect(screen.getByText("You can reschedule until Thu, Mar 5, 11:59 PM PST.")).toBeVisible();
});

test("a refusal shows the agency's words and leaves the booking", async () => {
  const refusal = createErrorResponse(422, "agency_refused", { message: "No inspector that day." });
  await openForm({ handlers: { [RESCHEDULE_ROUTE]: () => refusal } });
  await press("radio", "Mon, Mar 9, Open");

  await press("button", "Move to Mon, Mar 9");

  expect(await screen.findByText("No inspector that day.")).toBeVisible();
  expect(screen.getByText("Fri, Mar 6")).toBeVisible();
});

test.each([
  ["the current date", { handlers: {} }, "Fri, Mar 6, Current", "Choose a different day or time"],
  ["a closed day", { handlers: {} }, "Sat, Mar 7, Closed", "Choose an open day"],
  ["being offline", {}, "Mon, Mar 9, Open", /Rescheduling needs a connection/],
])("%s disables submit with the reason", async (_, options, dayName, expectedReason) => {
  await openForm(options);

  await press("radio", dayName);

  expect(getButton(/^Move to/)).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeVisible();
});

test("a passed cutoff replaces the form with the reason and Call", async () => {
  const { services } = await openForm({ now: "2026-03-05T09:00:00-08:00" });

  await press("button", "Call agency");

  expect(screen.getByText(/Rescheduling closed Thu/)).toBeVisible();
  expect(screen.queryByRole("radio")).toBeNull();
  expect(services.linking.openURL).toHaveBeenCalledWith("tel:5550100100");
});
