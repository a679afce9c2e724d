import moment from "moment-timezone";
import { useDispatch, useSelector } from "react-redux";

import {
  selectIsDataComplete,
  selectLastSyncedAt,
  selectSyncErrorCode,
} from "../context/store/selectors/session";
import { refreshFromAgencies } from "../context/store/thunks/refresh";
import { formatLastSynced } from "../utils/syncLabels";
import { useAsyncAction } from "./useAsyncAction";
import { useNow } from "./useNow";

/**
 * Returns a list's sync state. isFirstLoad is true until an empty list can be trusted. syncError
 * is the `{ code }` of the last sync's failure, or null. refreshData also polls the agencies.
 */
export function useSyncStatus() {
  const dispatch = useDispatch();
  const now = useNow();
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const isDataComplete = useSelector(selectIsDataComplete);
  const errorCode = useSelector(selectSyncErrorCode);
  const { run, isPending } = useAsyncAction(() => dispatch(refreshFromAgencies()));

  return {
    // A sync belongs to no one agency and is read against the phone's clock, so in its time zone.
    lastSyncedLabel: lastSyncedAt
      ? formatLastSynced(lastSyncedAt, now, moment.tz.guess())
      : "Not synced yet",
    isFirstLoad: !isDataComplete,
    syncError: errorCode ? { code: errorCode } : null,
    isRefreshing: isPending,
    refreshData: run,
  };
}
