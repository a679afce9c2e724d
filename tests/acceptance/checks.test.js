// The eleven acceptance checks. The stack's clock starts on Tuesday, March 2, 2027.
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { createHttpClient } from "../../dev/scripts/clients/httpClient";
import { createFakeLocation } from "../support/fakes/deviceState";
import { renderApp } from "../support/renderApp";
import { connectToStack } from "../support/stack/connectToStack";
import {
  buildAccountSpec,
  createPhoneServices,
  listOpenInspections,
  startPhone,
  waitForNotification,
} from "./support/phones";
import {
  fillRequestForm,
  findButton,
  findHeading,
  openProject,
  openTab,
  openUpcomingInspection,
  press,
  queryButton,
  requestInspection,
  sendMessage,
  setAirplaneMode,
  typeText,
} from "./support/steps";

const stack = connectToStack();
const { control } = stack;

const RIVERTON = { agencyId: "riverton" };
const REQUEST_ONLY_MARLOW = { agencyId: "marlow" };
const FRAMING_TODAY = { type: "Framing", state: "scheduled", dayOffset: 0, window: "pm" };

/** Returns the color behind element: that of its nearest ancestor that has one. */
function getBackgroundColor(element) {
  const { backgroundColor } = StyleSheet.flatten(element.props.style) ?? {};
  return backgroundColor ?? getBackgroundColor(element.parent);
}

test("check 1: a new user sees the empty state, links an agency and gets its projects", async () => {
  const account = await control.createAccount(buildAccountSpec([RIVERTON, RIVERTON]));
  await renderApp({ services: createPhoneServices(stack, account) });

  await press("button", "Sign in");
  await typeText("Email", account.login);
  const code = await stack.inbox.receiveSignInCode(account.login, () =>
    press("button", "Send code"),
  );
  await typeText("Code", code);
  await press("button", "Continue");
  await typeText("Your name", account.name);
  await press("button", "Create account");

  expect(await findHeading("Link agencies")).toBeVisible();
  expect(await screen.findByText("No agencies linked yet")).toBeVisible();

  await press("button", /^Link City of Riverton/);
  await findButton("Unlink City of Riverton");
  await press("button", "Go to Projects");

  for (const { address } of account.records) {
    expect(await findButton(new RegExp(`^${address}, .*City of Riverton`))).toBeVisible();
  }
});

test("check 2: two agencies' projects are in one list, and the agency filter narrows it", async () => {
  const { records } = await startPhone(stack, [RIVERTON, REQUEST_ONLY_MARLOW]);
  const rivertonRow = new RegExp(`^${records[0].address}, .*City of Riverton`);
  const marlowRow = new RegExp(`^${records[1].address}, .*Marlow County`);

  expect(await findButton(rivertonRow)).toBeVisible();
  expect(await findButton(marlowRow)).toBeVisible();

  await press("button", /^Agency:/);
  await press("radio", "Marlow County");

  expect(await findButton(marlowRow)).toBeVisible();
  expect(queryButton(rivertonRow)).not.toBeOnTheScreen();
});

test("check 3: a request for tomorrow is Requested under Upcoming, and staff see it", async () => {
  const { record, contractor } = await startPhone(stack, [REQUEST_ONLY_MARLOW]);
  await openProject(record.address);

  await requestInspection("Framing", "Wed, Mar 3");
  await findHeading("Requested");
  await openTab("Inspections");

  expect(screen.getByRole("radio", { name: "Upcoming 1" })).toBeChecked();
  expect(await findButton(/^Framing, Requested, Tomorrow/)).toBeVisible();
  const staffPage = await createHttpClient(stack.fakesUrl).get("/staff", {
    params: { q: record.address },
  });
  expect(staffPage.data).toMatch(/<strong>Framing<\/strong>\s+Wed, Mar 03/);
  expect(staffPage.data).toContain(`Requested by ${contractor.email}`);
});

test("check 4: a Saturday gives an inline error and disables submit", async () => {
  const { record } = await startPhone(stack, [RIVERTON]);
  await openProject(record.address);
  await fillRequestForm("Framing", "Wed, Mar 3");
  expect(await findButton("Request for Wed, Mar 3")).toBeEnabled();

  await press("radio", /^Sat, Mar 6,/);

  expect(screen.getByRole("alert")).toHaveTextContent(/doesn’t inspect on Saturdays/);
  expect(await findButton("Request for Sat, Mar 6")).toBeDisabled();
});

test("check 5: a second framing request on a permit is blocked with a message", async () => {
  const inspections = [{ type: "Framing", state: "requested", dayOffset: 3 }];
  const { record } = await startPhone(stack, [{ ...REQUEST_ONLY_MARLOW, inspections }]);
  await openProject(record.address);

  await fillRequestForm("Framing", "Wed, Mar 3");

  expect(screen.getByText("Framing is already requested on this permit.")).toBeVisible();
  expect(await findButton("Request for Wed, Mar 3")).toBeDisabled();
  expect(await listOpenInspections(stack, record)).toHaveLength(1);
});

