import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import * as ImagePicker from "expo-image-picker";

/**
 * A picked photo in durable storage; plain JSON, so it can be persisted. It holds no URI, because
 * the app's directory moves when iOS updates the app.
 *
 * @typedef {object} Photo
 * @property {string} id A UUID, used as the attachment id.
 * @property {string} mimeType
 * @property {number} width
 * @property {number} height
 * @property {number} byteCount
 */

/**
 * @typedef {object} Photos
 * @property {(options: {source: "camera" | "library", limit: number}) =>
 *   Promise<{photos: Photo[], isDenied: boolean}>} pick photos is empty if the user cancelled or
 *   the camera permission is denied.
 * @property {() => Promise<Photo[]>} recoverPick Resolves, once, with the photos of a pick during
 *   which Android ended the app's process; otherwise with none.
 * @property {(photo: {id: string}) => string} getUri
 * @property {(photo: Photo) => Promise<object>} createFormPart The value for FormData.append.
 * @property {(photo: {id: string}) => Promise<void>} remove Call it once the photo is sent or discarded.
 * @property {() => Promise<void>} clearCache Deletes the downloaded attachments.
 */

const PICKER_OPTIONS = {
  mediaTypes: ["images"],
  quality: 0.7,
  // Without this an iPhone returns the HEIC original, which the picker does not compress.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function getPhotoDirectory() {
  return new Directory(Paths.document, "unsent-photos");
}

function getPhotoFile({ id }) {
  return new File(getPhotoDirectory(), `${id}.jpg`);
}

/** The picker writes to the cache directory, which the system may clear before the photo is sent. */
async function storeAsset({ uri, width, height, mimeType }) {
  const id = randomUUID();
  const file = getPhotoFile({ id });
  getPhotoDirectory().create({ idempotent: true });
  await new File(uri).copy(file);
  return { id, mimeType: mimeType ?? "image/jpeg", width, height, byteCount: file.size };
}

async function pick({ source, limit }) {
  if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { photos: [], isDenied: true };
  }
  // The system photo picker needs no permission.
  const result = await (source === "camera"
    ? ImagePicker.launchCameraAsync(PICKER_OPTIONS)
    : ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      }));
  const assets = result.canceled ? [] : result.assets.slice(0, limit);
  return { photos: await Promise.all(assets.map(storeAsset)), isDenied: false };
}

async function recoverPick() {
  const result = await ImagePicker.getPendingResultAsync();
  return Promise.all((result?.assets ?? []).map(storeAsset));
}

/** @type {Photos} */
export const photos = {
  pick,
  recoverPick,
  getUri: (photo) => getPhotoFile(photo).uri,
  async createFormPart(photo) {
    const { uri, name } = getPhotoFile(photo);
    return { uri, name, type: photo.mimeType };
  },
  async remove(photo) {
    const file = getPhotoFile(photo);
    if (file.exists) {
      file.delete();
    }
  },
  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
