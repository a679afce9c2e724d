import { getIsoNow } from "../clock";
import { selectOutboxItems } from "../selectors/outbox";

/** @returns {import("../outboxKinds").OutboxItem} */
export function createItem(services, { kind, parentId, entityId, payload }) {
  return {
    id: services.createId(),
    kind,
    parentId,
    entityId,
    payload,
    createdAt: getIsoNow(services),
    status: "queued",
    wasTransmitted: false,
    errorCode: null,
  };
}

export function getQueueKey({ kind, parentId }) {
  return `${kind}:${parentId}`;
}

export function createItemRemoval(item) {
  return { removals: { outbox: [item.id] } };
}

/** Sets `fields` on each item that `isMatch` accepts, and resolves with the updated items. */
export async function updateItems(session, isMatch, fields) {
  const patch = await session.writePatch((state) => {
    const items = selectOutboxItems(state).filter(isMatch);
    const outbox = items.map((item) => ({ ...item, ...fields }));
    return outbox.length > 0 ? { changes: { outbox } } : null;
  });
  return patch?.changes.outbox ?? [];
}

/** Resolves with the updated item, or with undefined when `itemId` has left the outbox. */
export async function updateItem(session, itemId, fields) {
  return (await updateItems(session, ({ id }) => id === itemId, fields))[0];
}
