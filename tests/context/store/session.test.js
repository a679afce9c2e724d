import { loadCredentials } from "../../../context/store/credentials";
import { selectAgencies } from "../../../context/store/selectors/agencies";
import { selectUnsentCounts } from "../../../context/store/selectors/outbox";
import { selectProjects } from "../../../context/store/selectors/projects";
import {
  selectIsCacheLoaded,
  selectIsFirstTimeUser,
  selectIsSignedIn,
  selectWasSessionExpired,
} from "../../../context/store/selectors/session";
import { linkAgency, unlinkAgency } from "../../../context/store/thunks/agencies";
import {
  saveDraft,
  submitInspectionRequests,
} from "../../../context/store/thunks/inspectionRequests";
import { deleteAccount, signIn, signOut } from "../../../context/store/thunks/session";
import { buildAgency, buildAgencyLink, buildProject, buildUser } from "../../support/entities";
import { createErrorResponse, createSyncResponse, DROP_CONNECTION } from "../../support/fakeServer";
import { syncChanges } from "../../support/launchApp";
import { buildAccessToken, SIGN_IN_FORM, TOKENS } from "../../support/storedSession";
import { acceptRequest, REQUEST, selectIsOutboxEmpty, startSignedInApp } from "./support";

const NEW_TOKENS = { accessToken: buildAccessToken("second"), refreshToken: "refresh-2" };
const rejectToken = () => createErrorResponse(401, "unauthorized");

function requireNewToken(handler) {
  return (request) =>
    request.headers.authorization === `Bearer ${NEW_TOKENS.accessToken}`
      ? handler(request)
      : rejectToken();
}

/** Returns an app that the server signed out while one request was in its outbox. */
async function startExpiredApp(nextUser) {
  const setup = await startSignedInApp({
    handlers: { "POST /inspections": rejectToken, "POST /auth/refresh": rejectToken },
  });
  await setup.app.dispatch(submitInspectionRequests([REQUEST]));
  await setup.app.waitFor(selectWasSessionExpired);
  Object.assign(setup.server.handlers, {
    "POST /inspections": acceptRequest,
    "POST /auth/session": () => ({ body: { ...TOKENS, user: nextUser, hasAgencyLinks: false } }),
  });
  return setup;
}

test("field case 9: a lost refresh response keeps the session and the outbox", async () => {
  const { app, server, services } = await startSignedInApp({
    isOnline: false,
    handlers: {
      "GET /sync": requireNewToken(() => createSyncResponse()),
      "POST /inspections": requireNewToken(acceptRequest),
      "POST /auth/refresh": () => DROP_CONNECTION,
    },
  });
  await app.dispatch(submitInspectionRequests([REQUEST]));
  services.connectivity.setOnline(true);

  await expect(app.dispatch(syncChanges())).rejects.toMatchObject({ code: "offline" });
  expect(app.select(selectIsSignedIn)).toBe(true);
  expect(app.select(selectUnsentCounts).requestCount).toBe(1);

  server.handlers["POST /auth/refresh"] = () => ({ body: NEW_TOKENS });
  await app.waitFor(selectIsOutboxEmpty);
  expect(server.getRequests("POST /auth/refresh").at(-1).body.refreshToken).toBe("refresh-1");
  expect(await loadCredentials(services)).toMatchObject(NEW_TOKENS);
});

test("after a forced sign-out, the same user's outbox is sent at the next sign-in", async () => {
  const { app, server } = await startExpiredApp(buildUser());
  expect(app.select(selectProjects)).toEqual([]);

  await app.dispatch(signIn(SIGN_IN_FORM));
  await app.waitFor(selectIsOutboxEmpty);

  expect(server.getRequests("POST /inspections")).toHaveLength(2);
});

test("another user who signs in gets nothing of the previous user's data", async () => {
  const { app } = await startExpiredApp(buildUser({ id: "user-2" }));

  await app.dispatch(signIn(SIGN_IN_FORM));
  await app.waitFor(selectIsCacheLoaded);

  expect(app.select(selectIsFirstTimeUser)).toBe(true);
  expect(app.select(selectProjects)).toEqual([]);
  expect(app.select(selectUnsentCounts).totalCount).toBe(0);
});

test("signing out, also offline, deletes the database and the tokens", async () => {
  const { app, services } = await startSignedInApp({ isOnline: false });

  await app.dispatch(signOut());

  expect(app.select(selectIsSignedIn)).toBe(false);
  expect(services.sqlite.getDatabaseNames()).toEqual([]);
  expect(await loadCredentials(services)).toBeNull();
  expect(services.backgroundSync.unregister).toHaveBeenCalled();
});

test("signOut deletes the downloaded attachments", async () => {
  const { app, services } = await startSignedInApp({ isOnline: false });

  await app.dispatch(signOut());

  expect(services.photos.clearCache).toHaveBeenCalled();
});

test("a failed account deletion keeps the session", async () => {
  const { app } = await startSignedInApp({ handlers: { "DELETE /me": () => ({ status: 500 }) } });

  await expect(app.dispatch(deleteAccount())).rejects.toMatchObject({ code: "server_error" });

  expect(app.select(selectIsSignedIn)).toBe(true);
});

test("closing the agency sign-in links nothing", async () => {
  const authorize = () => ({ body: { authorizationUrl: "https://agency.example/authorize" } });
  const { app, server } = await startSignedInApp({
    handlers: { "POST /agency-links/authorizations": authorize },
  });

  expect(await app.dispatch(linkAgency("agency-2"))).toBeNull();
  expect(server.getRequests("POST /agency-links")).toEqual([]);
});

test("unlinking removes that agency's projects and drafts, and keeps the other agency", async () => {
  const { app } = await startSignedInApp({
    account: {
      agencies: [buildAgency(), buildAgency({ id: "agency-2" })],
      agencyLinks: [buildAgencyLink(), buildAgencyLink({ id: "link-2", agencyId: "agency-2" })],
      projects: [buildProject(), buildProject({ id: "project-2", agencyId: "agency-2" })],
    },
    handlers: { "DELETE /agency-links/link-1": () => ({ status: 204 }) },
  });
  await app.dispatch(saveDraft(REQUEST));

  await app.dispatch(unlinkAgency("agency-1"));

  const restartedApp = await app.restart();
  expect(restartedApp.select(selectAgencies)).toMatchObject([{ id: "agency-2" }]);
  expect(restartedApp.select(selectProjects)).toMatchObject([{ id: "project-2" }]);
  expect(restartedApp.select(selectUnsentCounts).draftCount).toBe(0);
});
