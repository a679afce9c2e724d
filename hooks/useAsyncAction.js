import { useRef, useState } from "react";

import { getErrorMessage } from "../utils/errorMessages";

const IDLE_STATE = { isPending: false, errorMessage: null };

/**
 * Tracks an async action for a control. run(...args) never rejects: it resolves with whether the
 * action succeeded and sets errorMessage on a rejection. A run during another one is ignored.
 */
export function useAsyncAction(action) {
  const [state, setState] = useState(IDLE_STATE);
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setState({ isPending: true, errorMessage: null });
    try {
      await action(...args);
      setState(IDLE_STATE);
      return true;
    } catch (error) {
      setState({ isPending: false, errorMessage: getErrorMessage(error) });
      return false;
    } finally {
      isRunningRef.current = false;
    }
  }

  const clearError = () => setState((current) => ({ ...current, errorMessage: null }));

  return { ...state, run, clearError };
}
