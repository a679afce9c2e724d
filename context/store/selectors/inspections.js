import { createSelector } from "@reduxjs/toolkit";

import { OUTBOX_KINDS } from "../outboxKinds";
import { LOOKUP_IDS, selectLookup } from "../lookups";
import { EMPTY_LIST } from "./memoize";
import { createOutboxSelector, selectDrafts } from "./outbox";
import { selectPermit } from "./projects";
import { overlayInspections } from "./unsentEdits";

const selectInspectionItems = createOutboxSelector(
  OUTBOX_KINDS.inspectionRequest,
  OUTBOX_KINDS.inspectionDiscard,
  OUTBOX_KINDS.correction,
);

/**
 * Each permit's inspections in no defined order, unsent ones included. A permit without any has no
 * key. The unsent states are:
 * - draft: `draft`/`pending`; any form field may be null.
 * - refused: `draft`/`error`, with `refusalCode` and, from an agency, `refusalReason`.
 * - in the outbox: `requested`/`pending` with `isQueued: true`. It can be edited or discarded only
 *   while `wasTransmitted` is false.
 */
export const selectInspectionsByPermitId = createSelector(
  [(state) => state.entities.inspections.rowsByParentId, selectDrafts, selectInspectionItems],
  overlayInspections,
);

export function selectPermitInspections(state, permitId) {
  const inspections = selectInspectionsByPermitId(state)[permitId];
  return inspections && selectPermit(state, permitId) ? inspections : EMPTY_LIST;
}

export function selectInspection(state, inspectionId) {
  const permitId =
    selectInspectionItems(state).find((item) => item.entityId === inspectionId)?.parentId ??
    selectDrafts(state).find((draft) => draft.id === inspectionId)?.permitId ??
    state.entities.inspections.parentIdsById[inspectionId];
  return selectPermitInspections(state, permitId).find(({ id }) => id === inspectionId);
}

/** The cached `{ dates, fetchedAt }` (`dates` is null without a calendar), or undefined. */
export const selectAvailableDates = (state, permitId, type) =>
  selectLookup(state, LOOKUP_IDS.getAvailableDatesId(permitId, type));
