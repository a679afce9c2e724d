import { isRefusal } from "../../api/ApiError";
import { createAuthenticatedClient } from "../../api/authenticatedClient";
import { createClient } from "../../api/client";
import { createErrorResponse, startFakeServer } from "../support/fakeServer";
import { holdTimers } from "../support/heldTimers";
import { buildAccessToken, TOKENS } from "../support/storedSession";

const NEW_TOKENS = { accessToken: buildAccessToken("second"), refreshToken: "refresh-2" };
const rejectToken = () => createErrorResponse(401, "unauthorized");

async function startClient(handleRequest, tokens = TOKENS) {
  const server = await startFakeServer({
    "GET /me": handleRequest,
    "POST /auth/refresh": () => ({ body: NEW_TOKENS }),
  });
  const onUnauthorized = jest.fn();
  const sendPublicRequest = createClient({ apiUrl: server.apiUrl, getIsConnected: () => true });
  const options = { tokens, saveTokens: jest.fn(), onUnauthorized };
  const client = createAuthenticatedClient(sendPublicRequest, options);
  return { server, client, onUnauthorized, fetchMe: () => client.sendRequest({ url: "/me" }) };
}

test("a request times out after 15 seconds", async () => {
  const timers = holdTimers([15_000]);
  const { fetchMe } = await startClient(() => new Promise(() => {}));

  const request = fetchMe();
  await timers.fire(15_000);

  await expect(request).rejects.toMatchObject({ code: "timeout" });
});

test("concurrent 401s share one refresh", async () => {
  const { server, fetchMe } = await startClient(({ headers }) =>
    headers.authorization.endsWith(NEW_TOKENS.accessToken) ? { body: { id: 1 } } : rejectToken(),
  );

  expect(await Promise.all([fetchMe(), fetchMe(), fetchMe()])).toHaveLength(3);
  expect(server.getRequests("POST /auth/refresh")).toHaveLength(1);
});

test("a second 401 ends the session", async () => {
  const { server, fetchMe, onUnauthorized } = await startClient(rejectToken);

  await expect(fetchMe()).rejects.toMatchObject({ code: "unauthorized" });

  expect(server.getRequests("GET /me")).toHaveLength(2);
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("an expired access token is refreshed before it is handed out", async () => {
  const accessToken = buildAccessToken("expired", "2026-03-03T17:00:00Z");
  const { client } = await startClient(undefined, { ...TOKENS, accessToken });

  const freshToken = await client.getFreshAccessToken(Date.parse("2026-03-03T18:00:00Z"));

  expect(freshToken).toBe(NEW_TOKENS.accessToken);
});

test("a captive portal's page counts as offline", async () => {
  const { fetchMe } = await startClient(() => ({ headers: { "Content-Type": "text/html" } }));

  await expect(fetchMe()).rejects.toMatchObject({ code: "offline" });
});

test.each([
  ["a validation error", createErrorResponse(422, "validation_failed"), true],
  ["a busy record", createErrorResponse(409, "record_busy"), false],
  ["a rate limit", createErrorResponse(429, "rate_limited"), false],
  ["an agency outage", createErrorResponse(502, "agency_unavailable"), false],
  ["a proxy's 404", { status: 404 }, false],
  ["a proxy's 413", { status: 413 }, true],
])("isRefusal for %s", async (name, response, expected) => {
  const { fetchMe } = await startClient(() => response);

  expect(await fetchMe().catch(isRefusal)).toBe(expected);
});
