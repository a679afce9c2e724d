import { setTimeout as sleep } from "node:timers/promises";

import { selectOutboxCounts } from "../../context/store/selectors/outbox";
import { ignoreError } from "../../context/store/promises";
import { waitUntil } from "../../dev/scripts/waitUntil";
import { FAULTS } from "./faults";
import { INSPECTION_OPERATIONS } from "./inspectionOperations";
import { MESSAGE_OPERATIONS } from "./messageOperations";
import { createRandom, generateSchedule } from "./random";
import { relinkExpiredAgencies } from "./scenario";

/** `run(step)` resolves with false, and is not counted, if the state offers it no target. */
const OPERATIONS = { ...INSPECTION_OPERATIONS, ...MESSAGE_OPERATIONS };
const OPERATION_INTERVAL_MS = 80;
const OPERATIONS_PER_FAULT = 3;
const MAX_OUTBOX_COUNT = 12;
const BACKPRESSURE_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL = 100;

export const countOutboxItems = (phone) => phone.select(selectOutboxCounts).totalCount;

/** Acts as the user opening the app, which syncs and resumes stalled outbox items. */
export async function resumePhone(phone) {
  // The API may be restarting; the next call tries again.
  await relinkExpiredAgencies(phone).catch(ignoreError);
  phone.services.appState.setActive(true);
}

/** Keeps operations from piling up in an outbox, where no server fault would reach them. */
function waitForOutboxCapacity(phone) {
  return waitUntil(
    async () => countOutboxItems(phone) < MAX_OUTBOX_COUNT || (await resumePhone(phone)),
    {
      description: `${phone.account.name}'s outbox to drain`,
      timeoutMs: BACKPRESSURE_TIMEOUT_MS,
      intervalMs: 500,
    },
  );
}

/**
 * Runs `operationCount` operations between faults, and resolves with the count of each kind once
 * every outage has ended. The seed fixes the schedule, but not how the processes interleave.
 */
export async function runWorkload(scenario, { seed, operationCount }) {
  const operationSchedule = generateSchedule(createRandom(`${seed}:operations`), OPERATIONS);
  const faultSchedule = generateSchedule(createRandom(`${seed}:faults`), FAULTS);
  const counts = { operations: {}, faults: {} };
  const taskErrors = [];
  const tasks = [];
  const unavailableResources = new Set();

  const startTask = (task) => tasks.push(task.catch((error) => taskErrors.push(error)));
  const incrementCount = (group, name) => (group[name] = (group[name] ?? 0) + 1);

  function createStep(name) {
    const random = createRandom(`${seed}:${name}`);
    const phone = random.pickItem(scenario.phones);
    return { scenario, random, phone, startTask, marker: `(${name})` };
  }

  async function runOperation(step) {
    await waitForOutboxCapacity(step.phone);
    while (true) {
      const [name, { run }] = operationSchedule.next().value;
      if (await run(step)) {
        return incrementCount(counts.operations, name);
      }
    }
  }

  async function injectFault(step) {
    const [name, { inject, getResource, runOutage }] = faultSchedule.next().value;
    const resource = getResource?.(step);
    if (unavailableResources.has(resource)) {
      return;
    }
    incrementCount(counts.faults, name);
    if (inject) {
      await inject(step);
    } else {
      unavailableResources.add(resource);
      startTask(runOutage(step).finally(() => unavailableResources.delete(resource)));
    }
  }

  try {
    for (let index = 1; index <= operationCount && taskErrors.length === 0; index++) {
      await runOperation(createStep(`operation ${index}`));
      await sleep(OPERATION_INTERVAL_MS);
      if (index % OPERATIONS_PER_FAULT === 0) {
        await injectFault(createStep(`fault ${index}`));
      }
      if (index % PROGRESS_INTERVAL === 0) {
        console.log(`${index} of ${operationCount} operations`);
        await Promise.all(scenario.phones.map(resumePhone));
      }
    }
  } finally {
    await Promise.all(tasks);
  }
  if (taskErrors.length > 0) {
    throw taskErrors[0];
  }
  return counts;
}
