import { screen } from "@testing-library/react-native";

import { getButton, press, queryButton } from "../support/controls";
import { buildAgencyLink, buildInspection } from "../support/entities";
import { createErrorResponse } from "../support/fakeServer";
import {
  buildCompleted,
  buildFailed,
  buildRefused,
  buildScheduled,
} from "../support/inspectionBuilders";
import { openScreen } from "../support/openScreen";

const PARAMS = { inspectionId: "inspection-1" };
const CANCEL_ROUTE = "POST /inspections/inspection-1/cancel";

const openDetail = (inspection, options) =>
  openScreen("InspectionDetail", PARAMS, { inspections: [inspection], ...options });

describe("a booking", () => {
  test("shows its date, window, arrival estimate and inspector", async () => {
    await openDetail(
      buildScheduled({
        estimatedArrivalStartAt: "2026-03-06T09:30:00-08:00",
        estimatedArrivalEndAt: "2026-03-06T10:30:00-08:00",
      }),
    );

    expect(screen.getByText("Fri, Mar 6 · 8 AM–12 PM")).toBeVisible();
    expect(screen.getByText("Arriving 9:30–10:30 AM (agency estimate)")).toBeVisible();
    expect(screen.getByText("Dana Whitfield")).toBeVisible();
  });

  test("offers Reschedule and Cancel with their deadlines", async () => {
    await openDetail(buildScheduled());

    expect(getButton("Reschedule")).toBeVisible();
    expect(getButton("Cancel inspection")).toBeVisible();
    expect(
      screen.getByText("You can reschedule or cancel until Thu, Mar 5, 8:00 AM PST."),
    ).toBeVisible();
  });

  test("inside the cutoff hides both, says when they closed and offers Call", async () => {
    const { services } = await openDetail(buildScheduled(), { now: "2026-03-05T08:00:00-08:00" });

    await press("button", "Call agency");

    expect(queryButton("Reschedule")).toBeNull();
    expect(queryButton("Cancel inspection")).toBeNull();
    expect(
      screen.getByText("Cancelling or rescheduling closed Thu, Mar 5, 8:00 AM PST."),
    ).toBeVisible();
    expect(services.linking.openURL).toHaveBeenCalledWith("tel:5550100100");
  });

  test("past its window says that no result was posted", async () => {
    await openDetail(buildScheduled(), { now: "2026-03-06T13:00:00-08:00" });

    expect(screen.getByText(/hasn’t posted a result yet/)).toBeVisible();
    expect(screen.getByRole("heading", { name: "No result yet" })).toBeVisible();
    expect(getButton("Call agency")).toBeVisible();
    expect(queryButton("Add to calendar")).toBeNull();
  });

  test("is added to the calendar", async () => {
    const { services } = await openDetail(buildScheduled());

    await press("button", "Add to calendar");

    expect(services.calendar.addEvent.mock.calls[0][0]).toMatchObject({
      title: "Framing inspection, 412 Maple Ave",
      startAt: Date.parse("2026-03-06T08:00:00-08:00"),
      endAt: Date.parse("2026-03-06T12:00:00-08:00"),
      timeZone: "America/Los_Angeles",
      location: "412 Maple Ave, Alder, CA 95401",
    });
    expect(screen.getByText("Added to your calendar.")).toBeVisible();
  });

  test("says what to do when calendar access is denied", async () => {
    const { services } = await openDetail(buildScheduled());
    services.calendar.addEvent.mockResolvedValue("denied");

    await press("button", "Add to calendar");

    expect(screen.getByText(/Allow calendar access/)).toBeVisible();
  });

  test("opens directions and the inspector's thread", async () => {
    const { services } = await openDetail(buildScheduled());

    await press("button", "Directions");
    await press("button", "Message inspector");

    expect(services.linking.openURL).toHaveBeenCalledWith(expect.stringContaining("412%20Maple"));
    expect(screen.getByRole("heading", { name: "Dana Whitfield" })).toBeVisible();
  });
});

