import EmptyState from "../ui/EmptyState";
import FirstLoadState from "../ui/FirstLoadState";

/** Why the Messages tab has no thread: loading, a failed first sync, or none started. */
export default function NoThreads({ syncStatus, canStart }) {
  if (syncStatus.isFirstLoad) return <FirstLoadState noun="messages" syncStatus={syncStatus} />;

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
