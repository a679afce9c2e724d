import { useState } from "react";
import { useDispatch } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { sendMessage } from "../context/store/thunks/messages";
import { pickPhotos } from "../context/store/thunks/photos";
import { getErrorMessage, getFieldErrorMessage } from "../utils/errorMessages";
import { MAX_MESSAGE_LENGTH, MAX_PHOTO_COUNT } from "../utils/messages";
import { countCharacters } from "../utils/textValidation";
import { EMPTY_DRAFT, useMessageDraft } from "./useMessageDraft";

const OVERSIZED_PHOTO_MESSAGE =
  "A photo was left out. Photos can be up to 15 MB and 50 megapixels.";
const SAVE_FAILED_MESSAGE = "This draft couldn’t be saved. Check that this phone has free storage.";

function hasContent({ body, photos }) {
  return body.trim() !== "" || photos.length > 0;
}

/** Returns the state and actions of a thread's compose box. */
export function useMessageComposer(threadId) {
  const dispatch = useDispatch();
  const services = useServices();
  const { draft, updateDraft, flushDraft, hasSaveFailed } = useMessageDraft(threadId);
  const [actionError, setActionError] = useState(null);
  const characterCount = countCharacters(draft.body);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  const saveError = hasSaveFailed ? SAVE_FAILED_MESSAGE : null;

  function setBody(body) {
    setActionError(null);
    updateDraft(() => ({ body }));
  }

  async function offerCameraSettings() {
    const shouldOpen = await services.confirmAction({
      title: "Camera access is off",
      message: "Allow the camera in Settings, or choose a photo from your library.",
      confirmLabel: "Open Settings",
      cancelLabel: "Not now",
    });
    if (shouldOpen) await services.systemSettings.open();
  }

  function attachPhotos(pickedPhotos, hasOversized) {
    updateDraft(({ photos }) => ({ photos: [...photos, ...pickedPhotos] }));
    flushDraft();
    setActionError(hasOversized ? OVERSIZED_PHOTO_MESSAGE : null);
  }

  async function addPhotos(source) {
    const limit = MAX_PHOTO_COUNT - draft.photos.length;
    if (limit === 0) {
      setActionError(getFieldErrorMessage("attachmentIds", "too_long"));
      return;
    }
    // Android may end the app's process while the camera is open.
    flushDraft();
    try {
      const { photos, isDenied, hasOversized } = await dispatch(
        pickPhotos({ threadId, source, limit }),
      );
      if (isDenied) await offerCameraSettings();
      else attachPhotos(photos, hasOversized);
    } catch {
      setActionError(getErrorMessage({ code: "invalid_image" }));
    }
  }

  async function removePhoto(photo) {
    setActionError(null);
    updateDraft(({ photos }) => ({ photos: photos.filter(({ id }) => id !== photo.id) }));
    flushDraft();
    await services.photos.remove(photo);
  }

  /** Clears the box at once, so that a second tap sends nothing, and restores it on failure. */
  async function sendDraft() {
    const sentDraft = updateDraft(() => EMPTY_DRAFT);
    if (!hasContent(sentDraft)) return;
    setActionError(null);
    try {
      await dispatch(
        sendMessage({ threadId, body: sentDraft.body.trim(), photos: sentDraft.photos }),
      );
      services.haptics.notifySelection();
    } catch (error) {
      updateDraft(({ body, photos }) => ({
        body: sentDraft.body + body,
        photos: [...sentDraft.photos, ...photos],
      }));
      setActionError(getErrorMessage(error));
    }
    flushDraft();
  }

  return {
    body: draft.body,
    photos: draft.photos,
    characterCount,
    canSend: hasContent(draft) && !isTooLong,
    errorMessage: isTooLong ? getFieldErrorMessage("body", "too_long") : (actionError ?? saveError),
    setBody,
    addPhotos,
    removePhoto,
    sendDraft,
  };
}
