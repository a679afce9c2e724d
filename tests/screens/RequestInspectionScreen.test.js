import { fireEvent, screen } from "@testing-library/react-native";

import { getButton, press } from "../support/controls";
import {
  buildAgency,
  buildAgencyLink,
  buildInspection,
  buildPermit,
  buildUser,
} from "../support/entities";
import { buildCompleted } from "../support/inspectionBuilders";
import { createDatesHandler, openScreen } from "../support/openScreen";

const DATES_ROUTE = "GET /permits/permit-1/available-dates";

const openForm = (options, params) =>
  openScreen("RequestInspection", { projectId: "project-1", ...params }, options);
const getSubmitButton = () => getButton(/^(Request( \d)? for|Submit request)/);

async function openValidForm(options) {
  const app = await openForm(options, { type: "Framing" });
  await press("radio", "Wed, Mar 4, Open");
  return app;
}

test("an empty form says why it cannot be submitted", async () => {
  await openForm();

  expect(getSubmitButton()).toBeDisabled();
  expect(screen.getByText("Choose one or more inspection types")).toBeVisible();
});

describe("dates", () => {
  test("a Saturday can be tapped, says why it is closed and disables submit", async () => {
    await openValidForm();
    expect(getSubmitButton()).toBeEnabled();

    await press("radio", "Sat, Mar 7, Closed");

    expect(
      screen.getByText(/doesn’t inspect on Saturdays. The next open day is Mon, Mar 9/),
    ).toBeVisible();
    expect(getSubmitButton()).toBeDisabled();
  });

  test("a full day is marked before it is picked, and says why", async () => {
    await openForm(
      { handlers: { [DATES_ROUTE]: createDatesHandler(["2026-03-05"]) } },
      { type: "Framing" },
    );

    await press("radio", "Wed, Mar 4, Full");

    expect(screen.getByText(/Wed, Mar 4 is fully booked/)).toBeVisible();
  });

  test("a full day is marked before a type is chosen", async () => {
    await openForm({ handlers: { [DATES_ROUTE]: createDatesHandler(["2026-03-05"]) } });

    expect(await screen.findByRole("radio", { name: "Wed, Mar 4, Full" })).toBeVisible();
  });

  test("available dates are still shown after a restart without signal", async () => {
    const handlers = { [DATES_ROUTE]: createDatesHandler(["2026-03-05"]) };
    const app = await openForm({ handlers }, { type: "Framing" });
    await screen.findByRole("radio", { name: "Wed, Mar 4, Full" });
    await app.server.stop();

    await app.restart({
      route: "RequestInspection",
      params: { projectId: "project-1", type: "Framing" },
    });

    expect(screen.getByRole("radio", { name: "Wed, Mar 4, Full" })).toBeVisible();
    expect(await screen.findByText(/Open dates couldn’t be checked/)).toBeVisible();
  });

  test("a day that filled up meanwhile is caught on submit", async () => {
    const { server } = await openValidForm({
      handlers: { [DATES_ROUTE]: createDatesHandler(["2026-03-04"]) },
    });
    await screen.findByRole("radio", { name: "Thu, Mar 5, Full" });
    server.handlers[DATES_ROUTE] = createDatesHandler(["2026-03-05"]);

    await press("button", "Request for Wed, Mar 4");

    expect(await screen.findByText(/Wed, Mar 4 is fully booked/)).toBeVisible();
    expect(server.getRequests("POST /inspections")).toEqual([]);
  });

  test("the cutoff for tomorrow is shown while it is ahead", async () => {
    await openForm({ agencies: [buildAgency({ nextDayCutoffTime: "15:00" })] });

    expect(screen.getByText("Book by 3:00 PM for tomorrow")).toBeVisible();
  });

  test("after the cutoff, tomorrow says when booking closed", async () => {
    await openForm({ agencies: [buildAgency({ nextDayCutoffTime: "09:00" })] });

    await press("radio", "Wed, Mar 4, Too late");

    expect(screen.getByText(/closed at 9:00 AM today/)).toBeVisible();
  });

  test("the month view explains a holiday and picks a day of the next month", async () => {
    const closedDates = [{ date: "2026-03-31", name: "Cesar Chavez Day" }];
    await openForm({ agencies: [buildAgency({ closedDates })] }, { type: "Framing" });
    await press("button", "More dates");

    await press("button", "Tue, Mar 31, Closed");
    expect(screen.getByText(/closed on Tue, Mar 31 for Cesar Chavez Day/)).toBeVisible();
    await press("button", "Next month");
    await press("button", "Wed, Apr 1, Open");

    expect(getButton("Request for Wed, Apr 1")).toBeEnabled();
  });
});

