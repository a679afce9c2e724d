import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

/**
 * @typedef {object} LocalNotification
 * @property {string} id Showing the same id again replaces the earlier notification.
 * @property {string} title
 * @property {string} body
 * @property {object} data JSON values, handed back to onNotification and onTap handlers.
 */

/**
 * There is no push vendor: the app displays the events that a sync brings.
 *
 * @typedef {object} PushGateway
 * @property {(token: string) => Promise<boolean>} register Asks for permission if it is
 *   undetermined, and resolves with whether it is granted. token is the installation id.
 * @property {() => Promise<void>} unregister Clears shown and scheduled notifications and the badge.
 * @property {(handler: (notification: LocalNotification) => void) => () => void} onNotification
 *   Reports each notification that arrives while the app is in the foreground, also from display.
 * @property {(handler: (notification: LocalNotification) => void) => () => void} onTap Reports each
 *   tap once, including the one that launched the app.
 * @property {() => Promise<"granted" | "denied" | "undetermined">} getPermission
 * @property {(notification: LocalNotification) => Promise<void>} display Does nothing without
 *   permission.
 * @property {(reminders: (LocalNotification & {at: number})[]) => Promise<void>} replaceScheduled
 *   Replaces every scheduled notification. at is a future instant in epoch milliseconds.
 * @property {(count: number) => Promise<void>} setBadgeCount Sets the app icon's badge on iOS.
 */

const CHANNEL_ID = "updates";
// iOS keeps at most 64 pending notifications per app.
const MAX_SCHEDULED_COUNT = 64;

function toLocalNotification({ request }) {
  const { title, body, data } = request.content;
  return { id: request.identifier, title, body, data };
}

/** iOS stores data as userInfo, a property list, which cannot hold null. */
function omitEmptyValues(data = {}) {
  return Object.fromEntries(
    Object.entries(data).filter(([, value]) => value !== null && value !== undefined),
  );
}

function scheduleNotification({ id, title, body, data }, trigger) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: omitEmptyValues(data), sound: true },
    trigger,
  });
}

/** Idempotent. Without the channel Android files a notification under "Miscellaneous". */
async function ensureChannel() {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Inspections and messages",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Android reports the status "denied" before the first prompt too, so canAskAgain decides. */
async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
}

async function register() {
  // Android 13 shows the permission prompt only once a channel exists.
  await ensureChannel();
  const permission = await getPermission();
  if (permission !== "undetermined") {
    return permission === "granted";
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function display(notification) {
  if ((await getPermission()) === "granted") {
    await ensureChannel();
    await scheduleNotification(notification, { channelId: CHANNEL_ID });
  }
}

async function scheduleReminders(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if ((await getPermission()) !== "granted") {
    return;
  }
  await ensureChannel();
  const soonestFirst = [...reminders].sort((first, second) => first.at - second.at);
  for (const reminder of soonestFirst.slice(0, MAX_SCHEDULED_COUNT)) {
    await scheduleNotification(reminder, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.at,
      channelId: CHANNEL_ID,
    });
  }
}

/**
 * On Android a count of 0 dismisses every notification of the app, including an unread result.
 * Its launchers derive the badge from the notifications on display.
 */
async function setBadgeCount(count) {
  if (Platform.OS === "ios") {
    await Notifications.setBadgeCountAsync(count);
  }
}

function onNotification(handler) {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    handler(toLocalNotification(notification)),
  );
  return () => subscription.remove();
}

function onTap(handler) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    handler(toLocalNotification(response.notification));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

/** @returns {PushGateway} */
export function createPushGateway() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Replacements run one at a time; interleaved, an older list could outlive a newer one.
  let lastReplacement = Promise.resolve();
  function replaceScheduled(reminders) {
    const runReplacement = () => scheduleReminders(reminders);
    lastReplacement = lastReplacement.then(runReplacement, runReplacement);
    return lastReplacement;
  }

  async function unregister() {
    await replaceScheduled([]);
    await Notifications.dismissAllNotificationsAsync();
    await setBadgeCount(0);
  }

  return {
    register,
    unregister,
    onNotification,
    onTap,
    getPermission,
    display,
    replaceScheduled,
    setBadgeCount,
  };
}
