const path = require("node:path");
const testLogins = require("../testLogins.json");
const { seedTestLogins } = require("./seed");
const { startStack } = require("./stack/startStack");

// Short, so that a change on the staff page shows in the app within seconds.
const POLL_SETTINGS = {
  POLL_INSPECTION_DAY_SECONDS: 10,
  POLL_OPEN_SECONDS: 10,
  POLL_IDLE_SECONDS: 120,
  POLL_LINK_SECONDS: 120,
  POLL_RETRY_SECONDS: 15,
};

function formatRows(rows) {
  const labelWidth = Math.max(...rows.map(([label]) => label.length));
  return rows.map(([label, value]) => `  ${label.padEnd(labelWidth)}  ${value}`).join("\n");
}

function printSummary(stack, { metroTargets, startTime }) {
  const previewUrl = stack.previewUrl + (startTime ? `?now=${encodeURIComponent(startTime)}` : "");
  const addressRows = [
    ...(metroTargets.includes("phone") ? [["Phone (Expo Go)", stack.phoneUrl]] : []),
    ...(metroTargets.includes("preview") ? [["Browser preview", previewUrl]] : []),
    ["API", stack.apiUrl],
    ["Agency staff page", `${stack.fakesUrl}/staff`],
    ["Mail inbox", `${stack.fakesUrl}/inbox`],
    ["Logs", path.relative(process.cwd(), stack.processes.logDirectory)],
  ];
  const loginRows = testLogins.map(({ email, description }) => [email, description]);
  console.log(`\nGreentag is running (process ${process.pid}). Ctrl-C stops everything.\n`);
  console.log(formatRows(addressRows));
  console.log("\nTest logins (one tap on the sign-in screen; codes arrive in the mail inbox):\n");
  console.log(`${formatRows(loginRows)}\n`);
}

/** Starts and seeds a stack, and prints its addresses. It runs until a signal or a crash. */
async function serveStack(options) {
  console.log("Starting the server and the fakes...");
  const stack = await startStack({ ...options, settings: POLL_SETTINGS });
  async function exitWithError(error) {
    console.error(error.message);
    await stack.stop();
    process.exit(1);
  }
  stack.processes.once("crash", exitWithError);
  console.log("Linking the test logins' agencies...");
  await seedTestLogins(stack).catch(exitWithError);
  printSummary(stack, options);
}

module.exports = { serveStack };
