import { useSelector } from "react-redux";

import { selectInspectorThreadId } from "../context/store/selectors/threadSummaries";
import { useOpenThread } from "./useOpenThread";

/**
 * Returns the "Message inspector" action for inspection, which may be undefined. hasThread is false
 * until an inspector is assigned, and where the agency has messaging off.
 */
export function useInspectorThread(inspection) {
  const openThread = useOpenThread();
  const threadId = useSelector((state) => inspection && selectInspectorThreadId(state, inspection));

  return { hasThread: Boolean(threadId), openInspectorThread: () => openThread(threadId) };
}
