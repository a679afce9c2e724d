import { useSyncStatus } from "../../hooks/useSyncStatus";
import { getErrorMessage } from "../../utils/errorMessages";
import DetailHeader from "./DetailHeader";
import EmptyState from "./EmptyState";
import ErrorState from "./ErrorState";
import OfflineBanner from "./OfflineBanner";
import Screen from "./Screen";
import SkeletonList from "./SkeletonList";

function MissingContent({ noun }) {
  const { isFirstLoad, isRefreshing, syncError, refreshData } = useSyncStatus();

  if (isRefreshing || (isFirstLoad && !syncError)) {
    return <SkeletonList label={`Loading ${noun}`} />;
  }
  if (syncError) {
    return (
      <ErrorState
        title={`Couldn’t load this ${noun}`}
        message={getErrorMessage(syncError)}
        onRetry={refreshData}
      />
    );
  }
  return (
    <EmptyState
      icon="document-outline"
      title={`This ${noun} isn’t available`}
      message="It may have been removed, or its agency is no longer linked."
      actionLabel="Check again"
      onAction={refreshData}
    />
  );
}

/** Stack screen for a record, named by noun, that the cache lacks: loading, failed or gone. */
export default function MissingRecord({ title, noun }) {
  return (
    <Screen
      isScrollable
      header={
        <>
          <DetailHeader title={title} />
          <OfflineBanner />
        </>
      }
    >
      <MissingContent noun={noun} />
    </Screen>
  );
}
