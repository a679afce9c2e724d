import { createEmitter } from "./createEmitter";

const SAMPLE_CONTENT = {
  result: { title: "Result posted", body: "An inspection has a new result." },
  scheduled: { title: "Inspection scheduled", body: "The agency assigned a date." },
  message: { title: "New message", body: "You have a new message." },
};

export const FAKE_EVENT_KINDS = Object.keys(SAMPLE_CONTENT);

/**
 * Returns a PushGateway that records instead of displaying. Beyond the interface it has:
 * - displayed, scheduled, badgeCount, token: what the app asked for
 * - permission: assign "denied" to refuse
 * - emit(kind, data): delivers a "result", "scheduled" or "message" event
 * - tap(notification): taps one; with no handler yet it acts as the tap that launches the app
 */
export function createFakePushGateway() {
  const arrivals = createEmitter();
  const taps = createEmitter();
  let launchNotification = null;
  let emittedCount = 0;

  const gateway = {
    permission: "granted",
    token: null,
    displayed: [],
    scheduled: [],
    badgeCount: 0,

    async register(token) {
      gateway.token = token;
      return gateway.permission === "granted";
    },
    async unregister() {
      Object.assign(gateway, { token: null, displayed: [], scheduled: [], badgeCount: 0 });
    },
    onNotification: arrivals.subscribe,
    onTap(handler) {
      const pendingNotification = launchNotification;
      launchNotification = null;
      if (pendingNotification) {
        handler(pendingNotification);
      }
      return taps.subscribe(handler);
    },
    getPermission: async () => gateway.permission,
    async display(notification) {
      if (gateway.permission === "granted") {
        gateway.displayed.push(notification);
        arrivals.emit(notification);
      }
    },
    async replaceScheduled(reminders) {
      gateway.scheduled = gateway.permission === "granted" ? reminders : [];
    },
    async setBadgeCount(count) {
      gateway.badgeCount = count;
    },

    emit(kind, data = {}) {
      emittedCount += 1;
      const id = `fake-${emittedCount}`;
      const notification = { id, ...SAMPLE_CONTENT[kind], data: { kind, ...data } };
      arrivals.emit(notification);
      return notification;
    },
    tap(notification) {
      if (taps.hasListeners()) {
        taps.emit(notification);
      } else {
        launchNotification = notification;
      }
    },
  };
  return gateway;
}
