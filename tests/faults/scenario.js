import { setTimeout as sleep } from "node:timers/promises";

import { syncChanges } from "../support/launchApp";
import { startPhone } from "./phone";

// One books from a calendar and one is request-only. Both have inspector messaging.
export const AGENCY_IDS = ["riverton", "marlow"];
const PERMIT_COUNT = 12;
const CLOCK_TICK_MS = 250;
/** Makes the server's production intervals pass 20 times as fast. */
const CLOCK_STEP_SECONDS = 5;

/**
 * @typedef {object} Scenario
 * @property {object} stack
 * @property {object} redis
 * @property {object[]} phones Two users who share every permit.
 * @property {Map<string, object>} requests Each submitted request and its changes, by marker.
 * @property {object[]} messages Each message that a phone has accepted.
 * @property {object[]} replies Each reply that staff have written.
 * @property {Set<string>} doubleBookings Each type that has had two open bookings on one record.
 */

/** @returns {Promise<Scenario>} */
export async function createScenario(stack, redis, proxyOptions) {
  const partner = await stack.control.createAccount({ name: "Priya Nair" });
  const records = Array.from({ length: PERMIT_COUNT }, (_, index) => ({
    agencyId: AGENCY_IDS[index % AGENCY_IDS.length],
    kind: "new_home",
    address: `${7000 + index} Quarry Rd`,
    logins: [partner.login],
    inspections: [{ type: "Footing", state: "pass", dayOffset: -2 }],
  }));
  const owner = await stack.control.createAccount({ name: "Sam Lee", records });
  const phones = await Promise.all(
    [owner, partner].map((account) => startPhone(stack, account, proxyOptions)),
  );
  for (const { account, apiSession } of phones) {
    await Promise.all(AGENCY_IDS.map((agencyId) => apiSession.linkAgency(agencyId, account)));
  }
  await Promise.all(phones.map((phone) => phone.dispatch(syncChanges())));

  const history = { requests: new Map(), messages: [], replies: [], doubleBookings: new Set() };
  return { stack, redis, phones, ...history };
}

export function listAgencyRecords({ stack, phones }) {
  return stack.control.listRecords(phones[0].account.login);
}

/** A process that is killed while it exchanges a single-use refresh token loses the link. */
export async function relinkExpiredAgencies({ account, apiSession, listSyncedRows }) {
  const expiredLinks = listSyncedRows("agencyLinks").filter(({ status }) => status === "expired");
  for (const { agencyId } of expiredLinks) {
    await apiSession.linkAgency(agencyId, account);
  }
}

/**
 * Runs `task` on an accelerated clock. The steps are small, because one jump past the resend
 * interval would let the server resend a write before the agency's late commit.
 */
export async function runWithAcceleratedClock({ control }, task) {
  let isRunning = true;
  async function advanceClock() {
    while (isRunning) {
      await control.advanceClock(CLOCK_STEP_SECONDS);
      await sleep(CLOCK_TICK_MS);
    }
  }
  await Promise.all([advanceClock(), task().finally(() => (isRunning = false))]);
}
