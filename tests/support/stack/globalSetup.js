const { startStack } = require("../../../dev/scripts/stack/startStack");
const { SERVER_SETTINGS, STACK_ADDRESSES_VARIABLE, START_TIME } = require("./settings");

/** Starts one stack for the whole run. STACK_WEB_PROCESS_COUNT and STACK_WORKER_COUNT scale it. */
module.exports = async function startTestStack() {
  const stack = await startStack({
    startTime: START_TIME,
    settings: SERVER_SETTINGS,
    webProcessCount: Number(process.env.STACK_WEB_PROCESS_COUNT ?? 2),
    workerCount: Number(process.env.STACK_WORKER_COUNT ?? 2),
  });
  stack.processes.on("crash", (error) => console.error(error.message));
  console.log(`\nThe stack's logs are in ${stack.processes.logDirectory}`);
  // The phones are in another zone than the agencies that the tests book with.
  process.env.TZ = "America/New_York";
  globalThis.testStack = stack;
  process.env[STACK_ADDRESSES_VARIABLE] = JSON.stringify(stack.addresses);
};
