import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createPushGateway } from "../../gateways/PushGateway";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { id: "n1", title: "Framing failed", body: "418 Alder St", data: { a: 1 } };

function setPermission(status, canAskAgain = true) {
  const permission = { status, granted: status === "granted", canAskAgain };
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
}

/** Returns the live set of ids that the system has scheduled. */
function trackScheduledIds() {
  const ids = new Set();
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => ids.clear());
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) =>
    ids.add(identifier),
  );
  return ids;
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission("granted");
});

test.each(["undetermined", "denied"])("register prompts on %s if it can ask", async (status) => {
  setPermission(status, true);
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await createPushGateway().register("installation")).toBe(true);
});

test("register does not prompt after a final denial", async () => {
  setPermission("denied", false);

  expect(await createPushGateway().register("installation")).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("display does nothing without permission", async () => {
  setPermission("denied");

  await createPushGateway().display(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("display omits null and undefined values from data", async () => {
  const data = { inspectionId: "inspection-1", threadId: null, agencyId: undefined };

  await createPushGateway().display({ ...NOTIFICATION, data });

  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(content.data).toStrictEqual({ inspectionId: "inspection-1" });
});

test("display creates the Android channel when register has not run", async () => {
  await createPushGateway().display(NOTIFICATION);

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ["updates"], ios: [] }));
});

test("setBadgeCount skips Android, where a count of 0 dismisses every notification", async () => {
  await createPushGateway().setBadgeCount(0);

  const expectedCalls = Platform.select({ android: [], ios: [[0]] });
  expect(Notifications.setBadgeCountAsync.mock.calls).toEqual(expectedCalls);
});

test("onTap reports the tap that launched the app and clears it", () => {
  const { id, ...content } = NOTIFICATION;
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { identifier: id, content } },
  });
  const handler = jest.fn();

  createPushGateway().onTap(handler);

  expect(handler.mock.calls).toEqual([[NOTIFICATION]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("replaceScheduled keeps the 64 soonest reminders", async () => {
  const scheduledIds = trackScheduledIds();
  const reminders = Array.from({ length: 70 }, (_, index) => ({
    id: `r${index}`,
    at: 100 - index,
  }));

  await createPushGateway().replaceScheduled(reminders);

  expect(scheduledIds.size).toBe(64);
  expect(scheduledIds).toContain("r69");
  expect(scheduledIds).not.toContain("r0");
});

test("of two concurrent replacements only the later one remains", async () => {
  const scheduledIds = trackScheduledIds();
  const gateway = createPushGateway();

  await Promise.all([
    gateway.replaceScheduled([{ id: "earlier", at: 1 }]),
    gateway.replaceScheduled([{ id: "later", at: 2 }]),
  ]);

  expect([...scheduledIds]).toEqual(["later"]);
});
