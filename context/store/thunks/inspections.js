import { ApiError, isRefusal } from "../../../api/ApiError";
import { fetchAvailableDates, postCancel, postReschedule } from "../../../api/inspections";
import { LOOKUP_IDS, saveLookup } from "../lookups";
import { createItem } from "../outbox/items";
import { enqueueItems } from "../outbox/sender";
import { OUTBOX_KINDS } from "../outboxKinds";
import { ignoreError } from "../promises";
import { selectInspection } from "../selectors/inspections";
import { selectPermit } from "../selectors/projects";
import { selectIsOnline } from "../selectors/session";
import { createSessionThunk } from "../userSession";
import { runSync, writeThroughServer } from "./sync";

/** Fetches and caches `{ dates, fetchedAt }`; read it with selectAvailableDates. */
export function loadAvailableDates({ permitId, type }) {
  return createSessionThunk(async ({ getState, session }) =>
    saveLookup(session, {
      id: LOOKUP_IDS.getAvailableDatesId(permitId, type),
      projectId: selectPermit(getState(), permitId)?.projectId,
      value: await fetchAvailableDates(session.sendRequest, permitId, type),
    }),
  );
}

function countDateChanges(inspection) {
  const events = inspection?.timeline ?? [];
  return events.filter(({ event }) => ["reschedule_requested", "moved"].includes(event)).length;
}

/**
 * Sends a change to a booking, which is never queued: it could arrive after the cutoff. Repeating
 * the same `actionId` after an unknown outcome reuses its Idempotency-Key.
 */
async function changeBooking(context, inspectionId, actionId, sendAction) {
  const { getState, services, session } = context;
  if (!selectIsOnline(getState())) {
    throw new ApiError("offline", `Inspection ${inspectionId} cannot be changed offline`);
  }
  const openAction = session.openActionKeys.get(inspectionId);
  const dateChangeCount = countDateChanges(selectInspection(getState(), inspectionId));
  // One change may be the open action's own. After a second, a replay would leave that date as is.
  const isRepeat =
    openAction?.actionId === actionId && dateChangeCount - openAction.dateChangeCount <= 1;
  const action = isRepeat ? openAction : { actionId, key: services.createId(), dateChangeCount };
  session.openActionKeys.set(inspectionId, action);
  try {
    const row = await writeThroughServer(context, "inspections", inspectionId, () =>
      sendAction(action.key),
    );
    session.openActionKeys.delete(inspectionId);
    return row;
  } catch (error) {
    if (isRefusal(error)) {
      session.openActionKeys.delete(inspectionId);
      // The refusal may mean that the cached status or deadline is outdated.
      runSync(context).catch(ignoreError);
    }
    throw error;
  }
}

/** Resolves with the Inspection. Rejects with `offline` without a connection. */
export function rescheduleInspection({ inspectionId, preferredDate, window }) {
  return createSessionThunk((context) =>
    changeBooking(context, inspectionId, `reschedule:${preferredDate}:${window}`, (key) =>
      postReschedule(context.session.sendRequest, inspectionId, { preferredDate, window }, key),
    ),
  );
}

/** Resolves with the Inspection. Rejects with `offline` without a connection. */
export function cancelInspection(inspectionId) {
  return createSessionThunk((context) =>
    changeBooking(context, inspectionId, "cancel", (key) =>
      postCancel(context.session.sendRequest, inspectionId, key),
    ),
  );
}

/** Ticks or unticks the failed checklist `item`. Works offline. */
export function setCorrectionFixed({ inspectionId, item, isFixed }) {
  return createSessionThunk((context) =>
    enqueueItems(context, (state) => {
      const outboxItem = createItem(context.services, {
        kind: OUTBOX_KINDS.correction,
        parentId: selectInspection(state, inspectionId).permitId,
        entityId: inspectionId,
        payload: { item, isFixed },
      });
      return { changes: { outbox: [outboxItem] } };
    }),
  );
}
