import { RETRY_DELAYS_MS } from "../../../context/store/outbox/sender";
import {
  selectMessageDraft,
  selectThreadMessages,
  selectUnreadCount,
} from "../../../context/store/selectors/messages";
import {
  discardMessage,
  markThreadRead,
  retryMessage,
  saveMessageDraft,
  sendMessage,
} from "../../../context/store/thunks/messages";
import { buildMessage } from "../../support/entities";
import { createErrorResponse } from "../../support/fakeServer";
import { holdTimers, waitUntil } from "../../support/heldTimers";
import { acceptMessage, selectIsOutboxEmpty, startSignedInApp } from "./support";

const ROUTE = "POST /threads/thread-1/messages";
const MESSAGE = { threadId: "thread-1", body: "Gate is open" };
const selectStates = (state) =>
  selectThreadMessages(state, "thread-1")
    .map((message) => message.state)
    .join();

test("messages written offline are sending, then sent in order after a reconnect", async () => {
  const { app, server, services } = await startSignedInApp({
    isOnline: false,
    handlers: { [ROUTE]: acceptMessage },
  });
  await app.dispatch(sendMessage({ ...MESSAGE, body: "First" }));
  await app.dispatch(sendMessage({ ...MESSAGE, body: "Second" }));
  expect(app.select(selectStates)).toBe("sending,sending");

  services.connectivity.setOnline(true);
  await app.waitFor(selectIsOutboxEmpty);

  expect(app.select(selectStates)).toBe("sent,sent");
  expect(server.getRequests(ROUTE).map(({ body }) => body.body)).toEqual(["First", "Second"]);
});

test("a message fails after its retries, and Retry sends it", async () => {
  const timers = holdTimers(RETRY_DELAYS_MS);
  const { app, server } = await startSignedInApp({
    handlers: { [ROUTE]: () => ({ status: 500 }) },
  });
  const id = await app.dispatch(sendMessage(MESSAGE));
  for (const delayMs of RETRY_DELAYS_MS) {
    await timers.fire(delayMs);
  }
  await app.waitFor((state) => selectStates(state) === "failed");
  server.handlers[ROUTE] = acceptMessage;

  await app.dispatch(retryMessage(id));
  await app.waitFor(selectIsOutboxEmpty);

  expect(app.select(selectThreadMessages, "thread-1")).toMatchObject([{ id, state: "sent" }]);
});

test("a refused message stays as failed and does not block the next", async () => {
  const refuseFirst = (request) =>
    request.body.body === "First"
      ? createErrorResponse(409, "messaging_disabled")
      : acceptMessage(request);
  const { app } = await startSignedInApp({ handlers: { [ROUTE]: refuseFirst } });

  await app.dispatch(sendMessage({ ...MESSAGE, body: "First" }));
  await app.dispatch(sendMessage({ ...MESSAGE, body: "Second" }));
  await app.waitFor((state) => selectStates(state).includes("sent"));

  expect(app.select(selectThreadMessages, "thread-1")).toContainEqual(
    expect.objectContaining({ body: "First", state: "failed", errorCode: "messaging_disabled" }),
  );
});

test("a photo is uploaded before its message, and its file is removed afterwards", async () => {
  const { app, server, services } = await startSignedInApp({
    handlers: { [ROUTE]: acceptMessage },
  });
  const { photos } = await services.photos.pick({ source: "library", limit: 1 });
  const uploadRoute = `PUT /threads/thread-1/attachments/${photos[0].id}`;
  server.handlers[uploadRoute] = () => ({ body: {} });

  await app.dispatch(sendMessage({ ...MESSAGE, photos }));
  await waitUntil(() => services.photos.storedIds.size === 0);

  expect(server.getRequests(uploadRoute)[0].body).toContain('name="file"; filename=');
  expect(server.getRequests(ROUTE)[0].body.attachmentIds).toEqual([photos[0].id]);
});

test("discarding an unsent message removes it and its photo", async () => {
  const { app, services } = await startSignedInApp({ isOnline: false });
  const { photos } = await services.photos.pick({ source: "library", limit: 1 });
  const id = await app.dispatch(sendMessage({ ...MESSAGE, photos }));

  await app.dispatch(discardMessage(id));

  expect(app.select(selectThreadMessages, "thread-1")).toEqual([]);
  expect(services.photos.storedIds.size).toBe(0);
});

test("a message that the agency refused is discarded offline, then on the server", async () => {
  const route = "DELETE /threads/thread-1/messages/message-1";
  const { app, server, services } = await startSignedInApp({
    isOnline: false,
    account: { messages: [buildMessage({ state: "failed" })] },
    handlers: { [route]: () => ({ status: 204 }) },
  });

  await app.dispatch(discardMessage("message-1"));
  expect(app.select(selectThreadMessages, "thread-1")).toEqual([]);
  services.connectivity.setOnline(true);
  await app.waitFor(selectIsOutboxEmpty);

  expect(server.getRequests(route)).toHaveLength(1);
  expect(app.select(selectThreadMessages, "thread-1")).toEqual([]);
});

test("a read mark applies offline and is sent after a reconnect", async () => {
  const route = "POST /threads/thread-1/read";
  const { app, server, services } = await startSignedInApp({
    isOnline: false,
    account: { messages: [buildMessage()] },
    handlers: { [route]: () => ({ status: 204 }) },
  });
  expect(app.select(selectUnreadCount)).toBe(1);

  await app.dispatch(markThreadRead("thread-1"));
  expect(app.select(selectUnreadCount)).toBe(0);
  services.connectivity.setOnline(true);
  await app.waitFor(selectIsOutboxEmpty);

  expect(server.getRequests(route)[0].body).toEqual({ messageIds: ["message-1"] });
  expect(app.select(selectUnreadCount)).toBe(0);
});

test("a refused read mark leaves its messages read, so that it is not sent again", async () => {
  const { app } = await startSignedInApp({
    account: { messages: [buildMessage()] },
    handlers: { "POST /threads/thread-1/read": () => createErrorResponse(404, "not_found") },
  });

  await app.dispatch(markThreadRead("thread-1"));
  await app.waitFor(selectIsOutboxEmpty);

  expect(app.select(selectUnreadCount)).toBe(0);
});

test("a compose draft survives a restart, and sending clears it", async () => {
  const { app } = await startSignedInApp({ isOnline: false });
  await app.dispatch(saveMessageDraft(MESSAGE));

  const restartedApp = await app.restart();
  expect(restartedApp.select(selectMessageDraft, "thread-1").body).toBe("Gate is open");

  await restartedApp.dispatch(sendMessage(MESSAGE));
  expect(restartedApp.select(selectMessageDraft, "thread-1")).toBeUndefined();
});
