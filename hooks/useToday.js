import { useSelector } from "react-redux";

import { selectIsCacheLoaded } from "../context/store/selectors/session";
import { selectToday } from "../context/store/selectors/today";
import { useNow } from "./useNow";

/**
 * Returns the visits and attentionItems of selectToday across all agencies. isComplete is false
 * for a moment after a cold start, while they cover only the first projects.
 */
export function useToday() {
  const now = useNow();
  const today = useSelector((state) => selectToday(state, now));

  return { ...today, isComplete: useSelector(selectIsCacheLoaded) };
}
