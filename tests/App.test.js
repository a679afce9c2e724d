import { fireEvent, render, screen } from "@testing-library/react-native";

import App from "../App";
import { createFakeServices } from "./support/createFakeServices";
import { buildAccount } from "./support/entities";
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
