/** Steps shared by the tests of the inspection screens. */
import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildAccount, NOW } from "./entities";
import { startFakeServer } from "./fakeServer";
import { renderApp } from "./renderApp";

export const getButton = (name) => screen.getByRole("button", { name });
export const queryButton = (name) => screen.queryByRole("button", { name });

/** Presses the control with role and name, once it is shown. */
export async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Returns a handler of GET /permits/:id/available-dates. */
export const createDatesHandler = (dates) => () => ({ body: { dates, fetchedAt: NOW } });

/**
 * Opens route on an account with rows. The app is offline unless handlers for startFakeServer are
 * given. Resolves with the result of renderApp and the server.
 */
export async function openScreen(route, params, { handlers, now = NOW, ...rows } = {}) {
  const server = handlers && (await startFakeServer(handlers));
  const connection = server ? { apiUrl: server.apiUrl } : {};
  const app = await renderApp({ account: buildAccount(rows), route, params, now, ...connection });
  return { ...app, server };
}
