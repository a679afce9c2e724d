import { REQUEST_TIMEOUT_MS } from "../../../api/client";
import { RETRY_DELAYS_MS } from "../../../context/store/outbox/sender";
import { selectInspection } from "../../../context/store/selectors/inspections";
import { selectOutboxItems } from "../../../context/store/selectors/outbox";
import { selectIsOnline } from "../../../context/store/selectors/session";
import { submitInspectionRequests } from "../../../context/store/thunks/inspectionRequests";
import { cancelInspection, rescheduleInspection } from "../../../context/store/thunks/inspections";
import { buildInspection, buildPermit } from "../../support/entities";
import { createErrorResponse, createSyncResponse, DROP_CONNECTION } from "../../support/fakeServer";
import { holdTimers, waitUntil } from "../../support/heldTimers";
import { syncChanges } from "../../support/launchApp";
import { acceptRequest, REQUEST, selectIsOutboxEmpty, startSignedInApp } from "./support";

const ROUTE = "POST /inspections";
const failRequest = () => createErrorResponse(503, "service_unavailable");
const hangRequest = () => new Promise(() => {});
const selectIsStalled = (state) => selectOutboxItems(state)[0]?.status === "stalled";

async function startStalledApp() {
  const timers = holdTimers(RETRY_DELAYS_MS);
  const setup = await startSignedInApp({ handlers: { [ROUTE]: failRequest } });
  const [id] = await setup.app.dispatch(submitInspectionRequests([REQUEST]));
  for (const delayMs of [2000, 4000, 8000]) {
    await timers.fire(delayMs);
  }
  await setup.app.waitFor(selectIsStalled);
  return { ...setup, id };
}

test("a request is retried after 2, 4 and 8 seconds, then stays pending", async () => {
  const { app, server, id } = await startStalledApp();

  expect(server.getRequests(ROUTE)).toHaveLength(4);
  expect(app.select(selectInspection, id).syncState).toBe("pending");
});

describe("after a 429 with Retry-After: 37", () => {
  const limitRequest = () => ({
    ...createErrorResponse(429, "rate_limited"),
    headers: { "Retry-After": "37" },
  });

  test("a request is retried after 37 seconds", async () => {
    const timers = holdTimers([...RETRY_DELAYS_MS, 37_000]);
    const { app, server } = await startSignedInApp({ handlers: { [ROUTE]: limitRequest } });
    await app.dispatch(submitInspectionRequests([REQUEST]));
    await waitUntil(() => timers.getPendingDelays().length > 0);
    expect(timers.getPendingDelays()).toEqual([37_000]);

    server.handlers[ROUTE] = acceptRequest;
    await timers.fire(37_000);

    await app.waitFor(selectIsOutboxEmpty);
  });

  test("a sync is retried after 37 seconds", async () => {
    const timers = holdTimers([...RETRY_DELAYS_MS, 37_000]);
    const { app, server } = await startSignedInApp();
    server.handlers["GET /sync"] = limitRequest;

    await expect(app.dispatch(syncChanges())).rejects.toMatchObject({ code: "rate_limited" });

    expect(timers.getPendingDelays()).toEqual([37_000]);
  });
});

test("a stalled request is sent when the app returns to the foreground", async () => {
  const { app, server, services, id } = await startStalledApp();
  server.handlers[ROUTE] = acceptRequest;

  services.appState.setActive(true);
  await app.waitFor(selectIsOutboxEmpty);

  expect(app.select(selectInspection, id).syncState).toBe("synced");
});

test("a failing request blocks only the queue of its own permit", async () => {
  holdTimers(RETRY_DELAYS_MS);
  const { app, server } = await startSignedInApp({
    account: { permits: [buildPermit(), buildPermit({ id: "permit-2" })] },
    handlers: {
      [ROUTE]: (request) =>
        request.body.permitId === "permit-1" ? failRequest() : acceptRequest(request),
    },
  });

  const [, blockedId, otherId] = await app.dispatch(
    submitInspectionRequests([
      REQUEST,
      { ...REQUEST, type: "Final" },
      { ...REQUEST, permitId: "permit-2" },
    ]),
  );
  await app.waitFor((state) => selectInspection(state, otherId).syncState === "synced");

  expect(server.getRequests(ROUTE).map(({ body }) => body.id)).not.toContain(blockedId);
});