test("check 6: Cancel is hidden inside the cancel cutoff", async () => {
  const nextWeek = { type: "Insulation", state: "scheduled", dayOffset: 5 };
  await startPhone(stack, [{ ...RIVERTON, inspections: [FRAMING_TODAY, nextWeek] }]);

  await openUpcomingInspection(/^Framing, Scheduled/);

  expect(await screen.findByText(/^Cancelling (or rescheduling )?closed/)).toBeVisible();
  expect(queryButton(/^Cancel/)).not.toBeOnTheScreen();

  await openUpcomingInspection(/^Insulation, Scheduled/);
  expect(await findButton("Cancel inspection")).toBeVisible();
});

test("check 7: the history tiles read 2 / 1 / 1, and Completed lists 2 results", async () => {
  const inspections = [
    { type: "Footing", state: "pass", dayOffset: -5 },
    { type: "Framing", state: "fail", dayOffset: -1 },
    // A booking within 7 days would count as Upcoming too.
    { type: "Insulation", state: "scheduled", date: "2027-03-16" },
    { type: "Drywall", state: "requested", date: "2027-03-18" },
  ];
  const { record } = await startPhone(stack, [{ ...REQUEST_ONLY_MARLOW, inspections }]);
  await openProject(record.address, "Permits");

  await press("button", new RegExp(`^Addition, ${record.number}`));

  for (const name of ["Completed: 2", "Scheduled: 1", "Upcoming: 1"]) {
    expect(await screen.findByRole("tab", { name })).toBeVisible();
  }

  await press("tab", "Upcoming: 1");
  await press("tab", "Completed: 2");

  const rows = screen.getAllByRole("button", { name: /^(Footing|Framing|Insulation|Drywall), / });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveAccessibleName(/^Framing, Failed/);
  expect(rows[1]).toHaveAccessibleName(/^Footing, Passed/);
});

test("check 8: four swipes move from Overview to Messages in order", async () => {
  const { record } = await startPhone(stack, [RIVERTON]);
  await openProject(record.address);
  const sections = [
    ["Overview", "Directions"],
    ["Permits", new RegExp(record.number)],
    ["Inspections", "No inspections yet"],
    ["Contacts", "No contacts yet"],
    ["Messages", "No messages on this job"],
  ];

  for (const [position, [label, content]] of sections.entries()) {
    if (position > 0) {
      fireEvent(screen.getByTestId("project-pager"), "pageSelected", { nativeEvent: { position } });
    }

    expect(await screen.findByRole("tab", { selected: true })).toHaveTextContent(label);
    expect(screen.getByText(content)).toBeVisible();
  }
});

test("check 9: a message is Sending in airplane mode, and Sent after reconnecting", async () => {
  const phone = await startPhone(stack, [{ ...RIVERTON, inspections: [FRAMING_TODAY] }]);
  const listComments = async () => (await control.getRecord(phone.record.id)).comments;
  await openUpcomingInspection(/^Framing, Scheduled/);
  await setAirplaneMode(phone, true);

  await press("button", "Message inspector");
  await sendMessage("The side gate is open.");

  expect(await screen.findByText(/· Sending…$/)).toBeVisible();
  expect(await listComments()).toEqual([]);

  await setAirplaneMode(phone, false);

  expect(await screen.findByText(/· Sent$/)).toBeVisible();
  expect(await listComments()).toMatchObject([
    { text: expect.stringContaining("The side gate is open.") },
  ]);
});

test("check 10: without location, Directions opens the address and no drive time shows", async () => {
  const location = Object.assign(createFakeLocation(), { permission: "denied" });
  const { record, services } = await startPhone(stack, [RIVERTON], { location });
  await openProject(record.address);

  await press("button", "Directions");

  const destination = encodeURIComponent(`${record.address}, Riverton, OR 97900`);
  await waitFor(() => expect(services.linking.openURL).toHaveBeenCalledTimes(1));
  expect(services.linking.openURL.mock.calls[0][0]).toMatch(/^(geo:|https:\/\/maps\.apple\.com)/);
  expect(services.linking.openURL.mock.calls[0][0]).toContain(destination);
  expect(screen.queryByText(/drive/i)).not.toBeOnTheScreen();
});

test("check 11: a posted fail is notified, and shows a red badge and the failed items", async () => {
  const phone = await startPhone(stack, [{ ...RIVERTON, inspections: [FRAMING_TODAY] }]);
  const failedItems = ["Joist hangers missing", "Fire blocking at soffit"];
  await findButton(new RegExp(`^${phone.record.address}, .*Framing`));

  await control.postResult(phone.record.inspections[0].id, "fail", { failedItems });

  const notification = await waitForNotification(phone, /^Failed: Framing/);
  expect(phone.services.pushGateway.displayed).toEqual([notification]);
  expect(getBackgroundColor(await screen.findByText("Framing failed"))).toBe("#D32F2F");

  await act(async () => phone.services.pushGateway.tap(notification));

  expect(await findHeading("Framing")).toBeVisible();
  expect(await findHeading("Failed")).toBeVisible();
  for (const name of failedItems) {
    expect(screen.getByRole("checkbox", { name })).toBeVisible();
  }
});
