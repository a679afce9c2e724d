import { getErrorMessage } from "../../utils/errorMessages";
import EmptyState from "../ui/EmptyState";
import ErrorState from "../ui/ErrorState";
import SkeletonList from "../ui/SkeletonList";

/** Why the Messages tab has no thread: loading, a failed first sync, or none started. */
export default function NoThreads({ syncStatus: { isFirstLoad, syncError, refresh }, canStart }) {
  if (isFirstLoad) {
    return syncError ? (
      <ErrorState
        title="Couldn’t load your messages"
        message={getErrorMessage(syncError)}
        onRetry={refresh}
      />
    ) : (
      <SkeletonList label="Loading messages" />
    );
  }
  return (
    <EmptyState
      icon="chatbubbles"
      title="No messages yet"
      message={
        canStart
          ? "Ask an inspector a question, or coordinate with another contractor on a job."
          : "You can message an inspector once one is assigned, and other contractors on your jobs who use Greentag."
      }
    />
  );
}
