const { execFile } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { promisify } = require("node:util");
const { createStackClient } = require("../clients/stackClient");
const { CACHE_DIRECTORY, DEV_DIRECTORY, getPythonProgram } = require("../paths");
const { createEnvironment } = require("./environment");
const { LOOPBACK_HOST, allocatePorts } = require("./ports");
const definitions = require("./processDefinitions");
const { ProcessGroup } = require("./ProcessGroup");

const FREE_PORTS = { api: 0, fakes: 0, smtp: 0, phone: 0, preview: 0 };
const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/**
 * @typedef {object} StackOptions
 * @property {string} [stateDirectory] Keeps the data there, and in DATABASE_URL's database, over
 *   restarts. Without it the stack has a database of its own, and stop() removes everything.
 * @property {string} [logDirectory] Default: a new directory under .cache/logs, which stop() keeps.
 * @property {string} [host] The address by which phones reach the stack. Default: loopback.
 * @property {Partial<typeof FREE_PORTS>} [ports] Default: free ports.
 * @property {string} [startTime] The ISO instant at which the shared clock starts. Default: now.
 * @property {number} [webProcessCount]
 * @property {number} [workerCount] The workers are named worker-1, worker-2 and so on.
 * @property {number} [workerThreadCount]
 * @property {("phone" | "preview")[]} [metroTargets]
 * @property {Record<string, string | number>} [settings] Server settings by variable name, such as
 *   poll intervals, ACCELA_TIMEOUT_SECONDS or REDIS_URL.
 */

async function runStorageAction(action, env) {
  const args = ["-m", "server.storage", action];
  await promisify(execFile)(getPythonProgram("python"), args, { cwd: DEV_DIRECTORY, env }).catch(
    (error) => {
      throw new Error(error.stderr?.trim() || error.message);
    },
  );
}

/** Resolves the options to ports, directories, URLs and an environment. */
async function createConfiguration(options) {
  const { host = LOOPBACK_HOST, startTime, settings } = options;
  const ports = await allocatePorts({ ...FREE_PORTS, ...options.ports });
  const isPersistent = Boolean(options.stateDirectory);
  const stateDirectory =
    options.stateDirectory ?? fs.mkdtempSync(path.join(os.tmpdir(), "greentag-stack-"));
  // Beat's schedule file may be corrupt after a kill, and holds nothing worth keeping.
  fs.rmSync(path.join(stateDirectory, "beat"), { recursive: true, force: true });
  fs.mkdirSync(path.join(stateDirectory, "beat"), { recursive: true });
  const env = { ...createEnvironment({ stateDirectory, isPersistent, host, ports }), ...settings };
  fs.writeFileSync(env.CLOCK_FILE, String(startTime ? Date.parse(startTime) - Date.now() : 0));

  return {
    webProcessCount: 1,
    workerCount: 1,
    workerThreadCount: 4,
    metroTargets: [],
    logDirectory: path.join(CACHE_DIRECTORY, "logs", env.STACK_ID),
    ...options,
    ...{ host, ports, isPersistent, stateDirectory, env },
    apiUrl: env.PUBLIC_URL,
    fakesUrl: env.ACCELA_AUTH_URL,
  };
}

async function startProcesses(processes, configuration) {
  const { metroTargets, workerCount, env } = configuration;
  const workerNames = Array.from({ length: workerCount }, (_, index) => `worker-${index + 1}`);
  await runStorageAction("prepare", env);
  // The fakes come first, since a worker may poll them as soon as it starts.
  await processes.start("fakes", definitions.defineFakes(configuration));
  await Promise.all([
    processes.start("api", definitions.defineApi(configuration)),
    processes.start("beat", definitions.defineBeat(configuration)),
    ...workerNames.map((name) =>
      processes.start(name, definitions.defineWorker(configuration, name)),
    ),
    ...metroTargets.map((name) =>
      processes.start(name, definitions.defineMetro(configuration, name)),
    ),
  ]);
}

/** Returns an idempotent stop function, which a termination signal also calls. */
function createStop(processes, { isPersistent, stateDirectory, env }) {
  let stopPromise;
  const handleExit = () => processes.killAllSync();
  const handleSignal = () => stop().finally(() => process.exit());

  async function removeStack() {
    await processes.stopAll();
    if (!isPersistent) {
      await runStorageAction("remove", env).finally(() => {
        fs.rmSync(stateDirectory, { recursive: true, force: true });
      });
    }
  }

  function stop() {
    stopPromise ??= removeStack().finally(() => {
      process.off("exit", handleExit);
      STOP_SIGNALS.forEach((signal) => process.off(signal, handleSignal));
    });
    return stopPromise;
  }

  process.on("exit", handleExit);
  STOP_SIGNALS.forEach((signal) => process.on(signal, handleSignal));
  return stop;
}

/**
 * Starts the fakes, API, workers, beat and any Metro servers on a migrated database. The result has
 * the members of createStackClient, and `processes` to kill and restart one by name.
 *
 * @param {StackOptions} [options]
 */
async function startStack(options = {}) {
  getPythonProgram("python");
  const configuration = await createConfiguration(options);
  const { apiUrl, fakesUrl, env, host, ports, logDirectory } = configuration;
  const processes = new ProcessGroup(logDirectory);
  const stop = createStop(processes, configuration);
  try {
    await startProcesses(processes, configuration);
  } catch (error) {
    // A clean-up that fails for the same cause must not hide the first error.
    await Promise.allSettled([stop()]);
    throw error;
  }

  const addresses = { apiUrl, fakesUrl, clockFile: env.CLOCK_FILE };
  return {
    ...createStackClient(addresses),
    addresses,
    phoneUrl: `exp://${host}:${ports.phone}`,
    previewUrl: `http://localhost:${ports.preview}`,
    databaseUrl: env.DATABASE_URL,
    environment: env,
    processes,
    stop,
  };
}

module.exports = { startStack };
