import { useSelector } from "react-redux";

import { selectOutboxCounts } from "../context/store/selectors/outbox";
import { selectIsOnline } from "../context/store/selectors/session";

/** Returns isOnline and outboxCounts, the counts of what is sent on reconnect. */
export function useOfflineStatus() {
  return { isOnline: useSelector(selectIsOnline), outboxCounts: useSelector(selectOutboxCounts) };
}
