import { ApiError } from "../../../api/ApiError";
import { getIsoNow } from "../clock";
import { getRow } from "../entityTable";
import { createItem } from "../outbox/items";
import { enqueueItems } from "../outbox/sender";
import { OUTBOX_KINDS } from "../outboxKinds";
import { selectDrafts, selectOutboxItem, selectOutboxItems } from "../selectors/outbox";
import { isAccepted } from "../selectors/unsentEdits";
import { createSessionThunk } from "../userSession";

const selectRequestItem = (state, id) =>
  selectOutboxItem(state, OUTBOX_KINDS.inspectionRequest, id);
const selectSyncedInspection = (state, id) => getRow(state.entities.inspections, id);

function normalizeRequest(request) {
  return {
    permitId: request.permitId,
    type: request.type,
    preferredDate: request.preferredDate,
    window: request.window,
    siteContactName: request.siteContactName?.trim(),
    siteContactPhone: request.siteContactPhone?.trim(),
    notes: request.notes?.trim() || null,
  };
}

function isSameRequest(first, second) {
  return JSON.stringify(normalizeRequest(first)) === JSON.stringify(normalizeRequest(second));
}

function assertNotTransmitted(state, id) {
  if (
    selectRequestItem(state, id)?.wasTransmitted ||
    isAccepted(selectSyncedInspection(state, id))
  ) {
    throw new ApiError("already_transmitted", `Inspection ${id} may have reached the server`);
  }
}

/** Returns the id under which an identical request was already submitted, or undefined. */
function findSubmittedId(state, request) {
  const synced = selectSyncedInspection(state, request.id);
  const submittedRequests = selectOutboxItems(state)
    .filter((item) => item.kind === OUTBOX_KINDS.inspectionRequest)
    .map((item) => item.payload)
    .concat(isAccepted(synced) ? [synced] : []);
  return submittedRequests.find((submitted) => isSameRequest(submitted, request))?.id;
}

/**
 * Stores a partly filled request form, and resolves with its id. Every field of `draft` is kept;
 * only `permitId` is required. With the id of a refused request it stores the edits to that one.
 * It ignores the id of a submitted request, so a late autosave cannot take that out of the outbox.
 */
export function saveDraft(draft) {
  return createSessionThunk(async ({ services, session }) => {
    const id = draft.id ?? services.createId();
    const now = getIsoNow(services);
    await session.writePatch((state) => {
      if (selectRequestItem(state, id) || isAccepted(selectSyncedInspection(state, id))) {
        return null;
      }
      const previous = selectDrafts(state).find((candidate) => candidate.id === id);
      const drafts = [{ createdAt: now, ...previous, ...draft, id, updatedAt: now }];
      return { changes: { drafts } };
    });
    return id;
  });
}

/**
 * Discards a draft, a refused request, or a queued one that was never transmitted. Works offline.
 * Rejects with `already_transmitted` for any other inspection.
 */
export function discardInspection(inspectionId) {
  return createSessionThunk((context) =>
    enqueueItems(context, (state) => {
      assertNotTransmitted(state, inspectionId);
      const queuedItem = selectRequestItem(state, inspectionId);
      const refused = selectSyncedInspection(state, inspectionId);
      const kind = OUTBOX_KINDS.inspectionDiscard;
      const fields = { kind, parentId: refused?.permitId, entityId: inspectionId, payload: {} };
      return {
        removals: { drafts: [inspectionId], outbox: queuedItem ? [queuedItem.id] : [] },
        changes: { outbox: refused ? [createItem(context.services, fields)] : [] },
      };
    }),
  );
}

/**
 * Queues validated requests, and resolves with their inspection ids once they are persisted.
 * A request with the `id` of a draft, a refused request or an untransmitted one replaces it.
 * Submitting an identical request again queues nothing and yields the same id.
 *
 * @param {{ id?: string, permitId: string, type: string, preferredDate: string, window: string,
 *   siteContactName: string, siteContactPhone: string, notes?: string }[]} requests
 */
export function submitInspectionRequests(requests) {
  return createSessionThunk(async (context) => {
    const { services } = context;
    const inspectionIds = [];

    function createRequestItems(state, request) {
      const submittedId = findSubmittedId(state, request);
      const id = submittedId ?? request.id ?? services.createId();
      inspectionIds.push(id);
      if (submittedId) {
        return [];
      }
      assertNotTransmitted(state, id);
      const kind = OUTBOX_KINDS.inspectionRequest;
      const payload = { id, ...normalizeRequest(request) };
      return [createItem(services, { kind, parentId: request.permitId, entityId: id, payload })];
    }

    await enqueueItems(context, (state) => {
      const items = requests.flatMap((request) => createRequestItems(state, request));
      const replacedIds = items.flatMap(
        (item) => selectRequestItem(state, item.entityId)?.id ?? [],
      );
      const draftIds = requests.flatMap((request) => request.id ?? []);
      return { changes: { outbox: items }, removals: { outbox: replacedIds, drafts: draftIds } };
    });
    return inspectionIds;
  });
}
