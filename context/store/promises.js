/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs, signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, signal.aborted ? 0 : delayMs);
    signal.addEventListener("abort", finishWait);

    function finishWait() {
      clearTimeout(timer);
      signal.removeEventListener("abort", finishWait);
      resolve();
    }
  });
}

/**
 * Returns a function that runs a task unless one is running. Calls made during a run share one
 * further run after it, so each caller's promise belongs to a run that started after its call.
 */
export function createCoalescer() {
  let currentRun = null;
  let nextRun = null;

  function startRun(task) {
    nextRun = null;
    currentRun = Promise.resolve()
      .then(task)
      .finally(() => {
        currentRun = null;
      });
    return currentRun;
  }

  return function runCoalesced(task) {
    if (nextRun === null && currentRun !== null) {
      nextRun = currentRun.catch(ignoreError).then(() => startRun(task));
    }
    return nextRun ?? startRun(task);
  };
}

/** The rejection handler of best-effort work, whose failure is shown or retried elsewhere. */
export function ignoreError() {}
