import { createPortableServices } from "../../gateways/createPortableServices";
import { createExternalApps } from "../../gateways/externalApps";
import { createFakePushGateway } from "../gateways/createFakePushGateway";
import { fakePhotos, fakeTokenStorage } from "./fakes/browserStorage";
import { fakeLocation } from "./fakes/fakeLocation";
import FakeMapView from "./fakes/FakeMapView";
import FakePagerView from "./fakes/FakePagerView";
import FakeSafeAreaProvider from "./fakes/FakeSafeAreaProvider";
import { showSystemDialog } from "./fakes/FakeSystemDialog";

async function showHandoff(title, message) {
  await showSystemDialog({ title, message, confirmLabel: "OK", cancelLabel: null });
}

async function addEvent({ title, startAt, timeZone }) {
  const startLabel = new Date(startAt).toLocaleString("en-US", { timeZone });
  const isSaved = await showSystemDialog({
    title: "New calendar event",
    message: `${title}\n${startLabel}`,
    confirmLabel: "Add",
  });
  return isSaved ? "saved" : "closed";
}

/** Returns a running clock that starts at startTime, an ISO instant. */
function createOffsetClock(startTime) {
  const offsetMs = Date.parse(startTime) - Date.now();
  return { now: () => Date.now() + offsetMs };
}

/**
 * Returns the real services that work in a browser, and fakes for the rest.
 *
 * @param {{apiUrl: string, startTime: string | null, hasMap: boolean}} options
 * @returns {import("../../gateways/createServices").Services}
 */
export function createPreviewServices({ apiUrl, startTime, hasMap }) {
  return {
    ...createPortableServices({ apiUrl }),
    ...(startTime && { clock: createOffsetClock(startTime) }),
    ...createExternalApps({
      openURL: (url) => showHandoff("Opens another app", url),
      openSettings: () => showHandoff("Opens the system settings"),
    }),
    tokenStorage: fakeTokenStorage,
    pushGateway: createFakePushGateway(),
    backgroundSync: { defineTask() {}, async register() {}, async unregister() {} },
    location: fakeLocation,
    photos: fakePhotos,
    calendar: { addEvent },
    sharing: { shareText: ({ title, message }) => showHandoff(title, message) },
    confirmAction: showSystemDialog,
    MapView: hasMap ? FakeMapView : null,
    PagerView: FakePagerView,
    SafeAreaProvider: FakeSafeAreaProvider,
  };
}
