import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakeServices } from "../support/createFakeServices";
import { buildAccount, buildAgencyLink, buildUser } from "../support/entities";
import { createErrorResponse, createSyncResponse, startFakeServer } from "../support/fakeServer";
import { signInOnNewPhone } from "../support/openScreen";
import { renderApp } from "../support/renderApp";

const failRequest = () => createErrorResponse(500, "server_error");
const buildLinkedAccount = (link, overrides) =>
  buildAccount({ agencyLinks: [buildAgencyLink(link)], ...overrides });

test("the first load shows skeletons", async () => {
  await signInOnNewPhone(() => new Promise(() => {}));

  expect(await screen.findByLabelText("Loading projects")).toBeOnTheScreen();
  expect(screen.getByText("Not synced yet")).toBeOnTheScreen();
});

test("a failed first load can be retried", async () => {
  const { server } = await signInOnNewPhone(failRequest);
  await screen.findByText("Couldn’t load your projects");

  server.handlers["GET /sync"] = () => createSyncResponse({ changes: buildAccount() });
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("412 Maple Ave")).toBeOnTheScreen();
});

test("a failed later sync keeps the list and says that it may be out of date", async () => {
  const { apiUrl } = await startFakeServer({ "GET /sync": failRequest });

  await renderApp({ account: buildAccount(), apiUrl });

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
  expect(screen.getByText("412 Maple Ave")).toBeOnTheScreen();
});

test("without an agency it prompts to link one", async () => {
  await renderApp({ account: { users: [buildUser()] } });

  fireEvent.press(screen.getByRole("button", { name: "Link an agency" }));

  expect(await screen.findByText("No agencies linked yet")).toBeOnTheScreen();
});

test("an agency without permits is told apart from no agency", async () => {
  await renderApp({ account: buildAccount({ projects: [] }) });

  expect(screen.getByText("No permits found")).toBeOnTheScreen();
});

test("an import in progress shows skeletons and names the agency", async () => {
  await renderApp({ account: buildLinkedAccount({ lastSyncAt: null }, { projects: [] }) });

  expect(screen.getByText("Importing your projects from City of Alder…")).toBeOnTheScreen();
  expect(screen.getByLabelText("Loading projects")).toBeOnTheScreen();
});

test("a stale agency is named with the age of its data", async () => {
  const link = { lastSyncAt: "2026-03-03T16:00:00Z", syncErrorCode: "agency_unavailable" };

  await renderApp({ account: buildLinkedAccount(link) });

  expect(screen.getByText(/City of Alder isn’t responding. Updated 2 hours ago/)).toBeOnTheScreen();
});

test("offline it shows the cache, the banner and the time of the last sync", async () => {
  await renderApp({ account: buildAccount() });

  expect(screen.getByText("Offline")).toBeOnTheScreen();
  expect(screen.getByText("412 Maple Ave")).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced \d+:\d\d [AP]M$/)).toBeOnTheScreen();
});

test("a project of an expired link opens the agency's sign-in to re-link", async () => {
  const authorizationUrl = "https://agency.example/sign-in";
  const { apiUrl } = await startFakeServer({
    "POST /agency-links/authorizations": () => ({ body: { authorizationUrl } }),
  });
  const account = buildLinkedAccount({ status: "expired" });
  const { services } = await renderApp({ account, apiUrl });

  fireEvent.press(screen.getByRole("button", { name: "Re-link agency, City of Alder" }));

  await waitFor(() => expect(services.agencySignIn.open).toHaveBeenCalledWith(authorizationUrl));
});

test("an undetermined notification permission is explained before it is requested", async () => {
  const services = createFakeServices({ isOnline: false });
  services.pushGateway.permission = "undetermined";

  await renderApp({ account: buildAccount(), services });

  expect(await screen.findByRole("button", { name: "Turn on" })).toBeOnTheScreen();
  expect(services.pushGateway.token).toBeNull();
});

test("pull to refresh asks the server to poll the agencies", async () => {
  const server = await startFakeServer({ "POST /sync/refresh": () => ({ status: 202 }) });
  await renderApp({ account: buildAccount(), apiUrl: server.apiUrl });

  await act(() => screen.getByTestId("project-list").props.onRefresh());

  await waitFor(() => expect(server.getRequests("POST /sync/refresh")).toHaveLength(1));
});
