import * as Location from "expo-location";

/** @typedef {"granted" | "denied" | "undetermined"} LocationPermission */

/**
 * @typedef {object} LocationGateway
 * @property {() => Promise<LocationPermission>} getPermission Never prompts.
 * @property {() => Promise<LocationPermission>} requestPermission
 * @property {() => Promise<{lat: number, lng: number} | null>} getPosition Resolves with null when
 *   the device has no fix or location services are off.
 */

const MAX_POSITION_AGE_MS = 2 * 60 * 1000;

/** @type {LocationGateway} */
export const location = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getPosition() {
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Balanced,
          mayShowUserSettingsDialog: false,
        }));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      return null;
    }
  },
};
