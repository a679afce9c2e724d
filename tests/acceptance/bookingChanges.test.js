import { screen } from "@testing-library/react-native";

import { connectToStack } from "../support/stack/connectToStack";
import { listOpenInspections, startPhone, waitForNotification } from "./support/phones";
import {
  findButton,
  findHeading,
  openProject,
  openTab,
  press,
  requestInspection,
} from "./support/steps";

const stack = connectToStack();
const { control } = stack;

/** Requests Framing for March 9, and ends on its detail screen with the heading expectedStatus. */
async function startPhoneWithRequest(agencyId, expectedStatus) {
  const phone = await startPhone(stack, [{ agencyId }]);
  await openProject(phone.record.address);
  await requestInspection("Framing", "Tue, Mar 9");
  await findHeading(expectedStatus);
  return phone;
}

describe.each([
  ["riverton", "Scheduled"],
  ["marlow", "Requested"],
])("at %s", (agencyId, expectedStatus) => {
  test("field case 5: after a reschedule the agency holds one request, with the new date", async () => {
    const { record } = await startPhoneWithRequest(agencyId, expectedStatus);

    await press("button", "Reschedule");
    await press("radio", /^Thu, Mar 11,/);
    await press("button", "Move to Thu, Mar 11");

    await findHeading("Framing");
    expect(await listOpenInspections(stack, record)).toMatchObject([{ day: "2027-03-11" }]);
    await openTab("Inspections");
    expect(await findButton(new RegExp(`^Framing, ${expectedStatus}, Thu, Mar 11`))).toBeVisible();
    expect(screen.getByRole("radio", { name: "Upcoming 1" })).toBeVisible();
  });

  test("a cancellation reaches the agency", async () => {
    const { record } = await startPhoneWithRequest(agencyId, expectedStatus);

    await press("button", "Cancel inspection");

    expect(await findHeading("Cancelled")).toBeVisible();
    expect(await listOpenInspections(stack, record)).toEqual([]);
  });
});

test("a date that staff assign is notified and shown", async () => {
  const phone = await startPhoneWithRequest("marlow", "Requested");
  const [request] = await listOpenInspections(stack, phone.record);

  await control.scheduleInspection(request.id, { date: "2027-03-10", window: "am" });

  const notification = await waitForNotification(phone, /^Scheduled: Framing/);
  expect(notification.body).toContain("Wed, Mar 10");
  expect(await findHeading("Scheduled")).toBeVisible();
  expect(screen.getByText(/^Wed, Mar 10 · 8/)).toBeVisible();
});
