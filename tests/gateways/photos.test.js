import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";

import { photos } from "../../gateways/photos";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-image-picker", () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

/** Picks one library photo, which the picker leaves in the cache directory. */
async function pickCachedPhoto() {
  const cachedFile = new File(Paths.cache, "picked.jpg");
  cachedFile.write("jpeg bytes");
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: cachedFile.uri, width: 40, height: 30, mimeType: "image/jpeg" }],
  });
  const result = await photos.pick({ source: "library", limit: 10 });
  return { cachedFile, photo: result.photos[0] };
}

test("a picked photo outlives the picker's cached file", async () => {
  const { cachedFile, photo } = await pickCachedPhoto();

  cachedFile.delete();

  expect(await new File(photos.getUri(photo)).text()).toBe("jpeg bytes");
});

test("the library picker is asked for JPEG in place of HEIC", async () => {
  await pickCachedPhoto();

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: "compatible" }),
  );
});

test("remove deletes the stored file and can be repeated", async () => {
  const { photo } = await pickCachedPhoto();

  await photos.remove(photo);
  await photos.remove(photo);

  expect(new File(photos.getUri(photo)).exists).toBe(false);
});

test("a denied camera permission is reported and the camera stays closed", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.pick({ source: "camera", limit: 10 })).toEqual({
    photos: [],
    isDenied: true,
  });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a cancelled picker yields no photos", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pick({ source: "library", limit: 1 })).toEqual({
    photos: [],
    isDenied: false,
  });
});

test("recoverPick stores the photo of a pending result", async () => {
  const cachedFile = new File(Paths.cache, "pending.jpg");
  cachedFile.write("pending bytes");
  ImagePicker.getPendingResultAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: cachedFile.uri, width: 40, height: 30 }],
  });

  const [photo] = await photos.recoverPick();

  expect(await new File(photos.getUri(photo)).text()).toBe("pending bytes");
});

test.each([null, { code: "E_PICKER", message: "Failed" }])(
  "recoverPick yields no photos for the pending result %j",
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photos.recoverPick()).toEqual([]);
  },
);
