/**
 * A write that waits to be sent.
 *
 * @typedef {object} OutboxItem
 * @property {string} id Unique per submit; the Idempotency-Key of every attempt.
 * @property {string} kind A value of OUTBOX_KINDS.
 * @property {string} parentId The permit, thread or project. Items with the same kind and
 *   parentId form one queue, which is sent in order.
 * @property {string} entityId The inspection, message, thread or project that it writes.
 * @property {object} payload
 * @property {string} createdAt
 * @property {"queued" | "stalled" | "refused"} status `stalled`: its retries ran out, and it blocks
 *   its queue until the next trigger. `refused`: a rejected message, kept for the user to see.
 * @property {boolean} wasTransmitted Whether an attempt may have reached the server.
 * @property {string | null} errorCode Why it is stalled or refused.
 */

export const OUTBOX_KINDS = {
  inspectionRequest: "inspectionRequest",
  inspectionDiscard: "inspectionDiscard",
  correction: "correction",
  message: "message",
  messageDiscard: "messageDiscard",
  readMark: "readMark",
  nickname: "nickname",
};
