import { screen } from "@testing-library/react-native";

import { getButton, press, queryButton } from "../support/controls";
import { buildInspection, buildPermit } from "../support/entities";
import {
  buildCompleted,
  buildFailed,
  buildRefused,
  buildScheduled,
} from "../support/inspectionBuilders";
import { openScreen } from "../support/openScreen";

const INSPECTIONS = [
  buildCompleted({ id: "passed", type: "Foundation", completedAt: "2026-02-10T10:00:00-08:00" }),
  buildFailed({ id: "failed" }),
  buildScheduled({ id: "booked", type: "Final", scheduledAt: "2026-03-20T08:00:00-07:00" }),
  buildInspection({ id: "requested", type: "Insulation" }),
];

const openHistory = (options) => openScreen("PermitHistory", { permitId: "permit-1" }, options);
const listLabels = (role, name) =>
  screen.getAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel);

test("the tiles count each group, and Completed lists results newest first", async () => {
  await openHistory({ inspections: INSPECTIONS });

  await press("tab", "Completed: 2");

  expect(listLabels("tab")).toEqual(["Completed: 2", "Scheduled: 1", "Upcoming: 1"]);
  expect(listLabels("button", /Whitfield/)).toEqual([
    "Framing, Failed, Yesterday, Dana Whitfield",
    "Foundation, Passed, Tue, Feb 10, Dana Whitfield",
  ]);
});

test("a tile's row opens the inspection", async () => {
  await openHistory({ inspections: INSPECTIONS });

  await press("tab", "Upcoming: 1");
  await press("button", /^Insulation, Requested/);

  expect(screen.getByRole("heading", { name: "Insulation" })).toBeVisible();
});

test("a required type shows its failure until it is booked again", async () => {
  const permits = [buildPermit({ requiredInspectionTypes: ["Framing"] })];

  await openHistory({ permits, inspections: [buildFailed()] });

  expect(getButton("Request Framing")).toHaveTextContent(/Framing · Failed/);
});

test("an empty group says so", async () => {
  await openHistory();

  expect(screen.getByText("No results on this permit yet.")).toBeVisible();
});

test("cancelled and refused inspections are reachable but not counted", async () => {
  await openHistory({
    inspections: [buildInspection({ status: "cancelled" }), buildRefused({ id: "refused" })],
  });

  await press("button", "Show 1 cancelled");

  expect(getButton(/^Framing, Cancelled/)).toBeVisible();
  expect(getButton(/^Framing, Not booked/)).toBeVisible();
  expect(listLabels("tab")).toEqual(["Completed: 0", "Scheduled: 0", "Upcoming: 0"]);
});

test("progress lists what has passed, and what is left opens the form", async () => {
  const permit = buildPermit({ requiredInspectionTypes: ["Foundation", "Framing", "Final"] });
  await openHistory({ permits: [permit], inspections: INSPECTIONS });
  expect(screen.getByText("1 of 3 passed")).toBeVisible();
  expect(screen.getByLabelText("Foundation: Passed")).toBeVisible();

  await press("button", "Request Framing");

  expect(screen.getByRole("checkbox", { name: "Framing" })).toBeChecked();
});

test("holds and a near expiry are shown, the expiry as an estimate", async () => {
  const holds = [{ name: "Stop work", message: null, isBlocking: true }];

  await openHistory({ permits: [buildPermit({ holds, estimatedExpiryDate: "2026-03-17" })] });

  expect(screen.getByText("Hold: Stop work")).toBeVisible();
  expect(screen.getByText("Expires in about 14 days (estimate)")).toBeVisible();
  expect(screen.getByText("About Mar 17, 2026")).toBeVisible();
});

test("a permit that cannot be booked shows the agency's status and no request button", async () => {
  await openHistory({ permits: [buildPermit({ status: "closed", rawStatus: "Revoked" })] });

  expect(screen.getByText("Revoked")).toBeVisible();
  expect(queryButton("Request inspection")).toBeNull();
});
