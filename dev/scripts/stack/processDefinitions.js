const path = require("node:path");
const {
  DEV_DIRECTORY,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  getNodeProgram,
  getPythonProgram,
} = require("../paths");
const { LOOPBACK_HOST } = require("./ports");

const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

function getBindHost(host) {
  return [LOOPBACK_HOST, "localhost"].includes(host) ? LOOPBACK_HOST : "0.0.0.0";
}

function formatOptions(options) {
  return Object.entries(options).map(([name, value]) => `--${name}=${value}`);
}

function definePythonProcess(program, args, env, readiness) {
  return { command: getPythonProgram(program), args, cwd: DEV_DIRECTORY, env, ...readiness };
}

function defineFakes({ env, host, ports, isPersistent }) {
  const options = formatOptions({
    host: getBindHost(host),
    port: ports.fakes,
    "smtp-port": ports.smtp,
    "clock-file": env.CLOCK_FILE,
    ...(isPersistent && { "snapshot-file": env.SNAPSHOT_FILE }),
  });
  const readyUrl = `http://${LOOPBACK_HOST}:${ports.fakes}/control/clock`;
  return definePythonProcess("python", ["-m", "fakes", ...options], env, { readyUrl });
}

function defineApi({ env, host, ports, webProcessCount }) {
  const options = formatOptions({
    config: path.join(SERVER_DIRECTORY, "gunicorn.conf.py"),
    bind: `${getBindHost(host)}:${ports.api}`,
    workers: webProcessCount,
    timeout: 120,
    "graceful-timeout": 1,
  });
  const args = [...options, "--no-control-socket", "server.application:create_stack_app()"];
  const readyUrl = `http://${LOOPBACK_HOST}:${ports.api}/health`;
  return definePythonProcess("gunicorn", args, env, { readyUrl });
}

function defineWorker({ env, workerThreadCount }, name) {
  const args = [
    "--app=server.worker",
    "worker",
    ...formatOptions({ pool: "threads", concurrency: workerThreadCount, hostname: name }),
    "--without-gossip",
    "--without-mingle",
    "--without-heartbeat",
  ];
  return definePythonProcess("celery", args, env, { readyText: "[queues]" });
}

function defineBeat({ env, stateDirectory }) {
  const schedulePath = path.join(stateDirectory, "beat", "schedule");
  const args = ["--app=server.worker", "beat", `--schedule=${schedulePath}`];
  return definePythonProcess("celery", args, env, { readyText: "is starting" });
}

/** Returns the Metro process of dev/phone or dev/preview. */
function defineMetro({ host, ports, apiUrl, fakesUrl }, target) {
  const isLoopback = target === "preview" || getBindHost(host) === LOOPBACK_HOST;
  return {
    command: getNodeProgram("expo"),
    args: [
      "start",
      `dev/${target}`,
      ...["--port", String(ports[target])],
      ...["--host", isLoopback ? "localhost" : "lan"],
      ...(target === "preview" ? ["--web"] : []),
    ],
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_UNSTABLE_HEADLESS: "1",
      BROWSER: "none",
      NODE_ENV: "development",
      REACT_NATIVE_PACKAGER_HOSTNAME: isLoopback ? "localhost" : host,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_DEV_INBOX_URL: `${fakesUrl}/inbox`,
    },
    readyUrl: `http://localhost:${ports[target]}/status`,
  };
}

module.exports = {
  EXPO_ENVIRONMENT,
  defineApi,
  defineBeat,
  defineFakes,
  defineMetro,
  defineWorker,
};
