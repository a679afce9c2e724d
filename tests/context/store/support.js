import { selectOutboxItems } from "../../../context/store/selectors/outbox";
import { createFakeServices } from "../../support/createFakeServices";
import { buildAccount, buildInspection, buildMessage, NOW } from "../../support/entities";
import { createSyncResponse, startFakeServer } from "../../support/fakeServer";
import { syncChanges } from "../../support/launchApp";
import { startApp } from "../../support/startApp";
import { seedSession } from "../../support/storedSession";

export const REQUEST = {
  permitId: "permit-1",
  type: "Framing",
  preferredDate: "2026-03-05",
  window: "am",
  siteContactName: "Sam Rivera",
  siteContactPhone: "555-010-0142",
  notes: "Gate code 4411",
};

export const acceptRequest = ({ body }) => ({ status: 201, body: buildInspection(body) });

export function acceptMessage({ body: { id, body } }) {
  return { status: 201, body: buildMessage({ id, body, senderId: "contact-own" }) };
}

export const selectIsOutboxEmpty = (state) => selectOutboxItems(state).length === 0;

/** Starts a signed-in app beside a scripted server; online, it has finished its first sync. */
export async function startSignedInApp({ account, handlers, isOnline = true } = {}) {
  const server = await startFakeServer(handlers);
  const services = createFakeServices({ now: NOW, apiUrl: server.apiUrl, isOnline });
  await seedSession(services, buildAccount(account));
  const app = await startApp(services);
  if (isOnline) {
    await app.dispatch(syncChanges());
  }
  return { app, server, services };
}

/** Has the server answer every sync with `page`, and syncs. */
export function syncPage({ app, server }, page) {
  server.handlers["GET /sync"] = () => createSyncResponse(page);
  return app.dispatch(syncChanges());
}
