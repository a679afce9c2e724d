import { useState } from "react";
import { useDispatch } from "react-redux";

import { linkAgency } from "../context/store/thunks/agencies";
import { useAsyncAction } from "./useAsyncAction";

/**
 * Returns linkAgency(agencyId), which opens the agency's sign-in and calls the optional onLinked on
 * success. isLinking and errorMessage refer to lastAgencyId.
 */
export function useAgencyLinking(onLinked) {
  const dispatch = useDispatch();
  const [lastAgencyId, setLastAgencyId] = useState(null);
  const { run, isPending, errorMessage } = useAsyncAction(async (agencyId) => {
    setLastAgencyId(agencyId);
    if (await dispatch(linkAgency(agencyId))) onLinked?.();
  });

  return { linkAgency: run, isLinking: isPending, errorMessage, lastAgencyId };
}