describe("fields", () => {
  test("a duplicate is blocked with a message", async () => {
    await openValidForm({ inspections: [buildInspection()] });

    expect(screen.getByText("Framing is already requested on this permit.")).toBeVisible();
    expect(getSubmitButton()).toBeDisabled();
  });

  test.each([
    ["Contact phone", "555-01", "Enter a phone number with 7 to 15 digits."],
    ["On-site contact", " ", "Enter who will be on site."],
    ["Notes", "x".repeat(501), "Notes can have up to 500 characters."],
  ])("an invalid %s shows its error inline", async (label, text, expectedMessage) => {
    await openValidForm();

    fireEvent.changeText(screen.getByLabelText(label), text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getSubmitButton()).toBeDisabled();
  });

  test("the site contact starts as the user", async () => {
    await openForm({ users: [buildUser({ displayName: "Ana Ruiz", phone: "555-010-0177" })] });

    expect(screen.getByLabelText("On-site contact")).toHaveDisplayValue("Ana Ruiz");
    expect(screen.getByLabelText("Contact phone")).toHaveDisplayValue("555-010-0177");
  });

  test("the site contact and notes of the project's newest request are remembered", async () => {
    const older = buildCompleted({
      id: "older",
      createdAt: "2026-01-05T18:00:00Z",
      notes: "Old code",
    });
    const newer = buildCompleted({ siteContactName: "Pat Kim", notes: "Lockbox 4417" });

    await openForm({ inspections: [older, newer] });

    expect(screen.getByLabelText("On-site contact")).toHaveDisplayValue("Pat Kim");
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Lockbox 4417");
  });

  test("a long list of types opens on request", async () => {
    const allowedInspectionTypes = Array.from({ length: 20 }, (_, index) => `Type ${index}`);
    await openForm({ permits: [buildPermit({ allowedInspectionTypes })] });
    expect(screen.getAllByRole("checkbox")).toHaveLength(8);

    await press("button", "All 20 types");

    expect(screen.getAllByRole("checkbox")).toHaveLength(20);
  });
});

describe("permits", () => {
  test("with two bookable permits the user picks one, and gets its types", async () => {
    const electrical = buildPermit({
      id: "permit-2",
      number: "ELE-7",
      allowedInspectionTypes: ["Rough-in"],
    });
    await openForm({ permits: [buildPermit(), electrical] });

    await press("button", /ELE-7/);

    expect(screen.getByRole("checkbox")).toHaveAccessibleName("Rough-in");
  });

  test("the permits to pick from show their holds and what is left to book", async () => {
    const electrical = buildPermit({
      id: "permit-2",
      number: "ELE-7",
      requiredInspectionTypes: ["Rough-in"],
      holds: [{ name: "Fees due", message: null, isBlocking: true }],
    });

    await openForm({ permits: [buildPermit(), electrical] });

    expect(getButton(/ELE-7/)).toHaveAccessibleName(/Hold: Fees due, .*To book: Rough-in/);
  });

  test("a permit that is not issued is refused in the agency's words", async () => {
    await openValidForm({
      permits: [buildPermit({ status: "pending", rawStatus: "Ready to Issue" })],
    });

    expect(screen.getByText(/This permit is “Ready to Issue”/)).toBeVisible();
    expect(getSubmitButton()).toBeDisabled();
  });

  test("a permit that is still being imported says so and refuses no type", async () => {
    const permit = buildPermit({ isImporting: true, allowedInspectionTypes: [] });
    await openValidForm({ permits: [permit] });

    expect(screen.getByText(/^Still loading this permit’s inspections/)).toBeVisible();
    expect(screen.queryByText(/doesn’t allow|offers no inspections/)).toBeNull();
    expect(getSubmitButton()).toBeDisabled();
  });

  test("a hold is shown before anything is filled in", async () => {
    const holds = [{ name: "Fees due", message: "Pay $410 first.", isBlocking: true }];

    await openForm({ permits: [buildPermit({ holds })] });

    expect(screen.getByText("Hold: Fees due")).toBeVisible();
    expect(screen.getByText("Pay $410 first.")).toBeVisible();
  });

  test("an expired link blocks the request and offers to re-link", async () => {
    await openValidForm({ agencyLinks: [buildAgencyLink({ status: "expired" })] });

    expect(getButton("Re-link agency")).toBeVisible();
    expect(getSubmitButton()).toBeDisabled();
  });

  test("a project that is gone says so", async () => {
    await openForm({}, { projectId: "removed" });

    expect(screen.getByText(/this project/i)).toBeVisible();
  });
});
