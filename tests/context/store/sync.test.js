import { getStore } from "../../../context/store";
import { selectInspection } from "../../../context/store/selectors/inspections";
import { selectUnsentCounts } from "../../../context/store/selectors/outbox";
import { selectProjectGraphs } from "../../../context/store/selectors/projectGraphs";
import { selectProject, selectProjects } from "../../../context/store/selectors/projects";
import { selectIsDataComplete } from "../../../context/store/selectors/session";
import { saveDraft } from "../../../context/store/thunks/inspectionRequests";
import { cancelInspection } from "../../../context/store/thunks/inspections";
import { setProjectNickname } from "../../../context/store/thunks/projects";
import { restoreSession } from "../../../context/store/thunks/session";
import { createFakeServices } from "../../support/createFakeServices";
import { buildAccount, buildInspection, buildPermit, buildProject } from "../../support/entities";
import { createSyncResponse } from "../../support/fakeServer";
import { holdTimers } from "../../support/heldTimers";
import { syncChanges } from "../../support/launchApp";
import { waitForState } from "../../support/startApp";
import { seedSession } from "../../support/storedSession";
import { REQUEST, startSignedInApp, syncPage } from "./support";

const CANCEL_ROUTE = "POST /inspections/inspection-1/cancel";
const TWO_PROJECTS = {
  projects: [buildProject(), buildProject({ id: "project-2" })],
  permits: [buildPermit(), buildPermit({ id: "permit-2", projectId: "project-2" })],
  inspections: [buildInspection(), buildInspection({ id: "inspection-2", permitId: "permit-2" })],
};
const selectProjectIds = (state) => selectProjects(state).map(({ id }) => id);

/** Scripts GET /sync with the response for each cursor; any other cursor gets a 500. */
function scriptPages(server, pagesByCursor) {
  server.handlers["GET /sync"] = ({ query }) =>
    query.since in pagesByCursor ? createSyncResponse(pagesByCursor[query.since]) : { status: 500 };
}

test("a child that arrives a page before its parent appears once the parent is there", async () => {
  const setup = await startSignedInApp();

  await syncPage(setup, { changes: { inspections: TWO_PROJECTS.inspections } });
  expect(setup.app.select(selectInspection, "inspection-2")).toBeUndefined();

  await syncPage(setup, { changes: { ...TWO_PROJECTS, inspections: [] } });
  expect(setup.app.select(selectInspection, "inspection-2")).toBeDefined();
});

test("an interrupted full sync resumes, then drops absent rows and keeps drafts", async () => {
  const { app, server } = await startSignedInApp({ account: TWO_PROJECTS });
  await app.dispatch(saveDraft(REQUEST));
  const { projects, ...otherRows } = buildAccount();
  const firstPage = { isFullSync: true, hasMore: true, cursor: "page-2", changes: otherRows };
  scriptPages(server, { latest: firstPage });
  await expect(app.dispatch(syncChanges())).rejects.toThrow();
  expect(app.select(selectProjectIds)).toEqual(["project-1", "project-2"]);

  scriptPages(server, {
    "page-2": { changes: { projects }, cursor: "end" },
    end: { cursor: "end" },
  });
  const restartedApp = await app.restart();
  await restartedApp.dispatch(syncChanges());

  expect(restartedApp.select(selectProjectIds)).toEqual(["project-1"]);
  expect(restartedApp.select(selectUnsentCounts).draftCount).toBe(1);
});

test("a sync does not overwrite an unsent nickname", async () => {
  const setup = await startSignedInApp({
    handlers: { "PATCH /projects/project-1": () => new Promise(() => {}) },
  });
  await setup.app.dispatch(setProjectNickname({ projectId: "project-1", nickname: "Lake house" }));

  await syncPage(setup, { changes: { projects: [buildProject({ status: "on_hold" })] } });

  expect(setup.app.select(selectProject, "project-1")).toMatchObject({
    nickname: "Lake house",
    status: "on_hold",
  });
});

test("a write response does not overwrite a row that synced during the request", async () => {
  const setup = await startSignedInApp({ account: { inspections: [buildInspection()] } });
  setup.server.handlers[CANCEL_ROUTE] = async () => {
    await syncPage(setup, { changes: { inspections: [buildInspection({ status: "cancelled" })] } });
    setup.server.handlers["GET /sync"] = () => createSyncResponse();
    return { body: buildInspection({ pendingAction: "cancel" }) };
  };

  await setup.app.dispatch(cancelInspection("inspection-1"));

  expect(setup.app.select(selectInspection, "inspection-1").status).toBe("cancelled");
});

test("a page in flight does not overwrite a write response that arrived before it", async () => {
  const { app, server } = await startSignedInApp({
    account: { inspections: [buildInspection()] },
    handlers: { [CANCEL_ROUTE]: () => ({ body: buildInspection({ status: "cancelled" }) }) },
  });
  server.handlers["GET /sync"] = async () => {
    server.handlers["GET /sync"] = () => createSyncResponse();
    await app.dispatch(cancelInspection("inspection-1"));
    return createSyncResponse({ changes: { inspections: [buildInspection()] } });
  };

  await app.dispatch(syncChanges());

  expect(app.select(selectInspection, "inspection-1").status).toBe("cancelled");
});

test("concurrent syncs share at most two runs", async () => {
  const { app, server } = await startSignedInApp();
  const previousCount = server.getRequests("GET /sync").length;

  await Promise.all(Array.from({ length: 10 }, () => app.dispatch(syncChanges())));

  expect(server.getRequests("GET /sync").length - previousCount).toBe(2);
});

test("without a socket, a change arrives with the next minute's sync", async () => {
  const timers = holdTimers([60_000]);
  const { app, server } = await startSignedInApp();
  scriptPages(server, { latest: { changes: { inspections: [buildInspection()] } } });

  await timers.fire(60_000);

  const inspection = await app.waitFor((state) => selectInspection(state, "inspection-1"));
  expect(inspection.type).toBe("Framing");
});

test("one changed inspection leaves the other projects referentially equal", async () => {
  const setup = await startSignedInApp({ account: TWO_PROJECTS });
  const [changedGraph, otherGraph] = setup.app.select(selectProjectGraphs);

  await syncPage(setup, { changes: { inspections: [buildInspection({ status: "scheduled" })] } });

  expect(setup.app.select(selectProjectGraphs)[0]).not.toBe(changedGraph);
  expect(setup.app.select(selectProjectGraphs)[1]).toBe(otherGraph);
});

test("a cold start loads every row of a cache that takes several batches", async () => {
  const services = createFakeServices({ isOnline: false });
  const projects = Array.from({ length: 250 }, (_, index) => buildProject({ id: `${index}` }));
  await seedSession(services, buildAccount({ projects }));
  const store = getStore(services);

  await store.dispatch(restoreSession());
  await waitForState(store, selectIsDataComplete);

  expect(selectProjectIds(store.getState())).toHaveLength(250);
});

test("a cold start loads the remembered first projects before the rest", async () => {
  const services = createFakeServices({ isOnline: false });
  const lookups = [{ id: "firstProjectIds", value: ["project-2"] }];
  await seedSession(services, buildAccount({ ...TWO_PROJECTS, lookups }));
  const store = getStore(services);

  await store.dispatch(restoreSession());
  expect(selectProjectGraphs(store.getState())).toMatchObject([
    { project: { id: "project-2" }, inspections: [{ id: "inspection-2" }] },
  ]);
  expect(selectIsDataComplete(store.getState())).toBe(false);

  await waitForState(store, selectIsDataComplete);
  expect(selectProjectIds(store.getState())).toHaveLength(2);
});
