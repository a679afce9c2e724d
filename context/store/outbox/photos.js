import { OUTBOX_KINDS } from "../outboxKinds";

/** Returns the local photos that `outbox` items and `messageDrafts` refer to. */
export function listUnsentPhotos({ outbox = [], messageDrafts = [] }) {
  return [
    ...outbox
      .filter((item) => item.kind === OUTBOX_KINDS.message)
      .flatMap((item) => item.payload.photos),
    ...messageDrafts.flatMap((draft) => draft.photos),
  ];
}

/** A file that cannot be removed fails nothing else. */
export async function removePhotos(services, photos) {
  await Promise.allSettled(photos.map((photo) => services.photos.remove(photo)));
}
