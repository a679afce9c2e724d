import { act, render, screen, within } from "@testing-library/react-native";
import { View } from "react-native";

import App from "../../App";
import { getStore } from "../../context/store";
import { connectToStack } from "../support/stack/connectToStack";
import { terminateStore } from "../support/startApp";
import {
  addCleanup,
  createContractor,
  createSignedInServices,
  startPhone,
  waitForNotification,
} from "./support/phones";
import {
  findButton,
  openProject,
  openTab,
  press,
  sendMessage,
  TAB_BAR_ROLE,
} from "./support/steps";

const stack = connectToStack();
const { control } = stack;

/** React Navigation reports two apps in one process as a mistake. */
function ignoreDuplicateLinkingError() {
  const logError = console.error;
  const spy = jest.spyOn(console, "error").mockImplementation((message, ...values) => {
    if (!String(message).includes("linking in multiple places")) logError(message, ...values);
  });
  addCleanup(() => spy.mockRestore());
}

/** Renders one app for each contractor, in one tree: only the newest tree receives events. */
async function renderPhones(contractors) {
  const phoneServices = await Promise.all(
    contractors.map((contractor) => createSignedInServices(stack, contractor)),
  );
  addCleanup(() => Promise.all(phoneServices.map(getStore).map(terminateStore)));
  ignoreDuplicateLinkingError();
  render(
    <>
      {phoneServices.map((services, index) => (
        <View key={index} testID="phone">
          <App services={services} />
        </View>
      ))}
    </>,
  );
  return screen.getAllByTestId("phone").map((phone) => within(phone));
}

async function startPhoneInInspectorThread() {
  const inspections = [{ type: "Footing", state: "pass", dayOffset: -2 }];
  const phone = await startPhone(stack, [{ agencyId: "riverton", inspections }]);
  await openProject(phone.record.address, "Contacts");
  await press("button", /^Message, /);
  return phone;
}

test("two contractors on one permit exchange messages live", async () => {
  const sam = await createContractor(stack, [{ agencyId: "riverton" }], { name: "Sam Rivera" });
  const [record] = sam.account.records;
  const priya = await createContractor(stack, [], { name: "Priya Shah" });
  await control.grantAccess(record.id, priya.email);
  await priya.linkAgency("riverton", priya.account);
  const [samPhone, priyaPhone] = await renderPhones([sam, priya]);
  await press(TAB_BAR_ROLE, "Messages", priyaPhone);
  await openProject(record.address, "Contacts", samPhone);
  await press("button", /^Message, Priya Shah/, samPhone);

  await sendMessage("Rough-in done? Café side <b>too</b> 👷", samPhone);

  expect(await priyaPhone.findByRole(TAB_BAR_ROLE, { name: "Messages, 1 unread" })).toBeVisible();
  await press("button", /^Sam Rivera.*1 unread/, priyaPhone);
  expect(await priyaPhone.findByText("Rough-in done? Café side <b>too</b> 👷")).toBeVisible();

  await sendMessage("Yes, both sides.", priyaPhone);

  expect(await samPhone.findByLabelText("Priya Shah: Yes, both sides.")).toBeVisible();
  expect(await samPhone.findByText(/· Read$/)).toBeVisible();
});

test("an inspector's tagged reply appears, and a staff comment without the tag never does", async () => {
  const phone = await startPhoneInInspectorThread();
  await sendMessage("Hangers on both sides?");
  await screen.findByText(/· Sent$/);
  await openTab("Messages");

  // The comment is older than the reply, so the poll that reads the reply has read it too.
  await control.addStaffComment(phone.record.id, "Owner disputes the fee.");
  await control.replyToComment(phone.record.id, "Yes, on both.");

  const notification = await waitForNotification(phone, new RegExp(phone.record.address));
  expect(await screen.findByRole(TAB_BAR_ROLE, { name: "Messages, 1 unread" })).toBeVisible();
  await act(async () => phone.services.pushGateway.tap(notification));
  expect(await screen.findByLabelText(/: Yes, on both\.$/)).toBeVisible();
  expect(
    screen.queryByText(/Owner disputes/, { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
  expect(phone.services.pushGateway.displayed).toEqual([notification]);
});

test("a photo for the inspector becomes a document on the record", async () => {
  const { record } = await startPhoneInInspectorThread();

  await press("button", "Add photos");
  await press("button", "Take photo");
  await findButton(/^Remove photo/);
  await sendMessage("Is this right?");

  expect(await screen.findByText(/· Sent$/)).toBeVisible();
  expect((await control.getRecord(record.id)).documents).toHaveLength(1);
});
