import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";

/**
 * @typedef {object} CalendarEvent
 * @property {string} title
 * @property {number} startAt Epoch milliseconds.
 * @property {number} endAt Epoch milliseconds.
 * @property {string} timeZone IANA name.
 * @property {string} [location]
 * @property {string} [notes]
 */

/**
 * @typedef {object} CalendarGateway
 * @property {(event: CalendarEvent) => Promise<"saved" | "closed" | "denied">} addEvent Opens the
 *   system's prefilled event form. Android never reports the outcome, so it yields "closed".
 */

/** Only iOS 16 and earlier need a permission to show the system form. */
async function ensurePermission() {
  if (Platform.OS !== "ios" || parseInt(Platform.Version, 10) >= 17) {
    return true;
  }
  return (await Calendar.requestCalendarPermissionsAsync()).granted;
}

/** @type {CalendarGateway} */
export const calendar = {
  async addEvent({ startAt, endAt, ...details }) {
    if (!(await ensurePermission())) {
      return "denied";
    }
    const { action } = await Calendar.createEventInCalendarAsync({
      ...details,
      startDate: new Date(startAt),
      endDate: new Date(endAt),
    });
    return action === "saved" ? "saved" : "closed";
  },
};
