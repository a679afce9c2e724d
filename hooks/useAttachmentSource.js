import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { selectIsOnline } from "../context/store/selectors/session";
import { getAttachmentSource } from "../context/store/thunks/messages";

/**
 * Returns the expo-image source of an attachment, and a status of "loading", "loaded" or "failed".
 * One with isLocal is read from the device. A failed one is requested again on reconnect.
 */
export function useAttachmentSource({ id, isLocal }, isThumbnail) {
  const dispatch = useDispatch();
  const { photos } = useServices();
  const uri = isLocal ? photos.getUri({ id }) : null;
  const isOnline = useSelector(selectIsOnline);
  const [{ source, status }, setImage] = useState({ source: null, status: "loading" });
  const setStatus = (nextStatus) => setImage((image) => ({ ...image, status: nextStatus }));

  useEffect(() => {
    let isCurrent = true;
    const request = uri
      ? Promise.resolve({ uri })
      : dispatch(getAttachmentSource({ attachmentId: id, isThumbnail }));
    request.then(
      (nextSource) =>
        isCurrent &&
        setImage((image) =>
          image.status === "loaded" ? image : { source: nextSource, status: "loading" },
        ),
      () => isCurrent && setImage({ source: null, status: "failed" }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, uri, isThumbnail, isOnline]);

  return {
    source,
    status,
    markLoaded: () => setStatus("loaded"),
    markFailed: () => setStatus("failed"),
  };
}
