import os from "node:os";

import { allocatePorts, LOOPBACK_HOST } from "../../dev/scripts/stack/ports";
import { ProcessGroup } from "../../dev/scripts/stack/ProcessGroup";

const PROCESS_NAME = "redis";

/** Starts a private Redis without persistence, so that a restart loses every queued task. */
export async function startRedisServer(logDirectory) {
  const { redis: port } = await allocatePorts({ redis: 0 });
  const processes = new ProcessGroup(logDirectory);
  process.on("exit", () => processes.killAllSync());
  await processes.start(PROCESS_NAME, {
    command: "redis-server",
    args: ["--bind", LOOPBACK_HOST, "--port", String(port), "--save", ""],
    cwd: os.tmpdir(),
    env: process.env,
    readyText: "Ready to accept connections",
  });

  /** Connections are refused until `task` ends. */
  async function runWhileKilled(task) {
    await processes.kill(PROCESS_NAME);
    return task().finally(() => processes.start(PROCESS_NAME));
  }

  /** Connections get no reply until `task` ends, as in a network partition. */
  function runWhileSuspended(task) {
    const processId = processes.getProcessId(PROCESS_NAME);
    process.kill(processId, "SIGSTOP");
    return task().finally(() => process.kill(processId, "SIGCONT"));
  }

  return {
    url: `redis://${LOOPBACK_HOST}:${port}/0`,
    runWhileKilled,
    runWhileSuspended,
    stop: () => processes.stopAll(),
  };
}