describe("cancelling", () => {
  test("reaches the server after a confirmation", async () => {
    const handlers = { [CANCEL_ROUTE]: () => ({ body: buildScheduled({ status: "cancelled" }) }) };
    await openDetail(buildScheduled(), { handlers });

    await press("button", "Cancel inspection");

    expect(await screen.findByRole("heading", { name: "Cancelled" })).toBeVisible();
    expect(getButton("Request again")).toBeVisible();
  });

  test("sends nothing when the user keeps the booking", async () => {
    const { server, services } = await openDetail(buildScheduled(), { handlers: {} });
    services.confirmAction.mockResolvedValue(false);

    await press("button", "Cancel inspection");

    expect(server.getRequests(CANCEL_ROUTE)).toEqual([]);
  });

  test("shows the agency's refusal and keeps the booking", async () => {
    const refusal = createErrorResponse(422, "agency_refused", {
      message: "Inspector is en route.",
    });
    await openDetail(buildScheduled(), { handlers: { [CANCEL_ROUTE]: () => refusal } });

    await press("button", "Cancel inspection");

    expect(await screen.findByText("Inspector is en route.")).toBeVisible();
    expect(screen.getByRole("heading", { name: "Scheduled" })).toBeVisible();
  });

  test.each([
    ["Cancel inspection", /offline, so this inspection wasn’t cancelled/],
    ["Reschedule", /offline, so this inspection wasn’t moved/],
  ])("offline, %s is refused with a message", async (buttonName, expectedMessage) => {
    await openDetail(buildScheduled());

    await press("button", buttonName);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

describe("a result", () => {
  test("shows when, who, the comments and the timeline in the agency's zone", async () => {
    const timeline = [
      { event: "requested", at: "2026-02-26T22:10:00Z" },
      { event: "moved", at: "2026-02-27T17:00:00Z", scheduledAt: "2026-03-02T16:00:00Z" },
      { event: "completed", at: "2026-03-02T18:42:00Z", result: "fail" },
    ];

    await openDetail(buildFailed({ timeline }));

    expect(screen.getByText("Mon, Mar 2, 10:42 AM PST · Dana Whitfield")).toBeVisible();
    expect(screen.getByText("Fix before covering.")).toBeVisible();
    expect(screen.getByText("Feb 26, 2:10 PM")).toBeVisible();
    expect(screen.getByText("Moved by the agency")).toBeVisible();
    expect(screen.getByText("For Mar 2")).toBeVisible();
  });

  test("without a time never shows midnight", async () => {
    const completedAt = "2026-03-02T00:00:00-08:00";
    const timeline = [{ event: "completed", at: completedAt, result: "pass" }];

    await openDetail(buildCompleted({ completedAt, hasCompletedTime: false, timeline }));

    expect(screen.getByText("Mon, Mar 2 · Dana Whitfield")).toBeVisible();
    expect(screen.queryByText(/12:00 AM/)).toBeNull();
  });

  test("field case 2: a partial approval says Partial and can be requested again", async () => {
    await openDetail(buildCompleted({ result: "partial", rawStatus: "Partial Approval" }));
    expect(screen.getByRole("heading", { name: "Partial" })).toBeVisible();
    expect(screen.getByText("City of Alder recorded “Partial Approval”.")).toBeVisible();

    await press("button", "Request re-inspection");

    expect(getButton("Request for Wed, Mar 4")).toBeEnabled();
  });

  test("a failure that has since passed offers no re-inspection", async () => {
    const laterPass = buildCompleted({ id: "later", completedAt: "2026-03-03T09:00:00-08:00" });

    await openDetail(null, { inspections: [buildFailed(), laterPass] });

    expect(queryButton("Request re-inspection")).toBeNull();
    expect(getButton(/^Framing, Passed, Today/)).toBeVisible();
  });

  test("a correction ticked offline survives a restart", async () => {
    const app = await openDetail(buildFailed());
    await press("checkbox", "Joist hangers missing");
    await screen.findByText("1 of 2 fixed");

    await app.restart({ route: "InspectionDetail", params: PARAMS });

    expect(screen.getByRole("checkbox", { name: "Joist hangers missing" })).toBeChecked();
  });

  test("the corrections are shared as text", async () => {
    const { services } = await openDetail(buildFailed({ fixedItems: ["Joist hangers missing"] }));

    await press("button", "Share corrections");

    expect(services.sharing.shareText.mock.calls[0][0].message.split("\n")).toEqual([
      "Framing inspection: Failed",
      "412 Maple Ave, Alder, CA 95401",
      "Permit BLD-26-0142, City of Alder",
      "Mon, Mar 2, Dana Whitfield",
      "",
      "Fix before covering.",
      "",
      "Corrections:",
      "[x] Joist hangers missing",
      "[ ] Fire blocking at soffit",
    ]);
  });
});

test("a refused request shows the agency's reason and can be edited or discarded", async () => {
  await openDetail(buildRefused());

  expect(screen.getByRole("heading", { name: "Not booked" })).toBeVisible();
  expect(screen.getByText("Fees owed: Pay the balance before booking.")).toBeVisible();
  expect(getButton("Edit request")).toBeVisible();
  expect(getButton("Discard request")).toBeVisible();
});

test("a request that only our server has cannot be edited, discarded or cancelled", async () => {
  await openDetail(buildInspection({ syncState: "pending" }));

  expect(screen.getByRole("heading", { name: "Not sent yet" })).toBeVisible();
  expect(queryButton(/^(Edit|Discard|Cancel)/)).toBeNull();
});

test("a declined request shows the reason", async () => {
  await openDetail(
    buildInspection({ status: "cancelled", cancellationReason: "Plans not on file." }),
  );

  expect(screen.getByText("Plans not on file.")).toBeVisible();
});

test.each([
  [{ status: "expired" }, /sign-in has expired/],
  [{ syncErrorCode: "agency_unavailable" }, /isn’t responding/],
  [{ syncErrorCode: "agency_refused" }, /is refusing access to your permits/],
])("a link with %o is flagged", async (linkFields, expectedMessage) => {
  await openDetail(buildScheduled(), { agencyLinks: [buildAgencyLink(linkFields)] });

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test("an expired link offers Re-link in place of Reschedule and Cancel", async () => {
  await openDetail(buildScheduled(), { agencyLinks: [buildAgencyLink({ status: "expired" })] });

  expect(queryButton("Reschedule")).toBeNull();
  expect(queryButton("Cancel inspection")).toBeNull();
  expect(getButton("Re-link agency")).toBeVisible();
});

test("an inspection that is gone says so", async () => {
  await openScreen("InspectionDetail", PARAMS, { handlers: {} });

  expect(await screen.findByText("This inspection isn’t available")).toBeVisible();
});
