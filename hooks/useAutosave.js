import { useCallback, useEffect, useRef, useState } from "react";
import { useDispatch } from "react-redux";

import { useServices } from "../context/ServicesContext";

const SAVE_DELAY_MS = 400;

/**
 * Dispatches the thunk last passed to scheduleSave: after a pause in typing, and at once on unmount,
 * on leaving the foreground and on flushSave(). flushSave never rejects; it sets hasSaveFailed.
 */
export function useAutosave() {
  const dispatch = useDispatch();
  const { appState } = useServices();
  const pendingSaveRef = useRef(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const flushSave = useCallback(async () => {
    if (!pendingSaveRef.current) return;
    const { saveThunk, timer } = pendingSaveRef.current;
    pendingSaveRef.current = null;
    clearTimeout(timer);
    try {
      await dispatch(saveThunk);
      setHasSaveFailed(false);
    } catch {
      setHasSaveFailed(true);
    }
  }, [dispatch]);

  useEffect(() => {
    const unsubscribe = appState.subscribe(flushSave);
    return () => {
      unsubscribe();
      flushSave();
    };
  }, [appState, flushSave]);

  function scheduleSave(saveThunk) {
    clearTimeout(pendingSaveRef.current?.timer);
    pendingSaveRef.current = { saveThunk, timer: setTimeout(flushSave, SAVE_DELAY_MS) };
  }

  return { scheduleSave, flushSave, hasSaveFailed };
}
