import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useOfflineStatus } from "../../hooks/useOfflineStatus";
import { formatUnsentCounts } from "../../utils/syncLabels";
import Notice from "./Notice";

/** Full-width notice of being offline and of what waits to be sent. Renders nothing online. */
export default function OfflineBanner() {
  const { isOnline, outboxCounts } = useOfflineStatus();
  useAnnouncement(isOnline ? null : "Offline");

  if (isOnline) {
    return null;
  }
  const message =
    outboxCounts.totalCount > 0
      ? `${formatUnsentCounts(outboxCounts)} will send when you reconnect`
      : "Showing your last update";

  return (
    <Notice isFullWidth tone="warning" icon="cloud-offline" title="Offline" message={message} />
  );
}
