const POLL_INTERVAL_MS = 5;

afterEach(() => {
  globalThis.setTimeout.mockRestore?.();
  globalThis.clearTimeout.mockRestore?.();
});

/** Resolves once `getValue()` is truthy, with that value. The test's timeout bounds the wait. */
export async function waitUntil(getValue) {
  while (!getValue()) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return getValue();
}

/**
 * Holds every timer whose delay is in `delaysMs` until the test fires it. Other timers stay real,
 * which Jest's fake timers would not allow beside real sockets.
 */
export function holdTimers(delaysMs) {
  const { setTimeout: setRealTimeout, clearTimeout: clearRealTimeout } = globalThis;
  const heldTimers = new Set();

  jest.spyOn(globalThis, "setTimeout").mockImplementation((callback, delayMs, ...parameters) => {
    if (!delaysMs.includes(delayMs)) {
      return setRealTimeout(callback, delayMs, ...parameters);
    }
    const timer = { callback, delayMs };
    heldTimers.add(timer);
    return timer;
  });
  jest.spyOn(globalThis, "clearTimeout").mockImplementation((timer) => {
    if (!heldTimers.delete(timer)) {
      clearRealTimeout(timer);
    }
  });

  const findTimer = (delayMs) => [...heldTimers].find((timer) => timer.delayMs === delayMs);

  return {
    getPendingDelays: () => [...heldTimers].map((timer) => timer.delayMs),
    /** Waits until a timer of `delayMs` is pending, and fires it. */
    async fire(delayMs) {
      const timer = await waitUntil(() => findTimer(delayMs));
      heldTimers.delete(timer);
      timer.callback();
    },
  };
}
