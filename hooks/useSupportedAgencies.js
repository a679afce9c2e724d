import { useEffect, useEffectEvent, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";

import {
  selectAgencyLinksByAgencyId,
  selectSupportedAgencies,
} from "../context/store/selectors/agencies";
import { selectIsOnline } from "../context/store/selectors/session";
import { loadSupportedAgencies } from "../context/store/thunks/agencies";
import { createSearchKey, searchItems } from "../utils/search";
import { useAsyncAction } from "./useAsyncAction";

/**
 * Loads the supported agencies on mount and on reconnect. agencies holds those that are not linked
 * and match searchText by name or jurisdiction; it is undefined until a load has succeeded.
 */
export function useSupportedAgencies(searchText) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const supportedAgencies = useSelector(selectSupportedAgencies);
  const linksByAgencyId = useSelector(selectAgencyLinksByAgencyId);
  const { run: reloadAgencies, errorMessage } = useAsyncAction(() =>
    dispatch(loadSupportedAgencies()),
  );

  const handleConnectionChange = useEffectEvent(() => reloadAgencies());
  useEffect(() => {
    handleConnectionChange();
  }, [isOnline]);

  const unlinkedAgencies = useMemo(
    () =>
      supportedAgencies
        ?.filter(({ id }) => !(id in linksByAgencyId))
        .map((agency) => ({
          ...agency,
          searchKey: createSearchKey([agency.name, agency.jurisdiction]),
        })),
    [supportedAgencies, linksByAgencyId],
  );

  return {
    agencies: unlinkedAgencies && searchItems(unlinkedAgencies, searchText),
    errorMessage,
    reloadAgencies,
  };
}
