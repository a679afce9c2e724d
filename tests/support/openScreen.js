import { signIn } from "../../context/store/thunks/session";
import { buildAccount, buildUser, NOW } from "./entities";
import { startFakeServer } from "./fakeServer";
import { renderApp } from "./renderApp";
import { SIGN_IN_FORM, TOKENS } from "./storedSession";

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

/** Signs in on a phone with an empty cache, whose syncs get handleSync's response. */
export async function signInOnNewPhone(handleSync) {
  const server = await startFakeServer({
    "POST /auth/session": () => ({ body: { ...TOKENS, user: buildUser(), hasAgencyLinks: true } }),
    "GET /sync": handleSync,
  });
  const app = await renderApp({ apiUrl: server.apiUrl });
  await app.dispatch(signIn(SIGN_IN_FORM));
  return { ...app, server };
}
