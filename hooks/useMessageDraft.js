import { useRef, useState } from "react";
import { useStore } from "react-redux";

import { selectMessageDraft } from "../context/store/selectors/messages";
import { saveMessageDraft } from "../context/store/thunks/messages";
import { useAutosave } from "./useAutosave";

export const EMPTY_DRAFT = { body: "", photos: [] };

/** Returns a thread's `{ body, photos }` draft and updateDraft(getChanges), which autosaves it. */
export function useMessageDraft(threadId) {
  const store = useStore();
  const { scheduleSave, flushSave, hasSaveFailed } = useAutosave();
  const [draft, setDraft] = useState(
    () => selectMessageDraft(store.getState(), threadId) ?? EMPTY_DRAFT,
  );
  const latestDraftRef = useRef(draft);

  /** Returns the draft as it was before the change. */
  function updateDraft(getChanges) {
    const previousDraft = latestDraftRef.current;
    const nextDraft = { ...previousDraft, ...getChanges(previousDraft) };
    latestDraftRef.current = nextDraft;
    setDraft(nextDraft);
    scheduleSave(saveMessageDraft({ ...nextDraft, threadId }));
    return previousDraft;
  }

  return { draft, updateDraft, flushDraft: flushSave, hasSaveFailed };
}
