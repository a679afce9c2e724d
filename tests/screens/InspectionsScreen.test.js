import { screen, within } from "@testing-library/react-native";

import { getButton, press } from "../support/controls";
import {
  buildAgency,
  buildAgencyLink,
  buildInspection,
  buildPermit,
  buildProject,
} from "../support/entities";
import {
  buildCompleted,
  buildFailed,
  buildRefused,
  buildScheduled,
} from "../support/inspectionBuilders";
import { openScreen } from "../support/openScreen";

const openTab = (options) => openScreen("Inspections", undefined, options);
const getList = () => within(screen.getByTestId("inspection-list"));
const listRowLabels = () =>
  getList()
    .getAllByRole("button")
    .map(({ props }) => props.accessibilityLabel);
const listRowTypes = () => listRowLabels().map((label) => label.split(",")[0]);
const listSectionTitles = () =>
  getList()
    .getAllByRole("heading")
    .map(({ props }) => props.children);

function buildBooking(type, date, overrides) {
  const [scheduledAt, scheduledEndAt] = ["08", "12"].map((hour) => `${date}T${hour}:00:00-08:00`);
  return buildScheduled({ id: type, type, scheduledAt, scheduledEndAt, ...overrides });
}

test("Upcoming lists each open inspection once, by day, after those that need attention", async () => {
  await openTab({
    inspections: [
      buildBooking("Roof", "2026-03-20"),
      buildInspection({ id: "request", type: "Drywall", preferredDate: "2026-03-04" }),
      buildBooking("Footing", "2026-03-03"),
      buildBooking("Sewer", "2026-03-02"),
      buildRefused({ type: "Final" }),
    ],
  });

  expect(screen.getByRole("radio", { name: "Upcoming 4" })).toBeChecked();
  expect(listSectionTitles()).toEqual([
    "Not booked",
    "Waiting for a result",
    "Today",
    "Tomorrow",
    "Later",
  ]);
  expect(listRowTypes()).toEqual(["Final", "Sewer", "Footing", "Drywall", "Roof"]);
});

test("field case 2: Completed runs newest first with each result", async () => {
  await openTab({
    inspections: [
      buildCompleted({ id: "older", result: "partial", completedAt: "2026-02-10T10:00:00-08:00" }),
      buildFailed(),
    ],
  });

  await press("radio", "Completed 2");

  expect(listSectionTitles()).toEqual(["March 2026", "February 2026"]);
  expect(listRowLabels()).toEqual([
    "Framing, Failed, Yesterday, 412 Maple Ave",
    "Framing, Partial, Tue, Feb 10, 412 Maple Ave",
  ]);
});

test("a cancelled inspection leaves Upcoming and is reachable from Completed", async () => {
  await openTab({ inspections: [buildInspection({ status: "cancelled" })] });
  expect(screen.getByText("Nothing coming up")).toBeVisible();

  await press("radio", "Completed 0");
  await press("checkbox", "Cancelled 1");

  expect(getButton(/^Framing, Cancelled/)).toBeVisible();
});

test("field case 6: among 60 projects, each row names its job", async () => {
  const addresses = [1, 2, 3, 4, 5, 6].map((lot) => `2207 Quarry Rd, Lot ${lot}`).concat(null);
  const indexes = [...Array(60).keys()];
  await openTab({
    projects: indexes.map((index) =>
      buildProject({ id: `project-${index}`, address: addresses[index] ?? null }),
    ),
    permits: indexes.map((index) =>
      buildPermit({ id: `permit-${index}`, projectId: `project-${index}`, number: `BLD-${index}` }),
    ),
    inspections: addresses.map((_, index) =>
      buildInspection({ id: `${index}`, permitId: `permit-${index}` }),
    ),
  });

  for (const job of [...addresses.slice(0, 6), "No address on file · BLD-6"]) {
    expect(getList().getByText(`${job} · AM`)).toBeVisible();
  }
});

describe("filters", () => {
  const ROWS = {
    agencies: [buildAgency(), buildAgency({ id: "agency-2", name: "Birch County" })],
    agencyLinks: [buildAgencyLink(), buildAgencyLink({ id: "link-2", agencyId: "agency-2" })],
    projects: [buildProject(), buildProject({ id: "project-2", agencyId: "agency-2" })],
    permits: [buildPermit(), buildPermit({ id: "permit-2", projectId: "project-2" })],
    inspections: [
      buildBooking("Footing", "2026-03-10"),
      buildBooking("Roof", "2026-03-11", { permitId: "permit-2" }),
      buildBooking("Final", "2026-03-20"),
    ],
  };

  test("the agency filter narrows the list and its count", async () => {
    await openTab(ROWS);

    await press("button", "Agency: All agencies");
    await press("radio", "Birch County");

    expect(listRowTypes()).toEqual(["Roof"]);
    expect(screen.getByRole("radio", { name: "Upcoming 1" })).toBeVisible();
  });

  test("a preset includes its last day", async () => {
    await openTab(ROWS);

    await press("button", "Date: Any date");
    await press("radio", "Next 7 days");

    expect(listRowTypes()).toEqual(["Footing"]);
  });

  test("a range is picked on the calendar in either order", async () => {
    await openTab(ROWS);
    await press("button", "Date: Any date");

    await press("button", "Fri, Mar 20");
    await press("button", "Wed, Mar 11");
    await press("button", "Show Mar 11 – Mar 20");

    expect(listRowTypes()).toEqual(["Roof", "Final"]);
  });

  test("no match offers to clear the filters", async () => {
    await openTab(ROWS);
    await press("button", "Date: Any date");
    await press("radio", "Today");

    await press("button", "Clear filters");

    expect(listRowTypes()).toHaveLength(3);
  });
});

test("without an agency the tab leads to linking one", async () => {
  await openTab({ agencies: [], agencyLinks: [] });

  expect(getButton("Link an agency")).toBeVisible();
});

test("offline and with an expired link, the cached rows stay under their notices", async () => {
  await openTab({
    agencyLinks: [buildAgencyLink({ status: "expired" })],
    inspections: [buildScheduled()],
  });

  expect(screen.getByText("Offline")).toBeVisible();
  expect(getButton("Re-link agency")).toBeVisible();
  expect(getButton(/^Framing, Scheduled/)).toBeVisible();
});

test("10,000 results mount only a few rows", async () => {
  const inspections = Array.from({ length: 10_000 }, (_, index) => buildFailed({ id: `${index}` }));
  await openTab({ inspections });

  await press("radio", "Completed 10000");

  expect(listRowLabels().length).toBeLessThan(100);
});
