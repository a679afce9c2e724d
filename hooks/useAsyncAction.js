import { useRef, useState } from "react";

/**
 * Tracks an async action for a control. run(...args) never rejects: it resolves with whether the
 * action succeeded and keeps a rejection in error. A run during another one is ignored.
 */
export function useAsyncAction(action) {
  const [{ isPending, error }, setState] = useState({ isPending: false, error: null });
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(...args);
      setState({ isPending: false, error: null });
      return true;
    } catch (caughtError) {
      setState({ isPending: false, error: caughtError });
      return false;
    } finally {
      isRunningRef.current = false;
    }
  }

  const clearError = () => setState((state) => ({ ...state, error: null }));

  return { run, isPending, error, clearError };
}
