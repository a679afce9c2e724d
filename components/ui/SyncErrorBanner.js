import { useOfflineStatus } from "../../hooks/useOfflineStatus";
import Notice from "./Notice";

/** Says that a cached list is out of date after a failed sync. OfflineBanner covers being offline. */
export default function SyncErrorBanner({ syncStatus: { syncError, isFirstLoad, refreshData } }) {
  const { isOnline } = useOfflineStatus();

  if (!syncError || isFirstLoad || !isOnline) {
    return null;
  }
  return (
    <Notice
      isFullWidth
      tone="warning"
      message="Couldn’t sync, so this may be out of date."
      actionLabel="Try again"
      onAction={refreshData}
    />
  );
}
