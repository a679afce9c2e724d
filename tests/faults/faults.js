import { setTimeout as sleep } from "node:timers/promises";

import { ignoreError } from "../../context/store/promises";
import { waitUntil } from "../../dev/scripts/waitUntil";

export const WORKER_COUNT = 2;
const CALL_TIMEOUT_MS = 5000;

/** @param {import("./apiProxy").ProxyFault} fault */
const createProxyFault = (weight, fault) => ({
  weight,
  inject: ({ phone }) => phone.proxy.addFault(fault),
});

/** `delayRange` is in seconds of the accelerated clock. */
const createAgencyFault = (weight, kind, operation, delayRange = [5, 30]) => ({
  weight,
  inject({ scenario, random }) {
    const delaySeconds = random.drawInteger(...delayRange);
    return scenario.stack.control.addFault({ kind, operation, delaySeconds });
  },
});

/**
 * An outage lasts while further operations run. `getResource` names what it takes down; it is
 * skipped if that is down already.
 */
const createOutage = (weight, getResource, runOutage) => ({ weight, getResource, runOutage });
const waitRandomDuration = (random) => sleep(random.drawInteger(1000, 5000));

async function disconnectPhone({ phone, random }) {
  // Otherwise the device reports a connection, as on a weak signal, and requests fail.
  const isReported = random.drawBoolean(0.6);
  phone.proxy.setReachable(false);
  phone.services.connectivity.setOnline(!isReported);
  await waitRandomDuration(random);
  phone.proxy.setReachable(true);
  phone.services.connectivity.setOnline(true);
}

// The lower bound is past the server's timeout, and the upper one within Accela's 225 seconds.
const LATE_DELAY_RANGE = [80, 180];

/** Kills `processName` while the agency holds back a call of `operation`, if one comes in time. */
async function restartDuringCall({ scenario, random }, processName, operation) {
  const { control, processes } = scenario.stack;
  const kind = random.pickItem(["late_commit", "late_response"]);
  await control.addFault({
    kind,
    operation,
    delaySeconds: random.drawInteger(...LATE_DELAY_RANGE),
  });
  const isMatched = async () =>
    (await control.getTraffic()).faults.every((fault) => fault.operation !== operation);
  await waitUntil(isMatched, { timeoutMs: CALL_TIMEOUT_MS }).catch(ignoreError);
  await processes.restart(processName);
}

export const FAULTS = {
  lostResponse: createProxyFault(5, { isForwarded: true }),
  lostSyncResponse: createProxyFault(1, { isForwarded: true, pathPattern: /^\/sync/ }),
  lostRefreshResponse: createProxyFault(1, { isForwarded: true, pathPattern: /^\/auth\/refresh/ }),
  api429: createProxyFault(1, { isForwarded: false, status: 429 }),
  api500: createProxyFault(1, { isForwarded: false, status: 500 }),
  api500AfterCommit: createProxyFault(2, { isForwarded: true, status: 500 }),
  expiredAppToken: { weight: 1, inject: ({ phone }) => phone.proxy.expireAccessToken() },
  appRestart: { weight: 3, inject: ({ phone }) => phone.restartApp() },
  offline: createOutage(2, ({ phone }) => phone, disconnectPhone),

  agencyLateResponse: createAgencyFault(2, "late_response", "write", LATE_DELAY_RANGE),
  agencyLateCommit: createAgencyFault(2, "late_commit", "write", LATE_DELAY_RANGE),
  agency429: createAgencyFault(1, "rate_limit", "write"),
  agencyRead429: createAgencyFault(1, "rate_limit", "list_inspections"),
  agencyRead503: createAgencyFault(1, "unavailable", "list_inspections"),
  agency500: createAgencyFault(1, "connection_failure", "write"),
  agency500AfterCommit: createAgencyFault(2, "error_after_commit", "write"),
  agencyRefusal: createAgencyFault(2, "refusal", "write"),
  expiredAgencyToken: {
    weight: 1,
    inject: ({ scenario, phone }) =>
      scenario.stack.control.expireTokens({ login: phone.account.login }),
  },

  killedWorker: createOutage(
    1,
    () => "worker",
    (step) =>
      restartDuringCall(
        step,
        `worker-${step.random.drawInteger(1, WORKER_COUNT)}`,
        "create_comments",
      ),
  ),
  killedWebProcess: createOutage(
    1,
    () => "api",
    (step) => restartDuringCall(step, "api", "schedule"),
  ),
  redisDown: createOutage(
    1,
    () => "redis",
    ({ scenario: { redis }, random }) =>
      random.pickItem([redis.runWhileKilled, redis.runWhileSuspended])(() =>
        waitRandomDuration(random),
      ),
  ),
};

/** Disarms the remaining faults, and resolves with how many of them no call has matched. */
export async function clearFaults({ stack, phones }) {
  const { faults } = await stack.control.getTraffic();
  await stack.control.clearFaults();
  return phones.reduce((count, { proxy }) => count + proxy.clearFaults(), faults.length);
}
