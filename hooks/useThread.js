import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { selectAgencyLink } from "../context/store/selectors/agencies";
import { selectThreadMessages, selectUnreadMessages } from "../context/store/selectors/messages";
import { isThreadWritable, selectThreadGraph } from "../context/store/selectors/threadSummaries";
import {
  discardMessage,
  markThreadRead,
  retryMessage,
  setVisibleThread,
} from "../context/store/thunks/messages";
import { getErrorMessage } from "../utils/errorMessages";
import { useIsAppActive } from "./useIsAppActive";

/** While the user can see the thread, its messages are marked as read and raise no notification. */
function useThreadVisibility(threadId, onError) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const unreadCount = useSelector((state) => selectUnreadMessages(state, threadId).length);

  useEffect(() => {
    if (!isVisible) return undefined;
    dispatch(setVisibleThread(threadId));
    return () => dispatch(setVisibleThread(null));
  }, [dispatch, threadId, isVisible]);

  useEffect(() => {
    if (isVisible && unreadCount > 0) dispatch(markThreadRead(threadId)).catch(onError);
  }, [dispatch, threadId, isVisible, unreadCount, onError]);
}

/** Returns a thread with its messages and their actions. threadGraph is undefined if not cached. */
export function useThread(threadId) {
  const dispatch = useDispatch();
  const { confirmAction } = useServices();
  const threadGraph = useSelector((state) => selectThreadGraph(state, threadId));
  const messages = useSelector((state) => selectThreadMessages(state, threadId));
  const link = useSelector((state) => selectAgencyLink(state, threadGraph?.agency.id));
  const [error, setError] = useState(null);
  useThreadVisibility(threadId, setError);

  const retrySend = useCallback(
    (message) => {
      setError(null);
      dispatch(retryMessage(message.id)).catch(setError);
    },
    [dispatch],
  );

  const confirmDeletion = useCallback(
    async (message) => {
      const isConfirmed = await confirmAction({
        title: "Delete this message?",
        message: "It will be removed and won’t be tried again.",
        confirmLabel: "Delete",
        isDestructive: true,
      });
      if (!isConfirmed) return;
      setError(null);
      dispatch(discardMessage(message.id)).catch(setError);
    },
    [dispatch, confirmAction],
  );

  return {
    threadGraph,
    messages,
    isWritable: Boolean(threadGraph) && isThreadWritable(threadGraph),
    link,
    errorMessage: error && getErrorMessage(error),
    retrySend,
    confirmDeletion,
  };
}
