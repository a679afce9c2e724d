import { getErrorMessage } from "../../utils/errorMessages";
import ErrorState from "./ErrorState";
import SkeletonList from "./SkeletonList";

/** Skeleton of a list, named by noun, before its first sync, or that sync's failure. */
export default function FirstLoadState({ noun, syncStatus: { syncError, refreshData } }) {
  return syncError ? (
    <ErrorState
      title={`Couldn’t load your ${noun}`}
      message={getErrorMessage(syncError)}
      onRetry={refreshData}
    />
  ) : (
    <SkeletonList label={`Loading ${noun}`} />
  );
}
