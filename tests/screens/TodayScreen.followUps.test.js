import { screen, waitFor } from "@testing-library/react-native";

import { ROUTES } from "../../constants/routes";
import { getButton, press } from "../support/controls";
import { buildAgency, buildAgencyLink, buildInspection } from "../support/entities";
import { buildCompleted, buildFailed, buildScheduled } from "../support/inspectionBuilders";
import { openScreen } from "../support/openScreen";

const CUTOFF_AGENCIES = [buildAgency({ nextDayCutoffTime: "15:00" })];

const openToday = (...inspections) => openScreen(ROUTES.TODAY, undefined, { inspections });
const buildDeclined = (overrides) =>
  buildInspection({
    id: "declined",
    status: "cancelled",
    preferredDate: "2026-03-04",
    cancellationReason: "Pay the re-inspection fee first.",
    timeline: [{ event: "declined", at: "2026-03-03T08:00:00-08:00" }],
    createdAt: "2026-03-02T12:00:00-08:00",
    ...overrides,
  });

/** Fills in the form for tomorrow, offline, at an agency with a 3 PM cutoff. */
async function fillInRequest() {
  const params = { projectId: "project-1", type: "Framing" };
  const app = await openScreen(ROUTES.REQUEST_INSPECTION, params, { agencies: CUTOFF_AGENCIES });
  await press("radio", "Wed, Mar 4, Open");
  return app;
}

test("an agency that is not responding is named above the visits", async () => {
  const agencyLinks = [buildAgencyLink({ syncErrorCode: "agency_unavailable" })];

  await openScreen(ROUTES.TODAY, undefined, { agencyLinks });

  expect(screen.getByText(/City of Alder isn’t responding/)).toBeVisible();
});

test("a partial result is listed until it is booked again", async () => {
  await openToday(buildFailed({ result: "partial" }));
  expect(screen.getByText("Framing partly passed")).toBeVisible();

  await press("button", /^Request re-inspection/);

  expect(await screen.findByRole("checkbox", { name: "Framing" })).toBeChecked();
});

test("a partial result that has since passed needs nothing", async () => {
  const completedAt = "2026-02-20T10:00:00-08:00";

  await openToday(buildFailed({ id: "first", result: "partial", completedAt }), buildCompleted());

  expect(screen.getByText("All clear")).toBeVisible();
});

test("a declined request shows the agency's reason and can be requested again", async () => {
  await openToday(buildDeclined());
  expect(getButton(/^Framing declined, .*Pay the re-inspection fee first/)).toBeVisible();

  await press("button", /^Request again/);

  expect(await screen.findByRole("checkbox", { name: "Framing" })).toBeChecked();
});

test("a declined re-inspection replaces the row of its failure", async () => {
  await openToday(buildFailed({ createdAt: "2026-02-26T12:00:00-08:00" }), buildDeclined());

  expect(screen.getByText("Framing declined")).toBeVisible();
  expect(screen.queryByText("Framing failed")).toBeNull();
});

test("a booking that the agency cancelled is listed", async () => {
  await openToday(buildScheduled({ status: "cancelled", cancellationReason: "Inspector is out." }));

  expect(getButton(/^Framing cancelled, .*Inspector is out/)).toBeVisible();
});

test.each([
  ["the user's own cancellation", [buildScheduled({ status: "cancelled" })]],
  ["a declined request of eight days ago", [buildDeclined({ preferredDate: "2026-02-23" })]],
  ["a declined request that is booked again", [buildDeclined(), buildScheduled()]],
])("%s needs nothing", async (_description, inspections) => {
  await openToday(...inspections);

  expect(screen.getByText("All clear")).toBeVisible();
});

test("a draft with a date is listed with its cutoff, and opens in the form", async () => {
  const app = await fillInRequest();
  await screen.findByText(/Draft saved/);
  await app.restart({ route: ROUTES.TODAY });
  expect(await screen.findByText(/still a draft. Send by 3:00 PM for tomorrow/)).toBeVisible();

  await press("button", /^Edit request/);

  expect(getButton("Request for Wed, Mar 4")).toBeEnabled();
});

test("a request queued offline shows its cutoff and schedules reminders before it", async () => {
  const { services } = await fillInRequest();

  await press("button", "Request for Wed, Mar 4");

  expect(await screen.findByText("Send by 3:00 PM for tomorrow.")).toBeVisible();
  await waitFor(() => expect(services.pushGateway.scheduled).toHaveLength(2));
  expect(services.pushGateway.scheduled[0].title).toBe("Framing request not sent yet");
});
