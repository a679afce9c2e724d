import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { openSocket } from "../../api/socket";
import { waitUntil } from "../../dev/scripts/waitUntil";

/** The timeout of the app's own requests. */
const REQUEST_CONFIG = { timeout: 15_000 };
const CONCURRENT_REQUEST_COUNT = 6;

/**
 * Throws unless the API accepts a message during `runOutage`, and beat, the workers and an open
 * socket then resume without a restart.
 */
export async function verifyRedisRecovery({ stack, phones: [{ apiSession }] }, runOutage) {
  const sendRequest = (method, url, body) =>
    apiSession.sendRequest(method, url, body, REQUEST_CONFIG);
  const getReadiness = async () => (await sendRequest("GET", "/ready")).status;
  const thread = await apiSession.waitForEntity("threads", ({ permitId }) => permitId);
  const message = { id: randomUUID(), body: "Sent while Redis is down" };
  let eventCount = 0;
  const closeSocket = openSocket({
    apiUrl: stack.apiUrl,
    getAccessToken: async () => apiSession.tokens.accessToken,
    onChange: () => (eventCount += 1),
  });

  try {
    await waitUntil(() => eventCount > 0, { description: "the socket to connect" });
    await runOutage(async () => {
      // These all wait for Redis before the rate limiter has noticed the outage.
      await Promise.all(
        Array.from({ length: CONCURRENT_REQUEST_COUNT }, () => sendRequest("GET", "/agencies")),
      );
      assert.equal(await getReadiness(), "degraded");
      await sendRequest("POST", `/threads/${thread.id}/messages`, message);
    });

    await waitUntil(async () => (await getReadiness()) === "ok", {
      description: "/ready to answer ok after Redis has returned",
    });
    const isSent = ({ id, state }) => id === message.id && state === "sent";
    await apiSession.waitForEntity("messages", isSent, {
      description: "a worker to deliver the message after Redis has returned",
    });
    eventCount = 0;
    await waitUntil(
      async () => {
        await sendRequest("PATCH", `/projects/${thread.projectId}`, { nickname: randomUUID() });
        return eventCount > 0;
      },
      { description: "a socket event after Redis has returned", intervalMs: 500 },
    );
  } finally {
    closeSocket();
  }
}
