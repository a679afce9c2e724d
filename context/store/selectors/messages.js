import { createSelector } from "@reduxjs/toolkit";

import { OUTBOX_KINDS } from "../outboxKinds";
import { createStableSelector, EMPTY_LIST, memoizeByReference } from "./memoize";
import { createOutboxSelector, selectMessageDrafts } from "./outbox";
import { createProjectChildrenSelector, selectContactsById, selectProjectChild } from "./projects";
import { selectUserId } from "./session";
import { overlayMessages } from "./unsentEdits";

/** Every thread, also those without a message yet. */
export const selectThreads = createProjectChildrenSelector("threads");
const selectThread = (state, threadId) => selectProjectChild(state, "threads", threadId);

const sortBySentAt = memoizeByReference((messages) =>
  messages
    .map((message) => ({ message, sentAtMs: Date.parse(message.sentAt) }))
    .sort((first, second) => first.sentAtMs - second.sentAtMs)
    .map(({ message }) => message),
);

const selectSyncedMessagesByThreadId = createSelector(
  [(state) => state.entities.messages.rowsByParentId],
  (groups) =>
    Object.fromEntries(
      Object.entries(groups).map(([threadId, messages]) => [threadId, sortBySentAt(messages)]),
    ),
);

/**
 * Each thread's messages, oldest first, followed by those in the outbox. A thread without any has
 * no key. An outbox message has `isQueued: true`, an `errorCode` once `failed`, and `photos`: those
 * of its `attachments` that are local files. Unsent read marks are applied to `readBy`.
 */
export const selectMessagesByThreadId = createSelector(
  [
    selectSyncedMessagesByThreadId,
    createOutboxSelector(OUTBOX_KINDS.message, OUTBOX_KINDS.messageDiscard, OUTBOX_KINDS.readMark),
  ],
  overlayMessages,
);

export function selectThreadMessages(state, threadId) {
  const messages = selectMessagesByThreadId(state)[threadId];
  return messages && selectThread(state, threadId) ? messages : EMPTY_LIST;
}

/** The unsent content of the thread's compose box, `{ body, photos }`, or undefined. */
export const selectMessageDraft = (state, threadId) =>
  selectMessageDrafts(state).find(({ id }) => id === threadId);

/** Maps a thread id to the id of the user's own Contact among its participants. */
export const selectOwnContactIdsByThreadId = createSelector(
  [selectThreads, selectContactsById, selectUserId],
  (threads, contactsById, userId) =>
    Object.fromEntries(
      threads.map((thread) => [
        thread.id,
        thread.participantIds.find((contactId) => contactsById[contactId]?.userId === userId),
      ]),
    ),
);

const listUnreadMessages = memoizeByReference((messages, contactId) =>
  contactId === undefined
    ? EMPTY_LIST
    : messages.filter(
        ({ senderId, readBy }) => senderId !== contactId && !readBy.includes(contactId),
      ),
);

export const selectUnreadMessages = (state, threadId) =>
  listUnreadMessages(
    selectThreadMessages(state, threadId),
    selectOwnContactIdsByThreadId(state)[threadId],
  );

/** Maps the id of each thread with messages to its unread count. */
export const selectUnreadCountsByThreadId = createStableSelector(
  [selectMessagesByThreadId, selectOwnContactIdsByThreadId],
  (messagesByThreadId, ownContactIds) =>
    Object.fromEntries(
      Object.entries(messagesByThreadId).map(([threadId, messages]) => [
        threadId,
        listUnreadMessages(messages, ownContactIds[threadId]).length,
      ]),
    ),
);

export const selectUnreadCount = createSelector([selectUnreadCountsByThreadId], (counts) =>
  Object.values(counts).reduce((total, count) => total + count, 0),
);
