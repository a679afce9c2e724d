import {
  selectInspection,
  selectPermitInspections,
} from "../../../context/store/selectors/inspections";
import { selectOutboxCounts } from "../../../context/store/selectors/outbox";
import {
  discardInspection,
  saveDraft,
  submitInspectionRequests,
} from "../../../context/store/thunks/inspectionRequests";
import { buildInspection } from "../../support/entities";
import { createErrorResponse, DROP_CONNECTION } from "../../support/fakeServer";
import { holdTimers, waitUntil } from "../../support/heldTimers";
import { acceptRequest, REQUEST, selectIsOutboxEmpty, startSignedInApp } from "./support";

const ROUTE = "POST /inspections";
const REFUSED = { status: "draft", syncState: "error", refusalCode: "agency_refused" };

test("field case 7: a lost response and a double tap send one id under one key", async () => {
  const timers = holdTimers([2000]);
  const { app, server } = await startSignedInApp({ handlers: { [ROUTE]: () => DROP_CONNECTION } });

  const [[firstId], [secondId]] = await Promise.all([
    app.dispatch(submitInspectionRequests([REQUEST])),
    app.dispatch(submitInspectionRequests([REQUEST])),
  ]);
  await waitUntil(() => timers.getPendingDelays().length > 0);
  server.handlers[ROUTE] = acceptRequest;
  await timers.fire(2000);
  await app.waitFor(selectIsOutboxEmpty);

  const attempts = server.getRequests(ROUTE);
  expect(secondId).toBe(firstId);
  expect(attempts.map(({ body }) => body.id)).toEqual([firstId, firstId]);
  expect(attempts[1].headers["idempotency-key"]).toBe(attempts[0].headers["idempotency-key"]);
  expect(app.select(selectPermitInspections, "permit-1")).toMatchObject([{ syncState: "synced" }]);
});

test("field case 8: after a restart, a refused first request does not block the others", async () => {
  const refuseFoundation = (request) =>
    request.body.type === "Foundation"
      ? { status: 201, body: buildInspection({ ...request.body, ...REFUSED }) }
      : acceptRequest(request);
  const { app, server, services } = await startSignedInApp({
    isOnline: false,
    handlers: { [ROUTE]: refuseFoundation },
  });
  const types = ["Foundation", "Framing", "Final"];
  const ids = await app.dispatch(
    submitInspectionRequests(types.map((type) => ({ ...REQUEST, type }))),
  );

  const restartedApp = await app.restart();
  services.connectivity.setOnline(true);
  await restartedApp.waitFor(selectIsOutboxEmpty);

  expect(server.getRequests(ROUTE).map(({ body }) => body.type)).toEqual(types);
  expect(ids.map((id) => restartedApp.select(selectInspection, id))).toMatchObject([
    { ...REQUEST, type: "Foundation", ...REFUSED },
    { status: "requested", syncState: "synced" },
    { status: "requested", syncState: "synced" },
  ]);
});

test("a queued request shows as requested and pending while offline", async () => {
  const { app } = await startSignedInApp({ isOnline: false });

  const [id] = await app.dispatch(submitInspectionRequests([REQUEST]));

  expect(app.select(selectInspection, id)).toMatchObject({
    ...REQUEST,
    status: "requested",
    syncState: "pending",
    wasTransmitted: false,
  });
  expect(app.select(selectOutboxCounts).requestCount).toBe(1);
});

test("a request whose date has passed becomes a refused draft, and the user is told", async () => {
  const fields = { preferredDate: "date_too_soon" };
  const { app, services } = await startSignedInApp({
    handlers: { [ROUTE]: () => createErrorResponse(422, "validation_failed", { fields }) },
  });

  const [id] = await app.dispatch(submitInspectionRequests([REQUEST]));
  const notification = await waitUntil(() => services.pushGateway.displayed[0]);

  expect(app.select(selectInspection, id)).toMatchObject({
    ...REQUEST,
    ...REFUSED,
    refusalCode: "date_too_soon",
  });
  expect(notification).toMatchObject({ title: "Framing not booked", data: { inspectionId: id } });
});

