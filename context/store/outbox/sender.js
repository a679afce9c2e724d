import { isConnectionError, isRefusal } from "../../../api/ApiError";
import { ignoreError, waitForDelay } from "../promises";
import { selectOutboxItems } from "../selectors/outbox";
import { selectIsOnline } from "../selectors/session";
import { runSync } from "../thunks/sync";
import { OUTBOX_HANDLERS } from "./handlers";
import { getQueueKey, updateItem, updateItems } from "./items";

export const RETRY_DELAYS_MS = [2000, 4000, 8000];

/** Returns the item that `queueKey` may send now, or undefined. A refused item blocks nothing. */
function findSendableItem({ getState, session }, queueKey) {
  const state = getState();
  const firstItem = selectOutboxItems(state).find(
    (item) => getQueueKey(item) === queueKey && item.status !== "refused",
  );
  const canSend = selectIsOnline(state) && !session.signal.aborted;
  return canSend && firstItem?.status === "queued" ? firstItem : undefined;
}

/** Makes one attempt. Resolves with the error if it should be retried, else with null. */
async function attemptItem(context, itemId) {
  // Persisted before the request leaves: from here on the item can't be edited, even after a crash.
  const item = await updateItem(context.session, itemId, { wasTransmitted: true });
  if (!item) {
    return null;
  }
  const handler = OUTBOX_HANDLERS[item.kind];
  try {
    await handler.send(context, item);
  } catch (error) {
    if (!isRefusal(error)) {
      return error;
    }
    await handler.refuse(context, item, error);
  }
  return null;
}

/** A failure without a response counts only if a sync shows that the server can be reached. */
async function isCountedFailure(context, error) {
  if (isConnectionError(error)) {
    await runSync(context).catch(ignoreError);
  }
  return selectIsOnline(context.getState());
}

async function sendQueue(context, queueKey) {
  const { session } = context;
  let retryCount = 0;
  try {
    await session.cacheLoad;
    for (let item; (item = findSendableItem(context, queueKey));) {
      const error = await attemptItem(context, item.id);
      if (error === null || !(await isCountedFailure(context, error))) {
        retryCount = 0;
      } else if (retryCount < RETRY_DELAYS_MS.length) {
        const delayMs = Math.max(RETRY_DELAYS_MS[retryCount], error.retryAfterMs ?? 0);
        await waitForDelay(delayMs, session.signal);
        retryCount += 1;
      } else {
        await updateItem(session, item.id, { status: "stalled", errorCode: error.code ?? null });
        retryCount = 0;
      }
    }
  } finally {
    session.activeQueues.delete(queueKey);
  }
}

/** Starts each idle queue. Resolves when every queue is empty, stalled or offline. */
async function sendQueues(context) {
  const { activeQueues } = context.session;
  for (const queueKey of selectOutboxItems(context.getState()).map(getQueueKey)) {
    if (!activeQueues.has(queueKey)) {
      activeQueues.set(queueKey, sendQueue(context, queueKey));
    }
  }
  await Promise.all(activeQueues.values());
}

/** Gives the stalled items that `shouldResume` accepts new retries, and sends the outbox. */
export async function replayOutbox(context, shouldResume = () => true) {
  const isResumed = (item) => item.status === "stalled" && shouldResume(item);
  await updateItems(context.session, isResumed, { status: "queued", errorCode: null });
  await sendQueues(context);
}

/**
 * Commits the patch of `createPatch(state)`, and starts the queues of the outbox items in it
 * without waiting for the network.
 */
export async function enqueueItems(context, createPatch) {
  await context.session.cacheLoad;
  const patch = await context.session.writePatch(createPatch);
  const queueKeys = (patch?.changes?.outbox ?? []).map(getQueueKey);
  replayOutbox(context, (item) => queueKeys.includes(getQueueKey(item))).catch(ignoreError);
}
