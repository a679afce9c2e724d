import { useMemo } from "react";
import { useSelector } from "react-redux";

import { selectAgencies } from "../context/store/selectors/agencies";
import { selectInspectionLists } from "../context/store/selectors/inspectionList";
import {
  filterEntries,
  getTodayByAgencyId,
  listPastRows,
  listUpcomingRows,
  sortListEntries,
} from "../utils/inspectionList";
import { useNow } from "./useNow";

/**
 * Returns the rows of listName ("upcoming", "completed" or "cancelled") and the count of each list,
 * for the inspections that match agencyId and dateRange. Drafts are listed but not counted.
 */
export function useInspectionList({ listName, agencyId, dateRange }) {
  const now = useNow();
  const agencies = useSelector(selectAgencies);
  const allLists = useSelector(selectInspectionLists);
  const todayByAgencyId = useMemo(() => getTodayByAgencyId(agencies, now), [agencies, now]);

  const sortedEntries = useMemo(() => sortListEntries(allLists, listName), [allLists, listName]);

  const rows = useMemo(() => {
    const entries = filterEntries(sortedEntries, { agencyId, dateRange }, todayByAgencyId);
    return listName === "upcoming"
      ? listUpcomingRows(entries, todayByAgencyId, now)
      : listPastRows(entries, todayByAgencyId);
  }, [sortedEntries, listName, agencyId, dateRange, todayByAgencyId, now]);

  const counts = useMemo(() => {
    const countMatches = (entries) =>
      filterEntries(entries, { agencyId, dateRange }, todayByAgencyId).length;
    return {
      upcoming: countMatches(allLists.upcoming),
      completed: countMatches(allLists.completed),
      cancelled: countMatches(allLists.cancelled),
    };
  }, [allLists, agencyId, dateRange, todayByAgencyId]);

  return { rows, counts, todayByAgencyId };
}
