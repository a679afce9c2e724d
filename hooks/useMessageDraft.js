import { useCallback, useEffect, useRef, useState } from "react";
import { useDispatch, useStore } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { selectMessageDraft } from "../context/store/selectors/messages";
import { saveMessageDraft } from "../context/store/thunks/messages";

const SAVE_DELAY_MS = 400;

export const EMPTY_DRAFT = { body: "", photos: [] };

/**
 * Returns a thread's `{ body, photos }` draft and updateDraft(getChanges). The draft is persisted
 * after a pause in typing, on unmount, on leaving the foreground, and on flushDraft().
 */
export function useMessageDraft(threadId) {
  const dispatch = useDispatch();
  const store = useStore();
  const { appState } = useServices();
  const [draft, setDraft] = useState(
    () => selectMessageDraft(store.getState(), threadId) ?? EMPTY_DRAFT,
  );
  const latestDraftRef = useRef(draft);
  const timerRef = useRef(null);

  const flushDraft = useCallback(() => {
    if (timerRef.current === null) return;
    clearTimeout(timerRef.current);
    timerRef.current = null;
    const { body, photos } = latestDraftRef.current;
    // The write fails after sign-out, which unmounts the thread and has no draft to keep.
    dispatch(saveMessageDraft({ threadId, body, photos })).catch(() => {});
  }, [dispatch, threadId]);

  useEffect(() => flushDraft, [flushDraft]);
  useEffect(() => appState.subscribe(flushDraft), [appState, flushDraft]);

  /** Returns the draft as it was before the change. */
  function updateDraft(getChanges) {
    const previousDraft = latestDraftRef.current;
    latestDraftRef.current = { ...previousDraft, ...getChanges(previousDraft) };
    setDraft(latestDraftRef.current);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(flushDraft, SAVE_DELAY_MS);
    return previousDraft;
  }

  return { draft, updateDraft, flushDraft };
}
