const { once } = require("node:events");
const net = require("node:net");

const LOOPBACK_HOST = "127.0.0.1";

async function listenOnPort(port) {
  const server = net.createServer().listen(port, LOOPBACK_HOST);
  await once(server, "listening");
  return server;
}

/**
 * Returns a port for each name in requestedPorts: the requested one, or a free one where it is 0.
 * Throws if a requested port is in use.
 *
 * @param {Record<string, number>} requestedPorts
 */
async function allocatePorts(requestedPorts) {
  const servers = [];
  const ports = {};
  try {
    for (const [name, port] of Object.entries(requestedPorts)) {
      const server = await listenOnPort(port).catch((error) => {
        const variableName = `${name.toUpperCase()}_PORT`;
        throw new Error(`Port ${port} is unavailable (${error.code}); set ${variableName}.`);
      });
      servers.push(server);
      ports[name] = server.address().port;
    }
  } finally {
    await Promise.all(servers.map((server) => once(server.close(), "close")));
  }
  return ports;
}

module.exports = { LOOPBACK_HOST, allocatePorts };
