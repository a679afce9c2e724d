import { useMemo } from "react";
import { useSelector } from "react-redux";

import {
  selectThreadSummaries,
  selectWritableThreadGraphs,
} from "../context/store/selectors/threadSummaries";
import { searchItems } from "../utils/search";

/**
 * Returns the summaries of the started threads that match searchText, newest first, and the
 * threads in which a conversation can be started.
 */
export function useThreads(searchText) {
  const allSummaries = useSelector(selectThreadSummaries);
  const writableGraphs = useSelector(selectWritableThreadGraphs);
  const summaries = useMemo(
    () => searchItems(allSummaries, searchText),
    [allSummaries, searchText],
  );

  return { summaries, hasThreads: allSummaries.length > 0, writableGraphs };
}
