import { randomUUID } from "node:crypto";
import PagerView from "react-native-pager-view";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { createFakePushGateway } from "../../dev/gateways/createFakePushGateway";
import { createExternalApps } from "../../gateways/externalApps";
import { createFakePhotos } from "./fakes/createFakePhotos";
import { createFakeSqlite } from "./fakes/createFakeSqlite";
import {
  createFakeAppState,
  createFakeClock,
  createFakeConnectivity,
  createFakeDeepLinks,
  createFakeLocation,
  createFakeTokenStorage,
} from "./fakes/deviceState";
import FakeMapView from "./fakes/FakeMapView";

/** A Tuesday, 09:00 in Los Angeles. */
const DEFAULT_NOW = "2027-01-12T17:00:00Z";

/**
 * Returns the Services of one simulated device. Stateless gateways are jest.fn; the others document
 * their controls in ./fakes. linking records the URLs that directions and dialer open.
 *
 * To restart the app, unmount it, await sqlite.closeConnections() and render it again with the same
 * services: tokens, databases and photos persist.
 *
 * @param {{now?: string | number, isOnline?: boolean} &
 *   Partial<import("../../gateways/createServices").Services>} [options]
 */
export function createFakeServices({ now = DEFAULT_NOW, isOnline = true, ...overrides } = {}) {
  const linking = { openURL: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) };

  return {
    apiUrl: "http://127.0.0.1:9",
    clock: createFakeClock(now),
    createId: () => randomUUID(),
    sqlite: createFakeSqlite(),
    tokenStorage: createFakeTokenStorage(),
    connectivity: createFakeConnectivity(isOnline),
    appState: createFakeAppState(),
    agencySignIn: {
      getReturnUrl: () => "greentag://agency-link",
      open: jest.fn(async () => null),
    },
    pushGateway: createFakePushGateway(),
    backgroundSync: {
      defineTask: jest.fn(),
      register: jest.fn(async () => {}),
      unregister: jest.fn(async () => {}),
    },
    location: createFakeLocation(),
    linking,
    ...createExternalApps(linking),
    deepLinks: createFakeDeepLinks(),
    photos: Object.assign(createFakePhotos(), { clearCache: jest.fn(async () => {}) }),
    calendar: { addEvent: jest.fn(async () => "saved") },
    sharing: { shareText: jest.fn(async () => {}) },
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), notifySelection: jest.fn() },
    confirmAction: jest.fn(async () => true),
    MapView: FakeMapView,
    PagerView,
    SafeAreaProvider,
    ...overrides,
  };
}
