import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { pipeline } from "node:stream";
import { buffer } from "node:stream/consumers";

import { LOOPBACK_HOST } from "../../dev/scripts/stack/ports";

const IDEMPOTENT_PATH_PATTERN = /^\/inspections$|\/(messages|reschedule)$/;

/**
 * @typedef {object} ProxyFault
 * @property {boolean} isForwarded Whether the server processes the request.
 * @property {number} [status] The proxy's own answer. Without it, the connection is reset.
 * @property {RegExp} [pathPattern] The requests that it applies to. Default: any write.
 */

/** Returns a function that gives each repeated write a new id and Idempotency-Key. */
function createIdRewriter() {
  const seenKeys = new Set();
  return function rewriteIds({ url, headers }, body) {
    if (!IDEMPOTENT_PATH_PATTERN.test(url)) {
      return body;
    }
    const content = JSON.parse(body);
    const key = headers["idempotency-key"] ?? content.id;
    if (!seenKeys.has(key)) {
      seenKeys.add(key);
      return body;
    }
    headers["idempotency-key"] = randomUUID();
    return JSON.stringify({ ...content, id: content.id && randomUUID() });
  };
}

function matchesRequest({ pathPattern }, { method, url }) {
  return pathPattern ? pathPattern.test(url) : method !== "GET";
}

/** Starts a loopback HTTP and WebSocket proxy between one phone and the API at `apiUrl`. */
export async function startApiProxy(apiUrl, { isIdempotencyDisabled }) {
  const target = { host: LOOPBACK_HOST, port: new URL(apiUrl).port };
  const rewriteIds = isIdempotencyDisabled ? createIdRewriter() : (request, body) => body;
  const sockets = new Set();
  const expiredAuthorizations = new Set();
  const serverErrors = [];
  let armedFaults = [];
  let lastAuthorization;
  let isReachable = true;

  async function forwardRequest(request, body) {
    const { method, url: path, headers } = request;
    lastAuthorization = headers.authorization ?? lastAuthorization;
    if (expiredAuthorizations.has(headers.authorization)) {
      headers.authorization = "Bearer expired";
    }
    const upstream = http.request({ ...target, method, path, headers, agent: false });
    const [response] = await once(upstream.end(rewriteIds(request, body)), "response");
    if (response.statusCode >= 500) {
      serverErrors.push(`${method} ${path} answered ${response.statusCode}`);
    }
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  }

  async function handleRequest(request, response) {
    const body = await buffer(request);
    const fault = armedFaults.find((candidate) => matchesRequest(candidate, request));
    armedFaults = armedFaults.filter((candidate) => candidate !== fault);
    const answer = !fault || fault.isForwarded ? await forwardRequest(request, body) : null;
    if (!fault) {
      response.writeHead(answer.status, answer.headers).end(answer.body);
    } else if (fault.status) {
      response.writeHead(fault.status).end();
    } else {
      response.destroy();
    }
  }

  function handleUpgrade({ url, headers }, socket) {
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
    const upstream = net.connect(target);
    upstream.write([`GET ${url} HTTP/1.1`, ...headerLines, "", ""].join("\r\n"));
    pipeline(socket, upstream, socket, () => upstream.destroy());
  }

  const server = http.createServer((request, response) =>
    handleRequest(request, response).catch(() => response.destroy()),
  );
  server.on("upgrade", handleUpgrade);
  server.on("connection", (socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
    if (!isReachable) {
      socket.destroy();
    }
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");

  function setReachable(value) {
    isReachable = value;
    if (!isReachable) {
      sockets.forEach((socket) => socket.destroy());
    }
  }

  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    /** Describes each 5xx response that came from the server itself. */
    serverErrors,
    /** While it is false, every connection is reset, including those with a request in flight. */
    setReachable,
    /** @param {ProxyFault} fault Applies to the next request that matches it. */
    addFault: (fault) => armedFaults.push({ ...fault }),
    /** Returns the number of faults that no request has matched. */
    clearFaults: () => armedFaults.splice(0).length,
    /** Makes the server answer 401 to the access token that the phone last used. */
    expireAccessToken: () => lastAuthorization && expiredAuthorizations.add(lastAuthorization),
    stop() {
      setReachable(false);
      server.close();
    },
  };
}
