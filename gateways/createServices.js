import Constants from "expo-constants";
import { Platform } from "react-native";
import PagerView from "react-native-pager-view";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { backgroundSync } from "./backgroundSync";
import { calendar } from "./calendar";
import { confirmAction } from "./confirmAction";
import { createPortableServices } from "./createPortableServices";
import { location } from "./location";
import { photos } from "./photos";
import { createPushGateway } from "./PushGateway";
import { sharing } from "./sharing";
import SiteMap from "./SiteMap";
import { tokenStorage } from "./tokenStorage";

/**
 * Everything that the app needs from the device. Every subscribe or onX function returns its
 * unsubscribe function.
 *
 * @typedef {object} Services
 * @property {string} apiUrl Base URL of the server, without a trailing slash.
 * @property {{now: () => number}} clock Epoch milliseconds.
 * @property {() => string} createId Returns a UUID v4.
 * @property {Sqlite} sqlite
 * @property {import("./tokenStorage").TokenStorage} tokenStorage
 * @property {import("./connectivity").Connectivity} connectivity
 * @property {import("./appState").AppStateGateway} appState
 * @property {import("./agencySignIn").AgencySignIn} agencySignIn
 * @property {import("./PushGateway").PushGateway} pushGateway
 * @property {import("./backgroundSync").BackgroundSync} backgroundSync
 * @property {import("./location").LocationGateway} location
 * @property {import("./externalApps").Directions} directions
 * @property {import("./externalApps").Dialer} dialer
 * @property {import("./externalApps").SystemSettings} systemSettings
 * @property {import("./deepLinks").DeepLinks} deepLinks
 * @property {import("./photos").Photos} photos
 * @property {import("./calendar").CalendarGateway} calendar
 * @property {import("./sharing").Sharing} sharing
 * @property {import("./haptics").HapticsGateway} haptics
 * @property {import("./confirmAction").ConfirmAction} confirmAction
 * @property {import("react").ComponentType<{lat: number, lng: number, style: object}> | null} MapView
 *   A static map with one marker; null in a build that has no Google Maps key.
 * @property {typeof PagerView} PagerView
 * @property {typeof SafeAreaProvider} SafeAreaProvider
 */

/**
 * @typedef {object} Sqlite
 * @property {(name: string) => Promise<SqliteDatabase>} openDatabaseAsync
 * @property {(name: string) => Promise<void>} deleteDatabaseAsync Rejects while it is open.
 */

/**
 * The part of expo-sqlite's database that the app may call.
 *
 * @typedef {Pick<import("expo-sqlite").SQLiteDatabase, "execAsync" | "runAsync" | "getAllAsync" |
 *   "getFirstAsync" | "withTransactionAsync" | "closeAsync">} SqliteDatabase
 */

/** The native map crashes when it is mounted without a key. */
function hasMapsKey() {
  return Constants.expoConfig.extra.hasMapsKey[Platform.OS];
}

/**
 * @param {{apiUrl: string}} config
 * @returns {Services}
 */
export function createServices({ apiUrl }) {
  return {
    ...createPortableServices({ apiUrl }),
    tokenStorage,
    pushGateway: createPushGateway(),
    backgroundSync,
    location,
    photos,
    calendar,
    sharing,
    confirmAction,
    MapView: hasMapsKey() ? SiteMap : null,
    PagerView,
    SafeAreaProvider,
  };
}
