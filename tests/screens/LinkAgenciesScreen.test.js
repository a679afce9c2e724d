import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ROUTES } from "../../constants/routes";
import { press } from "../support/controls";
import {
  buildAccount,
  buildAgency,
  buildAgencyLink,
  buildInspection,
  buildUser,
} from "../support/entities";
import { createErrorResponse, createSyncResponse, startFakeServer } from "../support/fakeServer";
import { syncChanges } from "../support/launchApp";
import { renderApp } from "../support/renderApp";

const ALDER = buildAgency();
const MARLOW = buildAgency({ id: "agency-2", name: "Marlow County", jurisdiction: "Oregon" });
const NEW_ACCOUNT = { users: [buildUser()] };

async function renderLinkAgencies(account, handlers) {
  const server = await startFakeServer({
    "GET /agencies": () => ({ body: { agencies: [ALDER, MARLOW] } }),
    "POST /agency-links/authorizations": () => ({
      body: { authorizationUrl: "https://agency.example/sign-in" },
    }),
    "DELETE /agency-links/link-1": () => ({ status: 204 }),
    ...handlers,
  });
  const app = await renderApp({ account, apiUrl: server.apiUrl, route: ROUTES.LINK_AGENCIES });
  await app.dispatch(syncChanges());
  return { ...app, server };
}

test("shows skeletons while the agencies load", async () => {
  await renderLinkAgencies(NEW_ACCOUNT, { "GET /agencies": () => new Promise(() => {}) });

  expect(screen.getByLabelText("Loading agencies")).toBeOnTheScreen();
  expect(screen.getByText("No agencies linked yet")).toBeOnTheScreen();
});

test("a failed load can be retried", async () => {
  const { server } = await renderLinkAgencies(NEW_ACCOUNT, {
    "GET /agencies": () => createErrorResponse(500, "server_error"),
  });
  await screen.findByText("Couldn’t load agencies");

  server.handlers["GET /agencies"] = () => ({ body: { agencies: [MARLOW] } });
  await press("button", "Try again");

  expect(await screen.findByText("Marlow County")).toBeOnTheScreen();
});

test.each(["marlow", "OREGON"])("the search %p matches name or jurisdiction", async (text) => {
  await renderLinkAgencies(NEW_ACCOUNT);
  await screen.findByText("City of Alder");

  fireEvent.changeText(screen.getByLabelText("Search agencies"), text);

  expect(screen.getByRole("button", { name: /^Link / })).toHaveTextContent(/Marlow County/);
});

test("a search without a match says so", async () => {
  await renderLinkAgencies(NEW_ACCOUNT);
  await screen.findByText("City of Alder");

  fireEvent.changeText(screen.getByLabelText("Search agencies"), "Atlantis");

  expect(screen.getByText("No agency matches")).toBeOnTheScreen();
});

test("a linked agency moves to the linked list, as importing", async () => {
  const link = buildAgencyLink({ lastSyncAt: null });
  const { server, services } = await renderLinkAgencies(NEW_ACCOUNT, {
    "POST /agency-links": () => {
      const changes = { agencies: [ALDER], agencyLinks: [link] };
      server.handlers["GET /sync"] = () => createSyncResponse({ changes });
      return { status: 201, body: link };
    },
  });
  services.agencySignIn.open.mockResolvedValue({ code: "code-1", state: "state-1" });

  await press("button", /^Link City of Alder/);

  expect(await screen.findByText("Importing")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Link City of Alder/ })).toBeNull();
});

test("other agencies are disabled until a link has finished", async () => {
  const { services } = await renderLinkAgencies(NEW_ACCOUNT);
  services.agencySignIn.open.mockReturnValue(new Promise(() => {}));

  fireEvent.press(await screen.findByRole("button", { name: /^Link City of Alder/ }));

  expect(screen.getByRole("button", { name: /^Link Marlow County/ })).toBeDisabled();
});

test("a refused agency sign-in shows its error on that agency", async () => {
  const { services } = await renderLinkAgencies(NEW_ACCOUNT);
  services.agencySignIn.open.mockResolvedValue({ error: "access_denied" });

  await press("button", /^Link Marlow County/);

  await screen.findByText(/didn’t go through/);
  expect(screen.getByRole("button", { name: /^Link Marlow/ })).toHaveTextContent(/go through/);
});

test("unlinking warns of drafts and then removes the agency", async () => {
  const draft = buildInspection({ status: "draft", syncState: "pending" });
  const { services } = await renderLinkAgencies(buildAccount({ drafts: [draft] }));

  await press("button", "Unlink City of Alder");

  expect(await screen.findByText("No agencies linked yet")).toBeOnTheScreen();
  expect(services.confirmAction.mock.calls[0][0].message).toMatch(/1 draft.*still stand/);
});

test("a declined confirmation keeps the link", async () => {
  const { server, services } = await renderLinkAgencies(buildAccount());
  services.confirmAction.mockResolvedValue(false);

  await press("button", "Unlink City of Alder");

  await waitFor(() => expect(services.confirmAction).toHaveBeenCalled());
  expect(server.getRequests("DELETE /agency-links/link-1")).toEqual([]);
  expect(screen.getByText("Linked")).toBeOnTheScreen();
});
