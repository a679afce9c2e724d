import { Buffer, File } from "node:buffer";
import { randomUUID } from "node:crypto";

// A 1 x 1 PNG.
const IMAGE_BYTES = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);

/**
 * Returns a Photos gateway. Each pick yields pickCount photos of byteCount bytes; storedIds holds
 * the photos that are in durable storage. recoverPick yields pendingCount photos, once.
 */
export function createFakePhotos() {
  function storePhoto() {
    const id = randomUUID();
    photos.storedIds.add(id);
    return { id, mimeType: "image/png", width: 1, height: 1, byteCount: photos.byteCount };
  }

  const photos = {
    isCameraDenied: false,
    pickCount: 1,
    pendingCount: 0,
    byteCount: IMAGE_BYTES.length,
    storedIds: new Set(),

    async pick({ source, limit }) {
      const isDenied = source === "camera" && photos.isCameraDenied;
      const length = isDenied ? 0 : Math.min(photos.pickCount, limit);
      return { photos: Array.from({ length }, storePhoto), isDenied };
    },
    async recoverPick() {
      const length = photos.pendingCount;
      photos.pendingCount = 0;
      return Array.from({ length }, storePhoto);
    },
    getUri: ({ id }) => `file:///unsent-photos/${id}.png`,
    createFormPart: async ({ id, mimeType }) =>
      new File([IMAGE_BYTES], `${id}.png`, { type: mimeType }),
    async remove({ id }) {
      photos.storedIds.delete(id);
    },
    async clearCache() {},
  };
  return photos;
}
