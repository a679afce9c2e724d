import { ApiError } from "../../../api/ApiError";
import { createAttachmentSource, fetchThreads, MAX_READ_MARK_COUNT } from "../../../api/messages";
import { getRow } from "../entityTable";
import { createItem } from "../outbox/items";
import { listUnsentPhotos, removePhotos } from "../outbox/photos";
import { enqueueItems } from "../outbox/sender";
import { OUTBOX_KINDS } from "../outboxKinds";
import { selectOwnContactIdsByThreadId, selectUnreadMessages } from "../selectors/messages";
import { selectOutboxItem } from "../selectors/outbox";
import { selectIsOnline } from "../selectors/session";
import { createSessionThunk } from "../userSession";

const selectMessageItem = (state, messageId) =>
  selectOutboxItem(state, OUTBOX_KINDS.message, messageId);

function createMessageItem(services, { id, threadId, senderId, body, attachments }, photos) {
  const payload = { id, threadId, senderId, body, attachments, photos };
  const kind = OUTBOX_KINDS.message;
  return createItem(services, { kind, parentId: threadId, entityId: id, payload });
}

/**
 * Caches the threads that the phone lacks. Changes and removals come only from a sync, so the
 * response is dropped when a sync changed the threads during the request.
 */
export function loadMissingThreads() {
  return createSessionThunk(async ({ getState, session }) => {
    await session.cacheLoad;
    const table = getState().entities.threads;
    const allThreads = await fetchThreads(session.sendRequest);
    const threads = allThreads.filter(({ id }) => !getRow(table, id));
    await session.writePatch((state) =>
      threads.length > 0 && state.entities.threads === table ? { changes: { threads } } : null,
    );
  });
}

/** Stores the compose box of `threadId`; empty content removes the draft. */
export function saveMessageDraft({ threadId, body, photos = [] }) {
  return createSessionThunk(async ({ session }) => {
    const isEmpty = body.trim() === "" && photos.length === 0;
    await session.writePatch(() =>
      isEmpty
        ? { removals: { messageDrafts: [threadId] } }
        : { changes: { messageDrafts: [{ id: threadId, body, photos }] } },
    );
  });
}

/**
 * Queues a message, clears the thread's draft, and resolves with the message id once it is
 * persisted. The outbox owns `photos` from then on, and removes their files.
 *
 * @param {{ threadId: string, body: string, photos?: import("../../../gateways/photos").Photo[] }} message
 */
export function sendMessage({ threadId, body, photos = [] }) {
  return createSessionThunk(async (context) => {
    const id = context.services.createId();
    await enqueueItems(context, (state) => {
      const senderId = selectOwnContactIdsByThreadId(state)[threadId];
      const message = { id, threadId, senderId, body: body.trim(), attachments: photos };
      return {
        changes: { outbox: [createMessageItem(context.services, message, photos)] },
        removals: { messageDrafts: [threadId] },
      };
    });
    return id;
  });
}

/** Sends a `failed` message again, whether it failed on the phone or on the server. */
export function retryMessage(messageId) {
  return createSessionThunk((context) =>
    enqueueItems(context, (state) => {
      const item =
        selectMessageItem(state, messageId) ??
        createMessageItem(context.services, getRow(state.entities.messages, messageId), []);
      return { changes: { outbox: [{ ...item, status: "queued", errorCode: null }] } };
    }),
  );
}

/**
 * Discards a message that has failed, on the phone or on the server, or was never transmitted.
 * Works offline. Rejects with `already_transmitted` for any other.
 */
export function discardMessage(messageId) {
  return createSessionThunk(async (context) => {
    let item;
    await enqueueItems(context, (state) => {
      item = selectMessageItem(state, messageId);
      const synced = getRow(state.entities.messages, messageId);
      const isInFlight = item?.status === "queued" && item.wasTransmitted;
      if (isInFlight || (synced ? synced.state !== "failed" : !item)) {
        throw new ApiError(
          "already_transmitted",
          `Message ${messageId} may have reached the server`,
        );
      }
      const kind = OUTBOX_KINDS.messageDiscard;
      const fields = { kind, parentId: synced?.threadId, entityId: messageId, payload: {} };
      return {
        removals: { outbox: item ? [item.id] : [] },
        changes: { outbox: synced ? [createItem(context.services, fields)] : [] },
      };
    });
    if (item) await removePhotos(context.services, listUnsentPhotos({ outbox: [item] }));
  });
}

/** Marks every unread message of `threadId` as read. Works offline. */
export function markThreadRead(threadId) {
  return createSessionThunk((context) =>
    enqueueItems(context, (state) => {
      const contactId = selectOwnContactIdsByThreadId(state)[threadId];
      const unreadIds = selectUnreadMessages(state, threadId).map(({ id }) => id);
      const fields = { kind: OUTBOX_KINDS.readMark, parentId: threadId, entityId: threadId };
      const outbox = [];
      while (unreadIds.length > 0) {
        const payload = { contactId, messageIds: unreadIds.splice(0, MAX_READ_MARK_COUNT) };
        outbox.push(createItem(context.services, { ...fields, payload }));
      }
      return outbox.length > 0 ? { changes: { outbox } } : null;
    }),
  );
}

/** Names the thread on screen, or null. Its new messages raise no notification meanwhile. */
export function setVisibleThread(threadId) {
  return (dispatch, getState, { runtime }) => {
    if (runtime.session !== null) {
      runtime.session.visibleThreadId = threadId;
    }
  };
}

/** Resolves with the expo-image source `{ uri, headers, cacheKey }` of an uploaded photo. */
export function getAttachmentSource({ attachmentId, isThumbnail = false }) {
  return createSessionThunk(async ({ getState, services, session }) => {
    // Offline, the image can come only from expo-image's cache, which needs no valid token.
    const accessToken = selectIsOnline(getState())
      ? await session.getFreshAccessToken(services.clock.now())
      : session.getTokens().accessToken;
    const { apiUrl } = services;
    return createAttachmentSource({ apiUrl, accessToken, attachmentId, isThumbnail });
  });
}
