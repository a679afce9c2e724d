import { screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { ROUTES } from "../../constants/routes";
import { submitInspectionRequests } from "../../context/store/thunks/inspectionRequests";
import { pressButton } from "../support/controls";
import { buildAccount, buildAgencyLink, buildPermit } from "../support/entities";
import {
  buildCompleted,
  buildFailed,
  buildRefused,
  buildScheduled,
} from "../support/inspectionBuilders";
import { renderApp } from "../support/renderApp";

const buildVisit = (date, overrides) =>
  buildScheduled({
    id: date,
    scheduledAt: `${date}T08:00:00-08:00`,
    scheduledEndAt: `${date}T12:00:00-08:00`,
    ...overrides,
  });

const renderToday = (overrides, options) =>
  renderApp({ account: buildAccount(overrides), route: ROUTES.TODAY, ...options });

test("the strip on Projects counts both parts and opens Today", async () => {
  const inspections = [buildVisit("2026-03-03", { type: "Insulation" }), buildFailed()];
  await renderApp({ account: buildAccount({ inspections }) });

  pressButton("Today: 1 today, 1 needs attention");

  expect(await screen.findByRole("heading", { name: "Needs attention" })).toBeOnTheScreen();
});

test("lists today's and tomorrow's visits and no later one", async () => {
  await renderToday({
    inspections: ["2026-03-03", "2026-03-04", "2026-03-05"].map((date) => buildVisit(date)),
  });

  expect(screen.getByRole("heading", { name: "Inspections today" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Tomorrow" })).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^Framing, Scheduled/ })).toHaveLength(2);
});

test("on a Friday, Monday's visits are listed and Tuesday's are not", async () => {
  const inspections = [buildVisit("2026-03-09"), buildVisit("2026-03-10")];

  await renderToday({ inspections }, { now: "2026-03-06T16:00:00Z" });

  expect(screen.getByRole("heading", { name: "Next work day" })).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^Framing, Scheduled/ })).toHaveLength(1);
});

test("today is the agency's date, not the UTC date", async () => {
  await renderToday({ inspections: [buildVisit("2026-03-04")] }, { now: "2026-03-04T07:30:00Z" });

  expect(screen.getByRole("heading", { name: "Tomorrow" })).toBeOnTheScreen();
});

test("a visit shows the arrival estimate and opens Directions", async () => {
  const visit = buildVisit("2026-03-03", {
    estimatedArrivalStartAt: "2026-03-03T10:30:00-08:00",
    estimatedArrivalEndAt: "2026-03-03T11:30:00-08:00",
  });
  const { services } = await renderToday({ inspections: [visit] });

  pressButton("Directions to 412 Maple Ave");

  expect(screen.getByText("Arriving 10:30–11:30 AM")).toBeOnTheScreen();
  await waitFor(() =>
    expect(services.linking.openURL).toHaveBeenCalledWith(expect.stringContaining("412%20Maple")),
  );
});

test("a visit stays on the day of its result, without Directions", async () => {
  const passedToday = buildCompleted({ type: "Footing", completedAt: "2026-03-03T08:15:00-08:00" });

  await renderToday({ inspections: [passedToday, buildCompleted({ id: "yesterday" })] });

  expect(screen.getByRole("button", { name: /^Footing, Passed/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^(Framing|Directions)/ })).toBeNull();
});

test("visits are ordered by their arrival estimate", async () => {
  const estimatedArrivalStartAt = "2026-03-03T11:00:00-08:00";
  const lateVisit = buildVisit("2026-03-03", { type: "Footing", estimatedArrivalStartAt });

  await renderToday({ inspections: [lateVisit, buildVisit("2026-03-03", { id: "early" })] });

  expect(screen.getAllByRole("button", { name: /, Scheduled/ })[0]).toHaveAccessibleName(
    /^Framing/,
  );
});

test("a day of many visits starts with a shortcut to Needs attention", async () => {
  const visits = ["Footing", "Roof", "Drywall"].map((type) =>
    buildVisit("2026-03-03", { id: type, type }),
  );
  const scrollToIndex = jest.spyOn(FlatList.prototype, "scrollToIndex");
  await renderToday({ inspections: [...visits, buildFailed()] });

  pressButton("Show");

  expect(screen.getByText("1 needs attention")).toBeOnTheScreen();
  expect(scrollToIndex).toHaveBeenCalledWith({ index: visits.length + 1 });
});

test("an empty day says that all is clear", async () => {
  await renderToday();

  expect(screen.getByText("All clear")).toBeOnTheScreen();
});

describe("Needs attention", () => {
  test("a failure opens the re-inspection form", async () => {
    await renderToday({ inspections: [buildFailed({ fixedItems: ["Joist hangers missing"] })] });
    expect(screen.getByText(/^1 of 2 fixed/)).toBeOnTheScreen();

    pressButton(/^Request re-inspection/);

    expect(await screen.findByRole("checkbox", { name: /Framing/ })).toBeChecked();
  });

  test.each(["scheduled", "in_progress"])(
    "a failure with a %s re-inspection needs nothing",
    async (status) => {
      await renderToday({ inspections: [buildFailed(), buildScheduled({ id: "again", status })] });

      expect(screen.getByText("All clear")).toBeOnTheScreen();
    },
  );

  test("a refused request shows the agency's reason and opens for editing", async () => {
    await renderToday({ inspections: [buildRefused({ notes: "Gate code 1234" })] });
    expect(screen.getByText(/^Fees owed/)).toBeOnTheScreen();

    pressButton(/^Edit request/);

    expect(await screen.findByDisplayValue("Gate code 1234")).toBeOnTheScreen();
  });

  test("a queued request is not a visit, and sending it offline says why not", async () => {
    const app = await renderToday();
    const request = {
      permitId: "permit-1",
      type: "Framing",
      preferredDate: "2026-03-04",
      window: "am",
      siteContactName: "Sam",
      siteContactPhone: "555-010-0142",
    };
    await app.dispatch(submitInspectionRequests([request]));

    pressButton(/^Send now/);

    expect(await screen.findByRole("alert")).toHaveTextContent(/You’re offline/);
    expect(screen.getByText("1 request will send when you reconnect")).toBeOnTheScreen();
    expect(screen.queryByRole("heading", { name: "Tomorrow" })).toBeNull();
  });

  test("a window that passed with no result calls the agency", async () => {
    const { services } = await renderToday({ inspections: [buildVisit("2026-03-02")] });

    pressButton(/^Call agency/);

    await waitFor(() => expect(services.linking.openURL).toHaveBeenCalledWith("tel:5550100100"));
  });

  test("an expired link replaces the items of its projects", async () => {
    const agencyLinks = [buildAgencyLink({ status: "expired" })];

    await renderToday({ agencyLinks, inspections: [buildFailed()] });

    expect(screen.getByRole("button", { name: /^Re-link agency/ })).toBeOnTheScreen();
    expect(screen.queryByText("Framing failed")).toBeNull();
  });

  test.each([
    ["2026-04-02", "Expires in about 30 days (estimate)"],
    ["2026-04-03", "All clear"],
  ])("a permit that expires on %s shows %p", async (estimatedExpiryDate, expectedText) => {
    await renderToday({ permits: [buildPermit({ estimatedExpiryDate })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
