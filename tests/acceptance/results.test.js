import { screen } from "@testing-library/react-native";

import { connectToStack } from "../support/stack/connectToStack";
import { listOpenInspections, startPhone, waitForNotification } from "./support/phones";
import {
  findButton,
  findHeading,
  openTab,
  openUpcomingInspection,
  press,
  setAirplaneMode,
} from "./support/steps";

const stack = connectToStack();
const { control } = stack;

function startPhoneWithBookingToday(agencyId, type) {
  const inspections = [{ type, state: "scheduled", dayOffset: 0, window: "pm" }];
  return startPhone(stack, [{ agencyId, inspections }]);
}

test("field case 2: a Partial Approval typed APPROVED is Partial, and can be requested again", async () => {
  const phone = await startPhoneWithBookingToday("marlow", "Framing");
  await openTab("Inspections");
  await findButton(/^Framing, Scheduled/);

  await control.postResult(phone.record.inspections[0].id, "partial", {
    statusText: "Partial Approval",
    resultType: "APPROVED",
  });

  await waitForNotification(phone, /^Partial: Framing/);
  await press("radio", "Completed 1");
  await press("button", /^Framing, Partial/);
  expect(await findHeading("Partial")).toBeVisible();
  expect(screen.getByText("Marlow County recorded “Partial Approval”.")).toBeVisible();

  await press("button", "Request re-inspection");
  await press("button", "Request for Wed, Mar 3");

  expect(await findHeading("Requested")).toBeVisible();
  expect(await listOpenInspections(stack, phone.record)).toMatchObject([{ type: "Framing" }]);
});

test("field case 3: a failed final that is booked again keeps its items, and both show", async () => {
  const { record } = await startPhoneWithBookingToday("marlow", "Building final");
  await openUpcomingInspection(/^Building final, Scheduled/);
  const failedItems = ["Handrail loose", "Smoke alarm missing"];
  await control.postResult(record.inspections[0].id, "fail", { failedItems });

  await press("button", "Request re-inspection");
  await press("button", "Request for Wed, Mar 3");
  await findHeading("Requested");
  await openTab("Inspections");

  expect(await findButton(/^Building final, Requested, Tomorrow/)).toBeVisible();
  await press("radio", "Completed 1");
  await press("button", /^Building final, Failed/);
  for (const name of failedItems) {
    expect(await screen.findByRole("checkbox", { name })).toBeVisible();
  }
  expect(await findButton(/^Building final, Requested/)).toBeVisible();
});

test("a correction that is ticked offline reaches the server after reconnecting", async () => {
  const failure = { type: "Framing", state: "fail", dayOffset: 0, failedItems: ["Hangers"] };
  const phone = await startPhone(stack, [{ agencyId: "riverton", inspections: [failure] }]);
  await openTab("Inspections");
  await press("radio", "Completed 1");
  await press("button", /^Framing, Failed/);
  await setAirplaneMode(phone, true);

  await press("checkbox", "Hangers");
  await screen.findByRole("checkbox", { name: "Hangers", checked: true });
  await setAirplaneMode(phone, false);

  const isFixed = ({ fixedItems }) => fixedItems.length > 0;
  const inspection = await phone.contractor.waitForEntity("inspections", isFixed);
  expect(inspection.fixedItems).toEqual(["Hangers"]);
});
