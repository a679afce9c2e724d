import { useSelector } from "react-redux";

import { selectToday } from "../context/store/selectors/today";
import { useNow } from "./useNow";

/** Returns todayVisits, tomorrowVisits and attentionItems across all agencies. */
export function useToday() {
  const now = useNow();

  return useSelector((state) => selectToday(state, now));
}
