import { useDispatch, useSelector } from "react-redux";

import { LOOKUP_IDS, selectLookup } from "../context/store/lookups";
import { OUTBOX_KINDS } from "../context/store/outboxKinds";
import { ignoreError } from "../context/store/promises";
import { dismissEditRefusal } from "../context/store/thunks/editRefusals";
import { getErrorMessage } from "../utils/errorMessages";

function describeEdit({ kind, payload }) {
  if (kind === OUTBOX_KINDS.correction) return `Your change to “${payload.item}” wasn’t saved.`;
  return payload.nickname
    ? `The nickname “${payload.nickname}” wasn’t saved.`
    : "The nickname wasn’t removed.";
}

/** Returns the message about the last refused edit to entityId, if any, and dismissMessage. */
export function useEditRefusal(entityId) {
  const dispatch = useDispatch();
  const lookupId = LOOKUP_IDS.getEditRefusalId(entityId);
  const refusal = useSelector((state) => selectLookup(state, lookupId));

  return {
    message: refusal && `${describeEdit(refusal)} ${getErrorMessage(refusal.error)}`,
    dismissMessage: () => dispatch(dismissEditRefusal(entityId)).catch(ignoreError),
  };
}
