const { spawn } = require("node:child_process");
const { EventEmitter, once } = require("node:events");
const fs = require("node:fs");
const path = require("node:path");
const { createHttpClient } = require("../clients/httpClient");
const { waitUntil } = require("../waitUntil");

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 3000;
const LOG_TAIL_LINE_COUNT = 15;

/** Signals the child and its own children, such as gunicorn's workers. */
function signalProcessTree(child, signal) {
  try {
    process.kill(-child.pid, signal);
  } catch (error) {
    if (error.code !== "ESRCH") throw error;
  }
}

/**
 * Named child processes, each logging to <logDirectory>/<name>.log.
 * Emits "crash" with an Error when one exits without being asked to.
 */
class ProcessGroup extends EventEmitter {
  #definitions = new Map();
  #children = new Map();
  #isStopped = false;

  constructor(logDirectory) {
    super();
    this.logDirectory = logDirectory;
    fs.rmSync(logDirectory, { recursive: true, force: true });
    fs.mkdirSync(logDirectory, { recursive: true });
  }

  getLogPath(name) {
    return path.join(this.logDirectory, `${name}.log`);
  }

  getProcessId(name) {
    return this.#children.get(name)?.pid;
  }

  /**
   * Starts a process, and resolves once its readyUrl answers or its log holds readyText.
   * Without a definition, it starts the named process again.
   *
   * @param {string} name
   * @param {{command: string, args: string[], cwd: string, env: object, readyUrl?: string,
   *   readyText?: string}} [definition]
   */
  async start(name, definition = this.#definitions.get(name)) {
    // A restart that is under way during stopAll would otherwise leave its process running.
    if (this.#isStopped) throw new Error(`${name} cannot start after stopAll.`);
    const { command, args, cwd, env } = definition;
    const logDescriptor = fs.openSync(this.getLogPath(name), "a");
    const logOffset = fs.fstatSync(logDescriptor).size;
    const stdio = ["ignore", logDescriptor, logDescriptor];
    const child = spawn(command, args, { cwd, env, stdio, detached: true });
    fs.closeSync(logDescriptor);
    await once(child, "spawn");
    this.#definitions.set(name, definition);
    this.#children.set(name, child);
    child.once("exit", () => {
      signalProcessTree(child, "SIGKILL");
      if (this.#children.get(name) !== child) return;
      this.#children.delete(name);
      this.emit("crash", this.#createExitError(name));
    });
    await waitUntil(() => this.#isReady(name, logOffset), {
      description: `${name} to start; see ${this.getLogPath(name)}`,
      timeoutMs: START_TIMEOUT_MS,
    });
  }

  /** Ends a process with signal, and with SIGKILL if it is still running after a timeout. */
  async kill(name, signal = "SIGKILL") {
    const child = this.#children.get(name);
    if (!child) return;
    this.#children.delete(name);
    const exit = once(child, "exit");
    const timer = setTimeout(() => signalProcessTree(child, "SIGKILL"), STOP_TIMEOUT_MS);
    signalProcessTree(child, signal);
    await exit;
    clearTimeout(timer);
  }

  async restart(name) {
    await this.kill(name);
    await this.start(name);
  }

  async stopAll() {
    this.#isStopped = true;
    await Promise.all([...this.#children.keys()].map((name) => this.kill(name, "SIGTERM")));
  }

  /** For the "exit" event, in which nothing can be awaited. */
  killAllSync() {
    this.#children.forEach((child) => signalProcessTree(child, "SIGKILL"));
  }

  #readLog(name, offset = 0) {
    return fs.readFileSync(this.getLogPath(name)).subarray(offset).toString();
  }

  #createExitError(name) {
    const logTail = this.#readLog(name).split("\n").slice(-LOG_TAIL_LINE_COUNT).join("\n");
    return new Error(`${name} exited. The end of ${this.getLogPath(name)}:\n${logTail}`);
  }

  async #isReady(name, logOffset) {
    if (!this.#children.has(name)) throw this.#createExitError(name);
    const { readyUrl, readyText = "" } = this.#definitions.get(name);
    if (!readyUrl) return this.#readLog(name, logOffset).includes(readyText);
    return createHttpClient(readyUrl)
      .get("")
      .then(
        () => true,
        () => false,
      );
  }
}

module.exports = { ProcessGroup };
