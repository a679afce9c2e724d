import { Platform } from "react-native";

/**
 * @typedef {object} Directions
 * @property {(destination: string) => Promise<boolean>} open Opens the maps app on a full address
 *   or on "lat,lng". Resolves with false if no app handles it.
 */

/**
 * @typedef {object} Dialer
 * @property {(phone: string) => Promise<boolean>} call Resolves with false if the device cannot dial.
 */

/** @typedef {{open: () => Promise<void>}} SystemSettings The app's page in the system settings. */

function getDirectionsUrl(destination) {
  const query = encodeURIComponent(destination);
  return Platform.OS === "android"
    ? `geo:0,0?q=${query}`
    : `https://maps.apple.com/?daddr=${query}&dirflg=d`;
}

/** An extension follows a comma, which both dialers read as a pause. */
function getPhoneUrl(phone) {
  const parts = phone.split(/ext|x|#/i, 2).map((part) => part.replace(/[^\d+]/g, ""));
  return `tel:${parts.filter(Boolean).join(",")}`;
}

/**
 * @param {Pick<import("react-native").Linking, "openURL" | "openSettings">} linking
 * @returns {{directions: Directions, dialer: Dialer, systemSettings: SystemSettings}}
 */
export function createExternalApps(linking) {
  async function openUrl(url) {
    try {
      await linking.openURL(url);
      return true;
    } catch {
      return false;
    }
  }

  /** iOS also rejects when the user cancels its call prompt, and every iPhone has a dialer. */
  async function callPhone(phone) {
    return (await openUrl(getPhoneUrl(phone))) || Platform.OS === "ios";
  }

  return {
    directions: { open: (destination) => openUrl(getDirectionsUrl(destination)) },
    dialer: { call: callPhone },
    systemSettings: { open: () => linking.openSettings() },
  };
}
