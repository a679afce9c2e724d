import { Buffer } from "node:buffer";
import { createServer } from "node:http";

/** A handler result: the connection closes without a response. */
export const DROP_CONNECTION = Symbol("dropConnection");

const runningServers = new Set();

afterEach(async () => {
  await Promise.all([...runningServers].map((server) => server.stop()));
});

/** Returns a handler result with the API's error body. */
export function createErrorResponse(status, code, { message = code, fields } = {}) {
  return { status, body: { error: { code, message, fields } } };
}

/** Returns a handler result for GET /sync; by default a last page without changes. */
export function createSyncResponse(page) {
  const defaults = { cursor: "latest", hasMore: false, isFullSync: false };
  return { body: { ...defaults, changes: {}, removals: {}, ...page } };
}

async function readRequest(incoming) {
  const chunks = [];
  for await (const chunk of incoming) {
    chunks.push(chunk);
  }
  const text = Buffer.concat(chunks).toString();
  const isJson = text !== "" && incoming.headers["content-type"]?.includes("json");
  const { pathname, searchParams } = new URL(incoming.url, "http://127.0.0.1");
  return {
    route: `${incoming.method} ${pathname}`,
    query: Object.fromEntries(searchParams),
    headers: incoming.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

/**
 * Starts a scripted HTTP server on loopback, stopped after the test. `handlers` maps a route such
 * as "POST /inspections" to `(request) => ({ status?, headers?, body? })`, and can be changed later
 * through `server.handlers`. A handler may be async; one that never resolves hangs the connection.
 */
export async function startFakeServer(handlers = {}) {
  const requests = [];
  const httpServer = createServer(async (incoming, outgoing) => {
    const request = await readRequest(incoming);
    requests.push(request);
    const handler = server.handlers[request.route];
    const result = handler ? await handler(request) : createErrorResponse(404, "not_found");
    if (result === DROP_CONNECTION) {
      outgoing.destroy();
      return;
    }
    const { status = 200, headers, body } = result;
    outgoing.writeHead(status, {
      "Content-Type": "application/json",
      Connection: "close",
      ...headers,
    });
    outgoing.end(JSON.stringify(body));
  });
  httpServer.on("upgrade", (incoming, socket) => socket.destroy());
  await new Promise((resolve) => httpServer.listen(0, "127.0.0.1", resolve));

  const server = {
    apiUrl: `http://127.0.0.1:${httpServer.address().port}`,
    handlers: { "GET /sync": () => createSyncResponse(), ...handlers },
    /** Returns the requests received on `route`, each as `{ query, headers, body }`. */
    getRequests: (route) => requests.filter((request) => request.route === route),
    stop() {
      runningServers.delete(server);
      httpServer.closeAllConnections();
      return new Promise((resolve) => httpServer.close(resolve));
    },
  };
  runningServers.add(server);
  return server;
}
