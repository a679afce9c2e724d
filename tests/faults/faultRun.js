import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { CACHE_DIRECTORY } from "../../dev/scripts/paths";
import { startStack } from "../../dev/scripts/stack/startStack";
import { START_TIME } from "../support/stack/settings";
import { auditScenario } from "./audit";
import { clearFaults, WORKER_COUNT } from "./faults";
import { verifyRedisRecovery } from "./redisRecovery";
import { startRedisServer } from "./redisServer";
import { formatReport } from "./report";
import { createScenario, runWithAcceleratedClock } from "./scenario";
import { countOutboxItems, resumePhone, runWorkload } from "./workload";

// These two are in real time. Every other interval has its default, on the accelerated clock.
const SERVER_SETTINGS = { ACCELA_TIMEOUT_SECONDS: 3, AGENCY_WRITE_RESUME_INTERVAL_SECONDS: 1 };
const SETTLE_TIMEOUT_MS = 180_000;
const AUDIT_TIMEOUT_MS = 45_000;
const CHECK_INTERVAL_MS = 1000;
/** Longer than the poll interval of any permit in the run. */
const FINAL_POLL_SECONDS = 3700;

/** Resolves when `isDone` resolves with true, or after `timeoutMs`; the audit reports the rest. */
async function repeatUntilDone(isDone, timeoutMs) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone()) && Date.now() < deadline) {
    await sleep(CHECK_INTERVAL_MS);
  }
}

/** The outbox is read first, so that an item that has left it is in the server's lists. */
async function isPhoneSettled(phone) {
  await resumePhone(phone);
  if (countOutboxItems(phone) > 0) {
    return false;
  }
  const inspections = await phone.apiSession.listEntities("inspections");
  const messages = await phone.apiSession.listEntities("messages");
  return (
    inspections.every(
      ({ syncState, pendingAction }) => syncState !== "pending" && !pendingAction,
    ) && messages.every(({ state }) => state !== "sending")
  );
}

function waitForDeliveries({ phones }) {
  const isSettled = async () => (await Promise.all(phones.map(isPhoneSettled))).every(Boolean);
  return repeatUntilDone(isSettled, SETTLE_TIMEOUT_MS);
}

/** Audits until the last polls have brought what is missing. A duplicate is final. */
async function auditAfterFinalPoll(scenario) {
  let findings;
  await scenario.stack.control.advanceClock(FINAL_POLL_SECONDS);
  await repeatUntilDone(async () => {
    findings = await auditScenario(scenario);
    return findings.every(({ category }) => category === "duplicated");
  }, AUDIT_TIMEOUT_MS);
  return findings;
}

async function runScenario(scenario, options) {
  const { stack, redis } = scenario;
  const result = { scenario, seed: options.seed };
  await verifyRedisRecovery(scenario, redis.runWhileKilled);
  await verifyRedisRecovery(scenario, redis.runWhileSuspended);
  console.log("The API served requests without Redis; beat, workers and sockets recovered.");

  await runWithAcceleratedClock(stack, async () => {
    result.counts = await runWorkload(scenario, options);
    result.unmatchedFaultCount = await clearFaults(scenario);
    console.log("Faults have stopped; waiting for the last deliveries.");
    await waitForDeliveries(scenario);
  });
  result.findings = await auditAfterFinalPoll(scenario);
  const serverErrors = scenario.phones.flatMap(({ proxy }) => proxy.serverErrors);
  result.findings.push(...serverErrors.map((description) => ({ category: "error", description })));
  return { report: formatReport(result), hasPassed: result.findings.length === 0 };
}

/** Prints the report, and resolves with whether the run had no finding. */
export async function runFaultTest(options) {
  const logDirectory = path.join(CACHE_DIRECTORY, "logs", `faults-${process.pid}`);
  console.log(`Seed ${options.seed}, ${options.operationCount} operations. Logs: ${logDirectory}`);
  const redis = await startRedisServer(path.join(logDirectory, "redis"));
  const stack = await startStack({
    startTime: START_TIME,
    settings: { ...SERVER_SETTINGS, REDIS_URL: redis.url },
    logDirectory: path.join(logDirectory, "stack"),
    webProcessCount: 2,
    workerCount: WORKER_COUNT,
  });
  const crash = new Promise((resolve, reject) => stack.processes.once("crash", reject));
  let scenario;
  try {
    scenario = await createScenario(stack, redis, options);
    const { report, hasPassed } = await Promise.race([runScenario(scenario, options), crash]);
    console.log(report);
    return hasPassed;
  } finally {
    await Promise.all(scenario?.phones.map((phone) => phone.stop()) ?? []);
    await stack.stop();
    await redis.stop();
  }
}
