import { isPhotoWithinLimits } from "../../../utils/messages";
import { LOOKUP_IDS, saveLookup, selectLookup } from "../lookups";
import { removePhotos } from "../outbox/photos";
import { selectMessageDraft } from "../selectors/messages";
import { createSessionThunk } from "../userSession";
import { saveMessageDraft } from "./messages";

/** Deletes the files of the oversized `photos`, and resolves with the other photos. */
async function removeOversizedPhotos(services, photos) {
  const oversizedPhotos = photos.filter((photo) => !isPhotoWithinLimits(photo));
  await removePhotos(services, oversizedPhotos);
  return photos.filter(isPhotoWithinLimits);
}

/**
 * Opens the camera or the library for `threadId`. Resolves with `{ photos, isDenied, hasOversized }`;
 * `photos` are those within the limits. Android may end the app's process meanwhile, so `threadId`
 * is persisted first, for recoverPickedPhotos.
 */
export function pickPhotos({ threadId, source, limit }) {
  return createSessionThunk(async ({ services, session }) => {
    await saveLookup(session, { id: LOOKUP_IDS.photoPickThreadId, value: threadId });
    const { photos: pickedPhotos, isDenied } = await services.photos.pick({ source, limit });
    const photos = await removeOversizedPhotos(services, pickedPhotos);
    return { photos, isDenied, hasOversized: photos.length < pickedPhotos.length };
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
    const acceptedPhotos = await removeOversizedPhotos(services, pickedPhotos);
    const { body = "", photos: draftPhotos = [] } = selectMessageDraft(getState(), threadId) ?? {};
    const photos = [...draftPhotos, ...acceptedPhotos];
    await dispatch(saveMessageDraft({ threadId, body, photos }));
    return threadId;
  });
}
