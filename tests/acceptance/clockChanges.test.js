// These tests move the clock, so they have a stack of their own. Each sets a later start time.
import { screen } from "@testing-library/react-native";

import { startStack } from "../../dev/scripts/stack/startStack";
import { SERVER_SETTINGS, START_TIME } from "../support/stack/settings";
import { startLossyProxy } from "./support/lossyProxy";
import { addCleanup, listOpenInspections, startPhone, waitForNotification } from "./support/phones";
import {
  findButton,
  findHeading,
  openProject,
  openTab,
  press,
  queryButton,
  requestInspection,
  setAirplaneMode,
} from "./support/steps";

const HOUR_SECONDS = 3600;

let stack;

beforeAll(async () => {
  stack = await startStack({ startTime: START_TIME, settings: SERVER_SETTINGS });
});

afterAll(() => stack?.stop());

test("field case 4: a request declined an hour later is notified and leaves Upcoming", async () => {
  await stack.control.setClock("2027-03-02T09:00:00-08:00");
  const phone = await startPhone(stack, [{ agencyId: "marlow" }]);
  await openProject(phone.record.address);
  await requestInspection("Framing", "Thu, Mar 4");
  await findHeading("Requested");
  await openTab("Inspections");
  await findButton(/^Framing, Requested/);
  const [request] = await listOpenInspections(stack, phone.record);

  await stack.control.advanceClock(HOUR_SECONDS);
  await stack.control.declineInspection(request.id, "Footing must pass first.");

  const notification = await waitForNotification(phone, /^Declined: Framing/);
  expect(notification.body).toContain("Footing must pass first.");
  expect(await screen.findByText("Nothing coming up")).toBeVisible();
  expect(queryButton(/^Framing/)).not.toBeOnTheScreen();
});

test("field case 9: a lost refresh response keeps the session and the outbox", async () => {
  await stack.control.setClock("2027-03-09T09:00:00-08:00");
  const proxy = await startLossyProxy(stack.apiUrl);
  const phone = await startPhone(stack, [{ agencyId: "marlow" }], { apiUrl: proxy.apiUrl });
  await openProject(phone.record.address);
  await setAirplaneMode(phone, true);
  await requestInspection("Framing", "Thu, Mar 11");
  await findHeading("Not sent yet");

  await stack.control.advanceClock(HOUR_SECONDS);
  proxy.dropNextResponse("POST /auth/refresh");
  await setAirplaneMode(phone, false);

  expect(await findHeading("Requested")).toBeVisible();
  expect(proxy.getResponseCount("POST /auth/refresh")).toBe(2);
  expect(await listOpenInspections(stack, phone.record)).toHaveLength(1);
});

test("the request form says that a permit is still loading, until its types arrive", async () => {
  await stack.control.setClock("2027-03-16T09:00:00-07:00");
  await stack.control.addFault({
    kind: "unavailable",
    operation: "list_inspection_types",
    count: null,
  });
  addCleanup(() => stack.control.clearFaults());
  const { record } = await startPhone(stack, [{ agencyId: "marlow" }]);
  await openProject(record.address);

  await press("button", "Request inspection");

  expect(await screen.findByText(/^Still loading this permit’s inspections/)).toBeVisible();

  await stack.control.clearFaults();
  await stack.control.advanceClock(SERVER_SETTINGS.POLL_RETRY_SECONDS);

  expect(await screen.findByRole("checkbox", { name: "Framing" })).toBeVisible();
  expect(screen.queryByText(/still loading/i)).not.toBeOnTheScreen();
});

test.each([
  ["in one offset", "2027-05-31T23:30:00-04:00", "Thu, Jun 3", "2027-06-03"],
  ["across the start of DST", "2028-03-09T23:30:00-05:00", "Mon, Apr 3", "2028-04-03"],
])(
  "field case 10: the 3rd, picked at 23:30 in New York for Los Angeles %s, stays the 3rd",
  async (description, now, day, expectedDate) => {
    expect(new Date(now).toTimeString()).toMatch(/^23:30/);
    await stack.control.setClock(now);
    const phone = await startPhone(stack, [{ agencyId: "riverton" }]);
    await openProject(phone.record.address);

    await requestInspection("Framing", day);

    await findHeading("Scheduled");
    expect(screen.getByText(new RegExp(`^${day} · `))).toBeVisible();
    expect(await listOpenInspections(stack, phone.record)).toMatchObject([{ day: expectedDate }]);
    expect((await waitForNotification(phone, /^Scheduled: Framing/)).body).toContain(day);
    await openTab("Inspections");
    expect(await findButton(new RegExp(`^Framing, Scheduled, ${day},`))).toBeVisible();
    await openTab("Projects");
    expect(await findButton(new RegExp(`^${phone.record.address}, .*${day},`))).toBeVisible();
  },
);
