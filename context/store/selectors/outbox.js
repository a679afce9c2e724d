import { OUTBOX_KINDS } from "../outboxKinds";
import { createStableSelector } from "./memoize";

export const selectOutboxItems = (state) => state.local.outbox;
export const selectDrafts = (state) => state.local.drafts;
export const selectMessageDrafts = (state) => state.local.messageDrafts;

/** Returns the outbox item of `kind` that writes `entityId`, or undefined. */
export const selectOutboxItem = (state, kind, entityId) =>
  selectOutboxItems(state).find((item) => item.kind === kind && item.entityId === entityId);

/** Returns a selector of the outbox items whose kind is one of `kinds`, in sending order. */
export function createOutboxSelector(...kinds) {
  return createStableSelector([selectOutboxItems], (items) =>
    items.filter((item) => kinds.includes(item.kind)),
  );
}

/** Returns `{ requestCount, messageCount, editCount, draftCount, totalCount }`. */
export function countUnsent(items, drafts) {
  const countKinds = (...kinds) => items.filter((item) => kinds.includes(item.kind)).length;
  const requestCount = countKinds(OUTBOX_KINDS.inspectionRequest);
  const messageCount = countKinds(OUTBOX_KINDS.message);
  const editCount = countKinds(OUTBOX_KINDS.correction, OUTBOX_KINDS.nickname);
  const draftCount = drafts.length;
  const totalCount = requestCount + messageCount + editCount + draftCount;
  return { requestCount, messageCount, editCount, draftCount, totalCount };
}

/** Counts everything that signing out would lose; see countUnsent. */
export const selectUnsentCounts = createStableSelector(
  [selectOutboxItems, selectDrafts, selectMessageDrafts],
  (items, drafts, messageDrafts) => countUnsent(items, [...drafts, ...messageDrafts]),
);

/** Counts what will be sent without the user's help; see countUnsent. `draftCount` is 0. */
export const selectOutboxCounts = createStableSelector([selectOutboxItems], (items) =>
  countUnsent(
    items.filter((item) => item.status !== "refused"),
    [],
  ),
);
