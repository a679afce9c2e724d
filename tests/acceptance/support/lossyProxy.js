import http from "node:http";
import net from "node:net";
import { once } from "node:events";
import { pipeline } from "node:stream";

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stopProxy) => stopProxy()));

/**
 * Starts a loopback proxy to apiUrl. After `dropNextResponse("POST /path")` the server handles the
 * next such request in full, and the client's connection is closed in place of the response.
 */
export async function startLossyProxy(apiUrl) {
  const { hostname: host, port } = new URL(apiUrl);
  const routesToDrop = new Set();
  const answeredRoutes = [];
  const sockets = new Set();

  const server = http.createServer((request, response) => {
    const { method, url: path, headers } = request;
    const route = `${method} ${path}`;
    const upstream = http.request({ host, port, method, path, headers }, (upstreamResponse) => {
      answeredRoutes.push(route);
      if (routesToDrop.delete(route)) {
        upstreamResponse.resume();
        response.destroy();
      } else {
        response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
        upstreamResponse.pipe(response);
      }
    });
    upstream.on("error", () => response.destroy());
    request.pipe(upstream);
  });

  server.on("upgrade", ({ method, url, headers }, socket) => {
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    const upstream = net.connect(port, host);
    upstream.write(`${method} ${url} HTTP/1.1\r\n${headerLines.join("")}\r\n`);
    pipeline(socket, upstream, socket, () => upstream.destroy());
  });
  server.on("connection", (socket) => sockets.add(socket));

  await once(server.listen(0, "127.0.0.1"), "listening");
  stopFunctions.push(() => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });

  return {
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    dropNextResponse: (route) => routesToDrop.add(route),
    /** Counts the requests that the server has answered, including dropped responses. */
    getResponseCount: (route) => answeredRoutes.filter((item) => item === route).length,
  };
}
