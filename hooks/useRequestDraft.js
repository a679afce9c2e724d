import { useCallback, useEffect, useRef, useState } from "react";
import { useDispatch } from "react-redux";

import { saveDraft } from "../context/store/thunks/inspectionRequests";
import { useIsAppActive } from "./useIsAppActive";

const SAVE_DELAY_MS = 400;

/**
 * Stores the request form as the draft with id: after a pause in typing, and at once when the
 * screen closes or the app leaves the foreground. flushDraft resolves when nothing is left to save.
 */
export function useRequestDraft(id) {
  const dispatch = useDispatch();
  const isAppActive = useIsAppActive();
  const pendingSaveRef = useRef(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const flushDraft = useCallback(async () => {
    if (!pendingSaveRef.current) return;
    const { values, timer } = pendingSaveRef.current;
    pendingSaveRef.current = null;
    clearTimeout(timer);
    try {
      await dispatch(saveDraft({ ...values, id, type: values.types[0] ?? null }));
      setHasSaveFailed(false);
    } catch {
      setHasSaveFailed(true);
    }
  }, [dispatch, id]);

  useEffect(() => () => void flushDraft(), [flushDraft, isAppActive]);

  function scheduleDraft(values) {
    clearTimeout(pendingSaveRef.current?.timer);
    pendingSaveRef.current = { values, timer: setTimeout(flushDraft, SAVE_DELAY_MS) };
  }

  return { scheduleDraft, flushDraft, hasSaveFailed };
}
