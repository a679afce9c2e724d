import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import App from "../App";
import { press } from "./support/controls";
import { createFakeServices } from "./support/createFakeServices";
import { buildAccount } from "./support/entities";
import { startFakeServer } from "./support/fakeServer";
import { renderApp } from "./support/renderApp";
import { seedSession } from "./support/storedSession";

test("without a stored session the app opens on Sign in", async () => {
  await renderApp();

  expect(screen.getByRole("button", { name: /sign in/i })).toBeOnTheScreen();
});

test("a restart without a network lists the cached projects", async () => {
  const app = await renderApp({ account: buildAccount(), route: "Settings" });

  await app.restart();

  expect(await screen.findByText("412 Maple Ave")).toBeOnTheScreen();
});

test("a database that fails to open offers a retry and keeps the data", async () => {
  const services = createFakeServices({ isOnline: false });
  await seedSession(services, buildAccount());
  jest.spyOn(services.sqlite, "openDatabaseAsync").mockRejectedValueOnce(new Error("disk I/O"));
  render(<App services={services} />);

  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByText("412 Maple Ave")).toBeOnTheScreen();
});

test("a read that fails after the first projects offers a retry, which loads and syncs", async () => {
  const server = await startFakeServer();
  const services = createFakeServices({ apiUrl: server.apiUrl });
  await seedSession(services, buildAccount());
  const { openDatabaseAsync } = services.sqlite;
  jest.spyOn(services.sqlite, "openDatabaseAsync").mockImplementationOnce(async (name) => {
    const connection = await openDatabaseAsync(name);
    const getFirstAsync = (sql, ...parameters) =>
      sql.includes("FROM messages")
        ? Promise.reject(new Error("disk I/O"))
        : connection.getFirstAsync(sql, ...parameters);
    return { ...connection, getFirstAsync };
  });
  render(<App services={services} />);
  await screen.findByText("Can’t open your saved data");

  await press("button", "Try again");

  expect(await screen.findByText("412 Maple Ave")).toBeOnTheScreen();
  await waitFor(() => expect(server.getRequests("GET /sync")).not.toEqual([]));
});