test("resubmitting a refused request keeps its id", async () => {
  const { app, server } = await startSignedInApp({
    account: { inspections: [buildInspection(REFUSED)] },
    handlers: { [ROUTE]: acceptRequest },
  });

  await app.dispatch(submitInspectionRequests([{ ...REQUEST, id: "inspection-1", window: "pm" }]));
  await app.waitFor(selectIsOutboxEmpty);

  expect(server.getRequests(ROUTE)[0].body).toMatchObject({ id: "inspection-1", window: "pm" });
  expect(app.select(selectInspection, "inspection-1").status).toBe("requested");
});

test("an untransmitted request is replaced by its edit", async () => {
  const { app } = await startSignedInApp({ isOnline: false });
  const [id] = await app.dispatch(submitInspectionRequests([REQUEST]));

  await app.dispatch(submitInspectionRequests([{ ...REQUEST, id, window: "pm" }]));

  expect(app.select(selectPermitInspections, "permit-1")).toMatchObject([{ id, window: "pm" }]);
  expect(app.select(selectOutboxCounts).requestCount).toBe(1);
});

test("an untransmitted request can be discarded", async () => {
  const { app } = await startSignedInApp({ isOnline: false });
  const [id] = await app.dispatch(submitInspectionRequests([REQUEST]));

  await app.dispatch(discardInspection(id));

  expect(app.select(selectInspection, id)).toBeUndefined();
  expect(app.select(selectIsOutboxEmpty)).toBe(true);
});

test("a transmitted request can be neither edited nor discarded, also after a restart", async () => {
  const { app, server, services } = await startSignedInApp({
    handlers: { [ROUTE]: () => new Promise(() => {}) },
  });
  const [id] = await app.dispatch(submitInspectionRequests([REQUEST]));
  await waitUntil(() => server.getRequests(ROUTE).length === 1);
  services.connectivity.setOnline(false);

  const { dispatch } = await app.restart();

  const error = { code: "already_transmitted" };
  await expect(dispatch(discardInspection(id))).rejects.toMatchObject(error);
  await expect(
    dispatch(submitInspectionRequests([{ ...REQUEST, id, window: "pm" }])),
  ).rejects.toMatchObject(error);
});

test("a refused request that is discarded offline is deleted on the server later", async () => {
  const route = "DELETE /inspections/inspection-1";
  const { app, server, services } = await startSignedInApp({
    isOnline: false,
    account: { inspections: [buildInspection(REFUSED)] },
    handlers: { [route]: () => ({ status: 204 }) },
  });

  await app.dispatch(discardInspection("inspection-1"));
  expect(app.select(selectInspection, "inspection-1")).toBeUndefined();
  services.connectivity.setOnline(true);
  await app.waitFor(selectIsOutboxEmpty);

  expect(server.getRequests(route)).toHaveLength(1);
  expect(app.select(selectInspection, "inspection-1")).toBeUndefined();
});

test("a partial draft survives a restart", async () => {
  const { app } = await startSignedInApp({ isOnline: false });
  const id = await app.dispatch(saveDraft({ permitId: "permit-1", types: ["Framing", "Final"] }));

  const restartedApp = await app.restart();

  expect(restartedApp.select(selectInspection, id)).toMatchObject({
    status: "draft",
    types: ["Framing", "Final"],
    preferredDate: null,
  });
});

test("an autosave after the submit leaves the request in the outbox", async () => {
  const { app } = await startSignedInApp({ isOnline: false });
  const id = await app.dispatch(saveDraft(REQUEST));
  await app.dispatch(submitInspectionRequests([{ ...REQUEST, id }]));

  await app.dispatch(saveDraft({ ...REQUEST, id }));

  expect(app.select(selectPermitInspections, "permit-1")).toMatchObject([{ isQueued: true }]);
});
