import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { selectCurrentUser, selectIsOnline } from "../context/store/selectors/session";
import {
  discardInspection,
  saveDraft,
  submitInspectionRequests,
} from "../context/store/thunks/inspectionRequests";
import { getEarliestDate } from "../utils/agencyCalendar";
import { isDraft } from "../utils/inspectionStatus";
import { isPermitBookable } from "../utils/permitProgress";
import { checkRequestForm, getInitialValues, sortTypes } from "../utils/requestForm";
import { useAutosave } from "./useAutosave";
import { useAvailableDates } from "./useAvailableDates";

/** State and actions of the request form, for the route's params on the project of projectGraph. */
export function useRequestForm(projectGraph, params) {
  const { agency, permits } = projectGraph;
  const dispatch = useDispatch();
  const { createId, haptics } = useServices();
  const user = useSelector(selectCurrentUser);
  const isOnline = useSelector(selectIsOnline);
  const [id] = useState(() => params.draftId ?? createId());
  const [enteredValues, setEnteredValues] = useState(() =>
    getInitialValues(params, projectGraph, user),
  );
  const [isEdited, setIsEdited] = useState(false);
  const { scheduleSave, flushSave, hasSaveFailed } = useAutosave();
  const { permitId, types } = enteredValues;
  const permit = permits.find((candidate) => candidate.id === permitId);
  const inspections = projectGraph.inspections.filter((row) => row.permitId === permitId);
  const typeOptions = permit ? sortTypes(permit, inspections) : [];

  // The agency's calendar is per type. Until one is selected, that of the likeliest type is shown.
  const defaultTypes = permit && isPermitBookable(permit) ? typeOptions.slice(0, 1) : [];
  const { calendar, availabilityStatus, recheckDate } = useAvailableDates({
    agency,
    permitId,
    types: types.length > 0 ? types : defaultTypes,
  });

  const savedRequest = projectGraph.inspections.find((row) => row.id === id);
  const suggestedDate = params.reinspectionOfId ? getEarliestDate(calendar) : null;
  const values = { ...enteredValues, preferredDate: enteredValues.preferredDate ?? suggestedDate };

  function changeValues(changes) {
    const nextValues = { ...values, ...changes };
    setEnteredValues(nextValues);
    setIsEdited(true);
    scheduleSave(saveDraft({ ...nextValues, id, type: nextValues.types[0] ?? null }));
  }

  /** Choosing the first permit is not yet worth a draft. */
  function changePermit(nextPermitId) {
    if (!permit) setEnteredValues({ ...enteredValues, permitId: nextPermitId });
    else if (nextPermitId !== permitId) changeValues({ permitId: nextPermitId, types: [] });
  }

  function toggleType(type) {
    const otherTypes = types.filter((selectedType) => selectedType !== type);
    changeValues({ types: types.includes(type) ? otherTypes : [...types, type] });
  }

  /** Resolves with one inspection id per type, or with null when the date is no longer open. */
  async function submitRequests() {
    // Pins a suggested date, so that the check below cannot move it.
    setEnteredValues(values);
    await flushSave();
    if (!(await recheckDate(values.preferredDate))) {
      haptics.notifyError();
      return null;
    }
    const requests = types.map((type, index) => ({
      ...values,
      type,
      id: index === 0 ? id : undefined,
    }));
    const inspectionIds = await dispatch(submitInspectionRequests(requests));
    haptics.notifySuccess();
    return inspectionIds;
  }

  async function discardRequest() {
    await flushSave();
    await dispatch(discardInspection(id));
  }

  return {
    values,
    isOnline,
    permit,
    typeOptions,
    calendar,
    availabilityStatus,
    ...(permit && checkRequestForm(id, values, { ...calendar, permit, inspections })),
    savedRequest,
    otherDraft: params.draftId || isEdited ? undefined : projectGraph.inspections.find(isDraft),
    // A queued request keeps its position in the outbox, so edits to it are not stored as a draft.
    hasUnsavedEdits: hasSaveFailed || (isEdited && savedRequest?.status === "requested"),
    changeValues,
    changePermit,
    toggleType,
    submitRequests,
    discardRequest,
  };
}
