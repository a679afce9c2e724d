import { useSelector } from "react-redux";

import { selectUnreadCount } from "../context/store/selectors/messages";

/** Returns the number of unread messages across all threads. */
export function useUnreadCount() {
  return useSelector(selectUnreadCount);
}
