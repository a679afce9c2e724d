import { useCallback, useSyncExternalStore } from "react";

import { useServices } from "../context/ServicesContext";
import { MINUTE_MS } from "../utils/dates";

const CHECK_INTERVAL_MS = 5_000;

function subscribeToClock(onChange) {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * Returns the current time in epoch milliseconds, rounded down to the minute, and re-renders when
 * the minute changes. All callers get the same value, so it can key a shared memoized selector.
 */
export function useNow() {
  const { clock } = useServices();
  const getCurrentMinute = useCallback(
    () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS,
    [clock],
  );

  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
