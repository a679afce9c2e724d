import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { needsRelink } from "../../../utils/agencyLinkStatus";
import {
  compareAttentionItems,
  createExpiredLinkItem,
  listProjectAttentionItems,
} from "../../../utils/attention";
import { listProjectVisits } from "../../../utils/visits";
import { selectLinkedAgencies } from "./linkedAgencies";
import { memoizeByReference } from "./memoize";
import { selectProjectSummaries } from "./projectSummaries";

// The default weak-map cache would keep one entry for every past value of now.
const LAST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

/** Returns a function of a summary that is memoized for as long as now stays the same. */
const getProjectDayBuilder = lruMemoize((now) =>
  memoizeByReference((summary) => ({
    visits: listProjectVisits(summary, now),
    attentionItems: listProjectAttentionItems(summary, now),
  })),
);

/** Takes (state, now). Returns the visits of each day and the attentionItems, each sorted. */
export const selectToday = createSelector(
  [selectProjectSummaries, selectLinkedAgencies, (state, now) => now],
  (summaries, linkedAgencies, now) => {
    const buildProjectDay = getProjectDayBuilder(now);
    const projectDays = summaries.map((summary) => buildProjectDay(summary));
    const visits = projectDays
      .flatMap((projectDay) => projectDay.visits)
      .sort((first, second) => first.startAt - second.startAt);
    const linkItems = linkedAgencies
      .filter(({ link }) => needsRelink(link))
      .map(({ agency }) => createExpiredLinkItem(agency));

    return {
      todayVisits: visits.filter(({ day }) => day === "today"),
      tomorrowVisits: visits.filter(({ day }) => day === "tomorrow"),
      nextWorkDayVisits: visits.filter(({ day }) => day === "nextWorkDay"),
      attentionItems: projectDays
        .flatMap((projectDay) => projectDay.attentionItems)
        .concat(linkItems)
        .sort(compareAttentionItems),
    };
  },
  LAST_RESULT_ONLY,
);
