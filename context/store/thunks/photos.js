import { isPhotoWithinLimits } from "../../../utils/messages";
import { LOOKUP_IDS, saveLookup, selectLookup } from "../lookups";
import { removePhotos } from "../outbox/photos";
import { selectMessageDraft } from "../selectors/messages";
import { createSessionThunk } from "../userSession";
import { saveMessageDraft } from "./messages";

/**
 * Opens the camera or the library for `threadId`, and resolves as Photos.pick does. Android may end
 * the app's process meanwhile, so `threadId` is persisted first, for recoverPickedPhotos.
 */
export function pickPhotos({ threadId, source, limit }) {
  return createSessionThunk(async ({ services, session }) => {
    await saveLookup(session, { id: LOOKUP_IDS.photoPickThreadId, value: threadId });
    return services.photos.pick({ source, limit });
  });
}

/**
 * Adds the photos of a pick that outlived the previous process to the draft of its thread. Resolves
 * with that thread's id, or with null when there are none.
 */
export function recoverPickedPhotos() {
  return createSessionThunk(async ({ dispatch, getState, services, session }) => {
    await session.cacheLoad;
    const threadId = selectLookup(getState(), LOOKUP_IDS.photoPickThreadId);
    const pickedPhotos = threadId ? await services.photos.recoverPick() : [];
    if (pickedPhotos.length === 0) {
      return null;
    }
    const { body = "", photos: draftPhotos = [] } = selectMessageDraft(getState(), threadId) ?? {};
    const photos = [...draftPhotos, ...pickedPhotos.filter(isPhotoWithinLimits)];
    await dispatch(saveMessageDraft({ threadId, body, photos }));
    const oversizedPhotos = pickedPhotos.filter((photo) => !isPhotoWithinLimits(photo));
    await removePhotos(services, oversizedPhotos);
    return threadId;
  });
}
