import { randomUUID } from "expo-crypto";
import { launchImageLibraryAsync } from "expo-image-picker";

const PHOTO_KEY_PREFIX = "photo:";
// Keeps a message's photos within the localStorage quota.
const MAX_PHOTO_WIDTH = 1000;

export const fakeTokenStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

async function storeAsset({ file }) {
  const bitmap = await createImageBitmap(file);
  const width = Math.min(bitmap.width, MAX_PHOTO_WIDTH);
  const height = Math.round((bitmap.height * width) / bitmap.width);
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  canvas.getContext("2d").drawImage(bitmap, 0, 0, width, height);

  const id = randomUUID();
  localStorage.setItem(PHOTO_KEY_PREFIX + id, canvas.toDataURL("image/jpeg", 0.7));
  return { id, mimeType: "image/jpeg", width, height, byteCount: file.size };
}

function getUri({ id }) {
  return localStorage.getItem(PHOTO_KEY_PREFIX + id);
}

/** Both photo sources open the browser's file chooser. */
export const fakePhotos = {
  async pick({ limit }) {
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: true });
    const photos = await Promise.all((assets ?? []).slice(0, limit).map(storeAsset));
    return { photos, isDenied: false };
  },
  recoverPick: async () => [],
  getUri,
  async createFormPart(photo) {
    const blob = await (await fetch(getUri(photo))).blob();
    return new File([blob], `${photo.id}.jpg`, { type: photo.mimeType });
  },
  remove: async ({ id }) => localStorage.removeItem(PHOTO_KEY_PREFIX + id),
  async clearCache() {},
};
