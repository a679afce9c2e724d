import { useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";

import { ignoreError } from "../context/store/promises";
import {
  selectThreadSummaries,
  selectWritableThreadGraphs,
} from "../context/store/selectors/threadSummaries";
import { loadMissingThreads } from "../context/store/thunks/messages";
import { searchItems } from "../utils/search";

/**
 * Returns the summaries of the started threads that match searchText, newest first, and the
 * threads in which a conversation can be started. reloadThreads belongs to pull to refresh, whose
 * sync reports any failure.
 */
export function useThreads(searchText) {
  const dispatch = useDispatch();
  const allSummaries = useSelector(selectThreadSummaries);
  const writableGraphs = useSelector(selectWritableThreadGraphs);
  const summaries = useMemo(
    () => searchItems(allSummaries, searchText),
    [allSummaries, searchText],
  );

  const reloadThreads = () => dispatch(loadMissingThreads()).catch(ignoreError);

  return { summaries, hasThreads: allSummaries.length > 0, writableGraphs, reloadThreads };
}
