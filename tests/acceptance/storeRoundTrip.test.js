// The app's store, outbox, SQLite and socket against the real stack, without any screen.
import { selectAgencyLink } from "../../context/store/selectors/agencies";
import { selectInspection } from "../../context/store/selectors/inspections";
import {
  selectThreadMessages,
  selectThreads,
  selectUnreadCount,
} from "../../context/store/selectors/messages";
import { selectOutboxItems } from "../../context/store/selectors/outbox";
import { selectPermits, selectProjects } from "../../context/store/selectors/projects";
import { selectCurrentUser, selectIsSignedIn } from "../../context/store/selectors/session";
import * as agencyThunks from "../../context/store/thunks/agencies";
import * as requestThunks from "../../context/store/thunks/inspectionRequests";
import * as inspectionThunks from "../../context/store/thunks/inspections";
import * as messageThunks from "../../context/store/thunks/messages";
import * as projectThunks from "../../context/store/thunks/projects";
import * as sessionThunks from "../../context/store/thunks/session";
import { syncChanges } from "../../context/store/thunks/sync";
import { createFakeServices } from "../support/createFakeServices";
import { waitUntil } from "../support/heldTimers";
import { connectToStack } from "../support/stack/connectToStack";
import { startApp } from "../support/startApp";

const stack = connectToStack();
const { control } = stack;

afterEach(() => control.clearFaults());

/** Signs a new contractor in on a new phone, and links an agency that holds one permit. */
async function startLinkedApp(recordSpec) {
  const account = await control.createAccount({
    records: [{ agencyId: "riverton", address: `${Date.now() % 1e8} Oak St`, ...recordSpec }],
  });
  const services = createFakeServices({ apiUrl: stack.apiUrl, clock: stack.clock });
  services.agencySignIn.open.mockImplementation(async (url) =>
    Object.fromEntries(new URL(await stack.completeAgencySignIn(url, account)).searchParams),
  );
  const app = await startApp(services);
  const email = account.login;
  const code = await stack.inbox.receiveSignInCode(email, () =>
    app.dispatch(sessionThunks.requestSignInCode(email)),
  );
  await app.dispatch(sessionThunks.signIn({ email, code, displayName: account.name }));
  await app.dispatch(agencyThunks.linkAgency("riverton"));
  await app.waitFor((state) => selectAgencyLink(state, "riverton")?.lastSyncAt);
  const [permit] = app.select(selectPermits);

  const waitForEmptyOutbox = () => app.waitFor((state) => selectOutboxItems(state).length === 0);
  async function requestFraming(id) {
    const contact = { siteContactName: "Pat Kim", siteContactPhone: "(555) 010-0101" };
    const schedule = { preferredDate: "2027-03-09", window: "pm" };
    const request = { id, permitId: permit.id, type: "Framing", ...schedule, ...contact };
    const [inspectionId] = await app.dispatch(requestThunks.submitInspectionRequests([request]));
    await waitForEmptyOutbox();
    return app.select(selectInspection, inspectionId);
  }
  return { ...app, email, permit, requestFraming, waitForEmptyOutbox };
}

test("a posted failure is notified live, and a correction reaches the server", async () => {
  const app = await startLinkedApp();
  const { id, externalId } = await app.requestFraming();

  await control.postResult(externalId, "fail", { failedItems: ["Hangers missing"] });
  const { displayed } = app.services.pushGateway;
  const notification = await waitUntil(() => displayed.find(({ data }) => data.kind === "result"));
  const correction = { inspectionId: id, item: "Hangers missing", isFixed: true };
  await app.dispatch(inspectionThunks.setCorrectionFixed(correction));
  await app.waitForEmptyOutbox();

  expect(notification.data.inspectionId).toBe(id);
  expect(app.select(selectInspection, id).fixedItems).toEqual(["Hangers missing"]);
});

test("a refused request is resubmitted, rescheduled and cancelled under one id", async () => {
  const app = await startLinkedApp();
  await control.refuseNextWrite("Fees owed", { login: app.email });
  const { id, refusalReason } = await app.requestFraming();

  await app.requestFraming(id);
  const schedule = { inspectionId: id, preferredDate: "2027-03-10", window: "am" };
  await app.dispatch(inspectionThunks.rescheduleInspection(schedule));
  await app.dispatch(inspectionThunks.cancelInspection(id));

  expect(refusalReason).toBe("Fees owed");
  expect(app.select(selectInspection, id)).toMatchObject({
    status: "cancelled",
    preferredDate: "2027-03-10",
  });
});

test("a photo message reaches the inspector, and the reply can be marked read", async () => {
  const app = await startLinkedApp({ inspections: [{ type: "Framing", state: "scheduled" }] });
  const { id: threadId } = await app.waitFor((state) => selectThreads(state)[0]);
  const { photos } = await app.services.photos.pick({ source: "camera", limit: 1 });

  await app.dispatch(messageThunks.sendMessage({ threadId, body: "Is this right?", photos }));
  await app.waitFor((state) => selectThreadMessages(state, threadId)[0].state === "sent");
  await control.replyToComment(app.permit.externalId, "Yes, that works.");
  await app.waitFor(selectUnreadCount);
  await app.dispatch(messageThunks.markThreadRead(threadId));
  await app.waitForEmptyOutbox();
  await app.dispatch(syncChanges());

  expect(app.select(selectUnreadCount)).toBe(0);
  expect(app.select(selectThreadMessages, threadId)).toMatchObject([
    { body: "Is this right?", attachments: [{ id: photos[0].id }] },
    { body: "Yes, that works." },
  ]);
});

test("dates, a geocode and a route are fetched", async () => {
  const app = await startLinkedApp({ hasCoordinates: false });
  const { id: permitId, projectId } = app.permit;

  const calendar = await app.dispatch(
    inspectionThunks.loadAvailableDates({ permitId, type: "Framing" }),
  );
  const { lat, lng } = await app.dispatch(projectThunks.geocodeProject(projectId));
  const origin = { lat: lat + 0.05, lng };
  const route = await app.dispatch(projectThunks.loadRoute({ projectId, origin }));

  expect(calendar.dates).toContain("2027-03-09");
  expect(route.durationS).toBeGreaterThan(0);
});

test("a nickname and a setting are saved", async () => {
  const app = await startLinkedApp();
  const { projectId } = app.permit;

  await app.dispatch(projectThunks.setProjectNickname({ projectId, nickname: "Lake house" }));
  await app.dispatch(sessionThunks.updateProfile({ notificationSettings: { results: false } }));
  await app.waitForEmptyOutbox();

  expect(app.select(selectProjects)).toMatchObject([{ nickname: "Lake house" }]);
  expect(app.select(selectCurrentUser).notificationSettings.results).toBe(false);
});

test("unlinking empties the list, linking again refills it, and deletion signs out", async () => {
  const app = await startLinkedApp();

  await app.dispatch(agencyThunks.unlinkAgency("riverton"));
  expect(app.select(selectProjects)).toEqual([]);
  await app.dispatch(agencyThunks.linkAgency("riverton"));
  await app.waitFor((state) => selectPermits(state).length === 1);
  await app.dispatch(sessionThunks.deleteAccount());

  expect(app.select(selectIsSignedIn)).toBe(false);
  expect(app.services.sqlite.getDatabaseNames()).toEqual([]);
});