test("a hanging connection counts as offline, and the request is sent once it recovers", async () => {
  const timers = holdTimers([...RETRY_DELAYS_MS, REQUEST_TIMEOUT_MS]);
  const { app, server } = await startSignedInApp();
  Object.assign(server.handlers, { [ROUTE]: hangRequest, "GET /sync": () => DROP_CONNECTION });
  await app.dispatch(submitInspectionRequests([REQUEST]));
  await waitUntil(() => server.getRequests(ROUTE).length === 1);

  await timers.fire(REQUEST_TIMEOUT_MS);
  await app.waitFor((state) => state.sync.failureCount > 0 && !state.sync.isSyncing);
  expect(app.select(selectIsOnline)).toBe(false);
  expect(app.select(selectOutboxItems)).toMatchObject([{ status: "queued" }]);

  Object.assign(server.handlers, {
    [ROUTE]: acceptRequest,
    "GET /sync": () => createSyncResponse(),
  });
  await timers.fire(2000);
  await app.waitFor(selectIsOutboxEmpty);
  expect(server.getRequests(ROUTE)).toHaveLength(2);
});

test.each([
  ["cancel", cancelInspection("inspection-1")],
  ["reschedule", rescheduleInspection({ inspectionId: "inspection-1", window: "pm" })],
])("%s is refused offline and not queued", async (name, thunk) => {
  const { app } = await startSignedInApp({
    isOnline: false,
    account: { inspections: [buildInspection()] },
  });

  await expect(app.dispatch(thunk)).rejects.toMatchObject({ code: "offline" });
  expect(app.select(selectIsOutboxEmpty)).toBe(true);
});

test("a cancel that is repeated after an unknown outcome keeps its key", async () => {
  const route = "POST /inspections/inspection-1/cancel";
  const { app, server } = await startSignedInApp({
    account: { inspections: [buildInspection()] },
    handlers: { [route]: failRequest },
  });
  await expect(app.dispatch(cancelInspection("inspection-1"))).rejects.toThrow();
  server.handlers[route] = () => ({ body: buildInspection({ status: "cancelled" }) });

  await app.dispatch(cancelInspection("inspection-1"));

  const keys = server.getRequests(route).map(({ headers }) => headers["idempotency-key"]);
  expect(keys[1]).toBe(keys[0]);
  expect(app.select(selectInspection, "inspection-1").status).toBe("cancelled");
});

test.each([
  { events: ["reschedule_requested", "scheduled"], expectedKeyCount: 1 },
  { events: ["reschedule_requested", "scheduled", "moved"], expectedKeyCount: 2 },
])(
  "a reschedule that is repeated after an unknown outcome and $events uses $expectedKeyCount keys",
  async ({ events, expectedKeyCount }) => {
    const route = "POST /inspections/inspection-1/reschedule";
    const reschedule = rescheduleInspection({ inspectionId: "inspection-1", window: "pm" });
    const { app, server } = await startSignedInApp({
      account: { inspections: [buildInspection({ timeline: [] })] },
      handlers: { [route]: failRequest },
    });
    await expect(app.dispatch(reschedule)).rejects.toThrow();
    const inspections = [buildInspection({ timeline: events.map((event) => ({ event })) })];
    server.handlers["GET /sync"] = () => createSyncResponse({ changes: { inspections } });
    await app.dispatch(syncChanges());

    await expect(app.dispatch(reschedule)).rejects.toThrow();

    const keys = server.getRequests(route).map(({ headers }) => headers["idempotency-key"]);
    expect(new Set(keys).size).toBe(expectedKeyCount);
  },
);
