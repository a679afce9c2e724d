import { createEmitter } from "../../../dev/gateways/createEmitter";

/** Returns a clock that stands still at now (ISO string or epoch milliseconds) until it is moved. */
export function createFakeClock(now) {
  let currentMs = new Date(now).getTime();

  return {
    now: () => currentMs,
    setNow(instant) {
      currentMs = new Date(instant).getTime();
    },
    advance(durationMs) {
      currentMs += durationMs;
    },
  };
}

export function createFakeConnectivity(isInitiallyOnline) {
  const { subscribe, emit } = createEmitter();
  let isOnline = isInitiallyOnline;

  return {
    getIsOnline: async () => isOnline,
    subscribe,
    setOnline(value) {
      isOnline = value;
      emit(value);
    },
  };
}

export function createFakeAppState() {
  const { subscribe, emit } = createEmitter();
  let isActive = true;

  return {
    getIsActive: () => isActive,
    subscribe,
    setActive(value) {
      isActive = value;
      emit(value);
    },
  };
}

export function createFakeTokenStorage() {
  const items = new Map();

  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

/** Assign permission, promptResult (the user's answer to the prompt) and position as needed. */
export function createFakeLocation() {
  const location = {
    permission: "undetermined",
    promptResult: "granted",
    promptCount: 0,
    position: { lat: 37.7749, lng: -122.4194 },

    getPermission: async () => location.permission,
    async requestPermission() {
      if (location.permission === "undetermined") {
        location.promptCount += 1;
        location.permission = location.promptResult;
      }
      return location.permission;
    },
    getPosition: async () => (location.permission === "granted" ? location.position : null),
  };
  return location;
}

/** Assign initialUrl before rendering for a cold start; open(url) delivers one to a running app. */
export function createFakeDeepLinks() {
  const { subscribe, emit } = createEmitter();
  const deepLinks = {
    prefixes: ["greentag://"],
    initialUrl: null,
    getInitialURL: async () => deepLinks.initialUrl,
    subscribe,
    open: emit,
  };
  return deepLinks;
}
