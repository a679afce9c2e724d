import { useCallback, useRef, useState } from "react";
import { useDispatch } from "react-redux";

import { linkAgency as linkAgencyThunk } from "../context/store/thunks/agencies";
import { getErrorMessage } from "../utils/errorMessages";

const IDLE_STATE = { linkingAgencyId: null, failedAgencyId: null, errorMessage: null };

/**
 * Returns a stable linkAgency(agencyId), which opens the agency's sign-in and resolves with the
 * AgencyLink or null. linkingAgencyId is set meanwhile; failedAgencyId and errorMessage on failure.
 */
export function useAgencyLinking() {
  const dispatch = useDispatch();
  const [state, setState] = useState(IDLE_STATE);
  const isLinkingRef = useRef(false);

  const linkAgency = useCallback(
    async (agencyId) => {
      if (isLinkingRef.current) return null;
      isLinkingRef.current = true;
      setState({ ...IDLE_STATE, linkingAgencyId: agencyId });
      try {
        const link = await dispatch(linkAgencyThunk(agencyId));
        setState(IDLE_STATE);
        return link;
      } catch (error) {
        setState({ ...IDLE_STATE, failedAgencyId: agencyId, errorMessage: getErrorMessage(error) });
        return null;
      } finally {
        isLinkingRef.current = false;
      }
    },
    [dispatch],
  );

  return { ...state, linkAgency };
}
