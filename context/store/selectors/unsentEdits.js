import { OUTBOX_KINDS } from "../outboxKinds";
import { EMPTY_LIST, groupBy, memoizeByReference } from "./memoize";

const EMPTY_INSPECTION = {
  externalId: null,
  type: null,
  rawStatus: null,
  preferredDate: null,
  window: null,
  scheduledAt: null,
  scheduledEndAt: null,
  hasScheduledTime: false,
  estimatedArrivalStartAt: null,
  estimatedArrivalEndAt: null,
  completedAt: null,
  hasCompletedTime: false,
  inspectorName: null,
  inspectorContactId: null,
  result: "none",
  resultComments: null,
  failedItems: EMPTY_LIST,
  fixedItems: EMPTY_LIST,
  siteContactName: null,
  siteContactPhone: null,
  notes: null,
  refusalCode: null,
  refusalReason: null,
  cancellationReason: null,
  isCancellable: false,
  isReschedulable: false,
  cancelDeadlineAt: null,
  rescheduleDeadlineAt: null,
  pendingAction: null,
  timeline: EMPTY_LIST,
};

/** Returns `rows` with the row `id` replaced by `update(row)`, or with `update()` appended. */
function upsertRow(rows, id, update) {
  return rows.some((row) => row.id === id)
    ? rows.map((row) => (row.id === id ? update(row) : row))
    : [...rows, update()];
}

/** The server's row wins once it is more than a refused request: the request has arrived. */
export const isAccepted = (inspection) => inspection !== undefined && inspection.status !== "draft";

const applyDraft = memoizeByReference((draft, synced) =>
  isAccepted(synced)
    ? synced
    : { ...EMPTY_INSPECTION, status: "draft", syncState: "pending", ...synced, ...draft },
);

const applyRequest = memoizeByReference((item, synced) =>
  isAccepted(synced)
    ? synced
    : {
        ...EMPTY_INSPECTION,
        ...item.payload,
        status: "requested",
        syncState: "pending",
        createdAt: item.createdAt,
        updatedAt: item.createdAt,
        isQueued: true,
        wasTransmitted: item.wasTransmitted,
      },
);

const applyCorrection = memoizeByReference(({ payload: { item, isFixed } }, inspection) => {
  const otherItems = inspection.fixedItems.filter((fixedItem) => fixedItem !== item);
  return { ...inspection, fixedItems: isFixed ? [...otherItems, item] : otherItems };
});

function applyInspectionEdit(rows, edit) {
  switch (edit.kind) {
    case OUTBOX_KINDS.inspectionRequest:
      return upsertRow(rows, edit.entityId, (row) => applyRequest(edit, row));
    case OUTBOX_KINDS.inspectionDiscard:
      return rows.filter((row) => row.id !== edit.entityId || isAccepted(row));
    case OUTBOX_KINDS.correction:
      return rows.map((row) => (row.id === edit.entityId ? applyCorrection(edit, row) : row));
    default:
      return upsertRow(rows, edit.id, (row) => applyDraft(edit, row));
  }
}

const applyMessage = memoizeByReference((item, synced) => {
  if (synced !== undefined && synced.state !== "failed") {
    return synced;
  }
  return {
    sentAt: item.createdAt,
    readBy: EMPTY_LIST,
    ...item.payload,
    ...synced,
    state: item.status === "queued" ? "sending" : "failed",
    failureReason: null,
    errorCode: item.errorCode,
    isQueued: true,
  };
});

export const applyReadMark = memoizeByReference(({ payload: { contactId } }, message) => ({
  ...message,
  readBy: [...new Set([...message.readBy, contactId])],
}));

function applyMessageEdit(rows, item) {
  if (item.kind === OUTBOX_KINDS.message) {
    return upsertRow(rows, item.entityId, (row) => applyMessage(item, row));
  }
  if (item.kind === OUTBOX_KINDS.messageDiscard) {
    return rows.filter((row) => row.id !== item.entityId || row.state !== "failed");
  }
  const messageIds = new Set(item.payload.messageIds);
  return rows.map((row) => (messageIds.has(row.id) ? applyReadMark(item, row) : row));
}

/** Returns a function that applies edits to `rowsByParentId`, keeping unedited groups as they are. */
function createOverlay(applyEdit) {
  const applyEdits = memoizeByReference((rows, ...edits) => edits.reduce(applyEdit, rows));
  return (rowsByParentId, editsByParentId) => {
    const editedGroups = Object.entries(editsByParentId).map(([parentId, edits]) => [
      parentId,
      applyEdits(rowsByParentId[parentId] ?? EMPTY_LIST, ...edits),
    ]);
    return editedGroups.length === 0
      ? rowsByParentId
      : { ...rowsByParentId, ...Object.fromEntries(editedGroups) };
  };
}

const overlayInspectionGroups = createOverlay(applyInspectionEdit);
const overlayMessageGroups = createOverlay(applyMessageEdit);

export function overlayInspections(inspectionsByPermitId, drafts, outboxItems) {
  const draftsByPermitId = groupBy(drafts, "permitId");
  const withDrafts = overlayInspectionGroups(inspectionsByPermitId, draftsByPermitId);
  return overlayInspectionGroups(withDrafts, groupBy(outboxItems, "parentId"));
}

export function overlayMessages(messagesByThreadId, outboxItems) {
  return overlayMessageGroups(messagesByThreadId, groupBy(outboxItems, "parentId"));
}
