import { runBackgroundSync } from "../../../context/store/lifecycle";
import { submitInspectionRequests } from "../../../context/store/thunks/inspectionRequests";
import { setVisibleThread } from "../../../context/store/thunks/messages";
import { signIn, signOut } from "../../../context/store/thunks/session";
import {
  buildInspection,
  buildMessage,
  buildNotification,
  buildUser,
} from "../../support/entities";
import { createSyncResponse } from "../../support/fakeServer";
import { waitUntil } from "../../support/heldTimers";
import { SIGN_IN_FORM, TOKENS } from "../../support/storedSession";
import { acceptRequest, REQUEST, startSignedInApp, syncPage } from "./support";

const RESULT_PAGE = { changes: { notifications: [buildNotification()] } };

test("a notification is displayed once, even if it syncs again after a restart", async () => {
  const setup = await startSignedInApp();

  await syncPage(setup, RESULT_PAGE);
  await syncPage({ ...setup, app: await setup.app.restart() }, RESULT_PAGE);

  expect(setup.services.pushGateway.displayed).toMatchObject([
    { title: "Framing failed", data: { kind: "result", inspectionId: "inspection-1" } },
  ]);
});

test("the first sync displays nothing", async () => {
  const session = { ...TOKENS, user: buildUser(), hasAgencyLinks: true };
  const setup = await startSignedInApp({
    handlers: { "POST /auth/session": () => ({ body: session }) },
  });
  await setup.app.dispatch(signOut());
  setup.server.handlers["GET /sync"] = () => createSyncResponse(RESULT_PAGE);

  await setup.app.dispatch(signIn(SIGN_IN_FORM));
  await syncPage(setup, RESULT_PAGE);

  expect(setup.services.pushGateway.displayed).toEqual([]);
});

test("a category that is switched off displays nothing", async () => {
  const user = buildUser({ notificationSettings: { results: false } });
  const setup = await startSignedInApp({ account: { users: [user] } });

  await syncPage(setup, RESULT_PAGE);

  expect(setup.services.pushGateway.displayed).toEqual([]);
});

test("a message in the thread on screen displays nothing", async () => {
  const setup = await startSignedInApp();
  const notification = buildNotification({ category: "messages", threadId: "thread-1" });
  setup.app.dispatch(setVisibleThread("thread-1"));

  await syncPage(setup, { changes: { notifications: [notification] } });

  expect(setup.services.pushGateway.displayed).toEqual([]);
});

test("the app badge follows the unread count", async () => {
  const setup = await startSignedInApp();

  await syncPage(setup, { changes: { messages: [buildMessage(), buildMessage({ id: "m-2" })] } });

  expect(setup.services.pushGateway.badgeCount).toBe(2);
});

test("a reminder is scheduled for a booking and removed when it is cancelled", async () => {
  const booking = buildInspection({ status: "scheduled", scheduledAt: "2026-03-05T16:00:00Z" });
  const setup = await startSignedInApp({ account: { inspections: [booking] } });
  const { pushGateway } = setup.services;
  const reminder = await waitUntil(() => pushGateway.scheduled[0]);
  expect(reminder.data.inspectionId).toBe("inspection-1");

  await syncPage(setup, { changes: { inspections: [{ ...booking, status: "cancelled" }] } });

  await waitUntil(() => pushGateway.scheduled.length === 0);
});

test("background sync notifies and sends the outbox with no app running", async () => {
  const { app, server, services } = await startSignedInApp({
    isOnline: false,
    handlers: {
      "GET /sync": () => createSyncResponse(RESULT_PAGE),
      "POST /inspections": acceptRequest,
    },
  });
  await app.dispatch(submitInspectionRequests([REQUEST]));
  await app.stop();
  services.connectivity.setOnline(true);

  await runBackgroundSync({ ...services });

  expect(services.pushGateway.displayed).toHaveLength(1);
  expect(server.getRequests("POST /inspections")).toHaveLength(1);
});

test("background sync beside a running app sends and notifies once", async () => {
  const { app, server, services } = await startSignedInApp({
    isOnline: false,
    handlers: {
      "GET /sync": () => createSyncResponse(RESULT_PAGE),
      "POST /inspections": acceptRequest,
    },
  });
  await app.dispatch(submitInspectionRequests([REQUEST]));

  services.connectivity.setOnline(true);
  await runBackgroundSync(app.services);

  expect(services.pushGateway.displayed).toHaveLength(1);
  expect(server.getRequests("POST /inspections")).toHaveLength(1);
});
