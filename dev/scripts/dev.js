// npm run dev [-- --reset]: the whole product, reachable from a phone, with data that persists.
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { parseArgs } = require("node:util");
const { CACHE_DIRECTORY } = require("./paths");
const { runScript } = require("./runScript");
const { serveStack } = require("./serveStack");
const { LOOPBACK_HOST, allocatePorts } = require("./stack/ports");

const STATE_DIRECTORY = path.join(CACHE_DIRECTORY, "dev");
const DEFAULT_PORTS = { api: 4000, fakes: 4100, phone: 8081, preview: 8082 };
// Container bridges and VPN tunnels have addresses that a phone cannot reach.
const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|u?tun|veth|virbr|vmnet|wg)/;

function findLanAddress() {
  return Object.entries(os.networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

function readPorts() {
  return Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [
      name,
      Number(process.env[`${name.toUpperCase()}_PORT`] || port),
    ]),
  );
}

runScript(async () => {
  const { values } = parseArgs({ options: { reset: { type: "boolean" } } });
  // Checked before a reset, which must not delete the state of a running stack.
  const ports = await allocatePorts(readPorts());
  if (values.reset) fs.rmSync(STATE_DIRECTORY, { recursive: true, force: true });

  await serveStack({
    stateDirectory: STATE_DIRECTORY,
    logDirectory: path.join(CACHE_DIRECTORY, "logs", "dev"),
    host: process.env.DEV_HOST || findLanAddress() || LOOPBACK_HOST,
    ports,
    metroTargets: ["phone", "preview"],
  });
});
