import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ROUTES } from "../../constants/routes";
import { saveCredentials } from "../../context/store/credentials";
import { pressButton } from "../support/controls";
import { createFakeServices } from "../support/createFakeServices";
import {
  buildAccount,
  buildContact,
  buildMessage,
  buildOwnContact,
  buildPermit,
  buildProject,
  buildThread,
} from "../support/entities";
import { createErrorResponse, createSyncResponse, startFakeServer } from "../support/fakeServer";
import { renderApp } from "../support/renderApp";
import { TOKENS } from "../support/storedSession";

function renderMessages(rows) {
  return renderApp({
    account: buildAccount(rows),
    route: ROUTES.TABS,
    params: { screen: ROUTES.MESSAGES },
  });
}

/** Returns the rows of one project per address, each with a message from the same inspector. */
function buildProjectRows(addresses) {
  const rowSets = addresses.map((address, index) => {
    const [projectId, permitId, threadId, ownId, senderId] = ["j", "p", "t", "o", "c"].map(
      (prefix) => `${prefix}${index}`,
    );
    const sentAt = new Date(Date.parse("2026-03-03T17:00:00Z") - index * 60_000).toISOString();
    return {
      projects: buildProject({ id: projectId, address }),
      permits: buildPermit({ id: permitId, projectId, number: `BLD-${index}` }),
      contacts: [
        buildOwnContact({ id: ownId, projectId }),
        buildContact({ id: senderId, projectId }),
      ],
      threads: buildThread({
        id: threadId,
        projectId,
        permitId,
        participantIds: [ownId, senderId],
      }),
      messages: buildMessage({ id: `m${index}`, threadId, senderId, sentAt }),
    };
  });
  return Object.fromEntries(
    Object.keys(rowSets[0]).map((key) => [key, rowSets.flatMap((rowSet) => rowSet[key])]),
  );
}

const listRows = () => screen.getAllByRole("button", { name: /^Dana Whitfield/ });

test("a row shows its unread count, last message and time in the agency's zone", async () => {
  await renderMessages({
    messages: [
      buildMessage({ sentAt: "2026-03-03T16:00:00Z" }),
      buildMessage({ id: "message-2", body: "Running late", sentAt: "2026-03-03T17:30:00Z" }),
    ],
  });

  expect(listRows()[0]).toHaveAccessibleName(/2 unread, 9:30 AM, Running late$/);
});

test("reading a thread clears its unread count", async () => {
  await renderMessages({ messages: [buildMessage()] });

  pressButton(/1 unread.*around ten/);
  fireEvent.press(await screen.findByRole("button", { name: "Back" }));

  await waitFor(() => expect(listRows()[0]).not.toHaveAccessibleName(/unread/));
});

test("field case 6: among 60 projects, rows on one street each identify their job", async () => {
  const streetAddresses = [1, 2, 3, 4, 5, 6].map((lot) => `2207 Quarry Rd, Lot ${lot}`);
  const otherAddresses = Array.from({ length: 54 }, (_, index) => `${index + 1} Elm St`);
  await renderMessages(buildProjectRows([...streetAddresses, ...otherAddresses]));

  streetAddresses.forEach((address, index) => {
    expect(listRows()[index]).toHaveTextContent(`${address} · BLD-${index}`, { exact: false });
  });
});

test("a row of a nicknamed job shows the nickname and the address", async () => {
  await renderMessages({
    projects: [buildProject({ nickname: "Garcia kitchen" })],
    messages: [buildMessage()],
  });

  expect(screen.getByText("Garcia kitchen · 412 Maple Ave · BLD-26-0142")).toBeOnTheScreen();
});

test("a thread with a failed message says so", async () => {
  await renderMessages({ messages: [buildMessage({ senderId: "contact-own", state: "failed" })] });

  expect(screen.getByText("Not sent")).toBeOnTheScreen();
});

test("search narrows the threads by job", async () => {
  await renderMessages(buildProjectRows(["1 Elm St", "2 Oak St"]));

  fireEvent.changeText(screen.getByLabelText("Search messages"), "oak");

  expect(listRows()).toHaveLength(1);
  expect(listRows()[0]).toHaveTextContent(/2 Oak St/);
});

test("a search without a match offers to clear it", async () => {
  await renderMessages({ messages: [buildMessage()] });
  fireEvent.changeText(screen.getByLabelText("Search messages"), "zzz");

  pressButton("Show all");

  expect(listRows()).toHaveLength(1);
});

test("the empty state starts a conversation", async () => {
  await renderMessages();
  expect(screen.getByText("No messages yet")).toBeOnTheScreen();

  pressButton("New message");
  pressButton(/^Message Dana Whitfield/);

  expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
});

test("a conversation that holds only a draft is listed", async () => {
  await renderMessages();
  pressButton("New message");
  pressButton(/^Message Dana Whitfield/);
  fireEvent.changeText(await screen.findByLabelText("Message"), "Half a thought");

  pressButton("Back");

  expect(await screen.findByText("Draft: Half a thought")).toBeOnTheScreen();
});

test("with nobody to message there is no New message button", async () => {
  await renderMessages({ threads: [] });

  expect(screen.queryByRole("button", { name: "New message" })).toBeNull();
});

describe("before the first sync", () => {
  async function renderUnsynced(handleSync) {
    const server = await startFakeServer({ "GET /sync": handleSync });
    const services = createFakeServices({ apiUrl: server.apiUrl });
    await saveCredentials(services, { ...TOKENS, userId: "user-1" });
    await renderApp({ services, route: ROUTES.TABS, params: { screen: ROUTES.MESSAGES } });
    return server;
  }

  test("a skeleton shows while it runs", async () => {
    await renderUnsynced(() => new Promise(() => {}));

    expect(screen.getByLabelText("Loading messages")).toBeOnTheScreen();
  });

  test("its failure offers a retry, which loads the threads", async () => {
    const server = await renderUnsynced(() => createErrorResponse(500, "server_error"));
    await screen.findByText("Couldn’t load your messages");
    const changes = buildAccount({ messages: [buildMessage()] });
    server.handlers["GET /sync"] = () => createSyncResponse({ isFullSync: true, changes });
    server.handlers["POST /sync/refresh"] = () => ({ status: 202 });

    pressButton("Try again");

    expect(await screen.findByText("I will be there around ten.")).toBeOnTheScreen();
  });
});

test("pull to refresh adds a thread that GET /threads lists and the cache lacks", async () => {
  const { apiUrl } = await startFakeServer({
    "GET /threads": () => ({ body: { threads: [buildThread()] } }),
  });
  await renderApp({
    apiUrl,
    account: buildAccount({ threads: [], messages: [] }),
    route: ROUTES.TABS,
    params: { screen: ROUTES.MESSAGES },
  });
  expect(screen.queryByRole("button", { name: "New message" })).toBeNull();

  fireEvent(screen.getByText(/^No (messages|conversations)/), "refresh");

  expect(await screen.findByRole("button", { name: "New message" })).toBeOnTheScreen();
});
