import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { press } from "../support/controls";
import { buildMessage } from "../support/entities";
import { startFakeServer } from "../support/fakeServer";
import { renderThread, THREAD_ROUTE, typeMessage } from "../support/renderThread";

const ATTACHMENTS = ["a1", "a2"].map((id) => ({ id, width: 400, height: 300 }));

async function addPhotos(sourceLabel) {
  await press("button", "Add photos");
  await press("button", sourceLabel);
}

const listRemoveButtons = () => screen.queryAllByRole("button", { name: /^Remove photo/ });

test("a photo without text is queued offline and still shows after a restart", async () => {
  const app = await renderThread();
  await addPhotos("Take photo");
  await press("button", "Send");

  await app.restart(THREAD_ROUTE);

  const [photoId] = app.services.photos.storedIds;
  const image = await screen.findByTestId("attachment-image");
  expect(image).toHaveProp("source", [{ uri: app.services.photos.getUri({ id: photoId }) }]);
  expect(screen.getByText(/Sending…$/)).toBeOnTheScreen();
});

test("a photo taken while Android ends the process joins its draft at the next start", async () => {
  const app = await renderThread();
  const { photos } = app.services;
  photos.pick = jest.fn(() => new Promise(() => {}));
  typeMessage("Here is the header");
  await addPhotos("Take photo");
  await waitFor(() => expect(photos.pick).toHaveBeenCalled());
  photos.pendingCount = 1;

  await app.restart();

  expect(await screen.findByRole("button", { name: "Remove photo 1" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Here is the header");
});

test("removing a photo from the draft deletes its file", async () => {
  const { services } = await renderThread();
  await addPhotos("Photo library");

  await press("button", "Remove photo 1");

  expect(listRemoveButtons()).toEqual([]);
  expect(services.photos.storedIds.size).toBe(0);
});

test("an eleventh photo is refused with the limit", async () => {
  const { services } = await renderThread();
  services.photos.pickCount = 10;
  await addPhotos("Photo library");

  await addPhotos("Take photo");

  expect(listRemoveButtons()).toHaveLength(10);
  expect(screen.getByText("A message can have up to 10 photos.")).toBeOnTheScreen();
});

test("a photo over 15 MB is left out with the limit", async () => {
  const { services } = await renderThread();
  services.photos.byteCount = 16 * 1024 * 1024;

  await addPhotos("Photo library");

  expect(screen.getByText(/Photos can be up to 15 MB/)).toBeOnTheScreen();
  expect(services.photos.storedIds.size).toBe(0);
});

test("a denied camera permission offers the system settings", async () => {
  const { services } = await renderThread();
  services.photos.isCameraDenied = true;

  await addPhotos("Take photo");

  expect(services.linking.openSettings).toHaveBeenCalled();
});

test("a received photo is requested with the bearer token", async () => {
  const { apiUrl } = await startFakeServer({
    "POST /threads/thread-1/read": () => ({ status: 204 }),
  });
  await renderThread({ messages: [buildMessage({ attachments: [ATTACHMENTS[0]] })] }, { apiUrl });

  const image = await screen.findByTestId("attachment-image");

  expect(image.props.source[0]).toMatchObject({
    uri: `${apiUrl}/attachments/a1/thumbnail`,
    headers: { Authorization: expect.stringMatching(/^Bearer ./) },
  });
});

test("the viewer opens on the pressed photo, pages and closes", async () => {
  await renderThread({ messages: [buildMessage({ attachments: ATTACHMENTS })] });

  await press("button", "Open photo 2 of 2");
  await press("button", "Previous photo");
  expect(screen.getByText("Photo 1 of 2")).toBeOnTheScreen();

  await press("button", "Close photo");
  expect(screen.queryByText("Photo 1 of 2")).toBeNull();
});

test("a photo that cannot be loaded says so", async () => {
  await renderThread({ messages: [buildMessage({ attachments: [ATTACHMENTS[0]] })] });

  fireEvent(await screen.findByTestId("attachment-image"), "error", { nativeEvent: {} });

  expect(screen.getByText("Not loaded")).toBeOnTheScreen();
});
