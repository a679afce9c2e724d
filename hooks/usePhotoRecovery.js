import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { ignoreError } from "../context/store/promises";
import { recoverPickedPhotos } from "../context/store/thunks/photos";
import { useOpenThread } from "./useOpenThread";

/** Reopens the thread whose camera or photo library was open when Android ended the process. */
export function usePhotoRecovery() {
  const dispatch = useDispatch();
  const openThread = useOpenThread();

  useEffect(() => {
    dispatch(recoverPickedPhotos()).then((threadId) => {
      if (threadId) openThread(threadId);
    }, ignoreError);
  }, [dispatch, openThread]);
}
