import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { connectToStack } from "../support/stack/connectToStack";
import { startLossyProxy } from "./support/lossyProxy";
import { listOpenInspections, startPhone } from "./support/phones";
import {
  fillRequestForm,
  findButton,
  findHeading,
  openProject,
  openTab,
  openUpcomingInspection,
  press,
  requestInspection,
  sendMessage,
  setAirplaneMode,
  typeText,
} from "./support/steps";

const stack = connectToStack();
const { control } = stack;

test("field case 7: a lost response and a double tap book once, with no duplicate error", async () => {
  const proxy = await startLossyProxy(stack.apiUrl);
  const phone = await startPhone(stack, [{ agencyId: "marlow" }], { apiUrl: proxy.apiUrl });
  await openProject(phone.record.address);
  await fillRequestForm("Framing", "Wed, Mar 3");
  const submitButton = await findButton("Request for Wed, Mar 3");
  proxy.dropNextResponse("POST /inspections");

  await act(async () => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });

  await waitFor(() => expect(proxy.getResponseCount("POST /inspections")).toBe(2));
  expect(await findHeading("Requested")).toBeVisible();
  await openTab("Inspections");
  expect(screen.getAllByRole("button", { name: /^Framing, / })).toHaveLength(1);
  expect(screen.queryByText(/already|Not booked/)).not.toBeOnTheScreen();
  expect(await control.listRequests(phone.contractor.email)).toHaveLength(1);
});

test("field case 8: three queued items survive a restart, and a refusal blocks neither other", async () => {
  const inspections = [{ type: "Footing", state: "pass", dayOffset: -2 }];
  const phone = await startPhone(stack, [{ agencyId: "marlow", inspections }]);
  const { record, contractor } = phone;
  const enteredTexts = {
    "On-site contact": "Pat Kim",
    "Contact phone": "555-010-0142 x12",
    Notes: "Café door, lockbox 4417 🔑",
  };
  await openProject(record.address);
  await setAirplaneMode(phone, true);

  await fillRequestForm("Framing", "Thu, Mar 4");
  await press("radio", "PM");
  for (const [label, text] of Object.entries(enteredTexts)) {
    await typeText(label, text);
  }
  await press("button", "Request for Thu, Mar 4");
  await findHeading("Not sent yet");
  await press("button", "Back");
  await requestInspection("Insulation", "Fri, Mar 5");
  await findHeading("Not sent yet");
  await press("button", "Back");
  await press("tab", "Contacts");
  await press("button", /^Message, /);
  await sendMessage("Is Friday still possible?");
  await screen.findByText(/· Sending…$/);

  const restartedPhone = await phone.restart();
  const refusal = { kind: "refusal", operation: "schedule", login: contractor.email };
  await control.addFault({ ...refusal, message: "<b>Fees owed:</b><br><br>Pay the balance." });
  await setAirplaneMode(restartedPhone, false);

  await openTab("Messages");
  await press("button", /Is Friday still possible/);
  expect(await screen.findByText(/· Sent$/)).toBeVisible();
  await openTab("Inspections");
  expect(await findButton(/^Insulation, Requested/)).toBeVisible();
  expect(await control.listRequests(contractor.email)).toHaveLength(1);
  expect((await control.getRecord(record.id)).comments).toHaveLength(1);

  await openUpcomingInspection(/^Framing, Not booked/);
  await press("button", "Edit request");
  expect(await screen.findByText(/^Fees owed:\s+Pay the balance\.$/)).toBeVisible();
  for (const [label, text] of Object.entries(enteredTexts)) {
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  }
  expect(screen.getByRole("checkbox", { name: "Framing" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "PM" })).toBeChecked();

  await press("button", "Request for Thu, Mar 4");

  expect(await findHeading("Requested")).toBeVisible();
  const openTypes = (await listOpenInspections(stack, record)).map(({ type }) => type);
  expect(openTypes.sort()).toEqual(["Framing", "Insulation"]);
});
