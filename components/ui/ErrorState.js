import { useAnnouncement } from "../../hooks/useAnnouncement";
import EmptyState from "./EmptyState";

/** Announced failure to load content, with a retry button. */
export default function ErrorState({ title, message, retryLabel = "Try again", onRetry }) {
  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={title}
      message={message}
      actionLabel={retryLabel}
      onAction={onRetry}
    />
  );
}
