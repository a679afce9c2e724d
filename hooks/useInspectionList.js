import { useMemo } from "react";
import { useSelector } from "react-redux";

import { selectAgencies } from "../context/store/selectors/agencies";
import { selectInspectionLists } from "../context/store/selectors/inspectionList";
import {
  filterEntries,
  getTodayByAgencyId,
  listPastRows,
  listUpcomingRows,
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

  const lists = useMemo(() => {
    const filteredLists = Object.entries(allLists).map(([name, entries]) => [
      name,
      filterEntries(entries, { agencyId, dateRange }, todayByAgencyId),
    ]);
    return Object.fromEntries(filteredLists);
  }, [allLists, agencyId, dateRange, todayByAgencyId]);

  const rows = useMemo(
    () =>
      listName === "upcoming"
        ? listUpcomingRows([...lists.upcoming, ...lists.drafts], todayByAgencyId, now)
        : listPastRows(lists[listName], todayByAgencyId),
    [lists, listName, todayByAgencyId, now],
  );

  return {
    rows,
    counts: {
      upcoming: lists.upcoming.length,
      completed: lists.completed.length,
      cancelled: lists.cancelled.length,
    },
    todayByAgencyId,
  };
}
