import moment from "moment-timezone";
import pluralize from "pluralize";

import { formatInlineDate, formatTime, getLocalDate, MINUTE_MS, toTimestamp } from "./dates";

const UNSENT_NOUNS = {
  requestCount: "request",
  messageCount: "message",
  draftCount: "draft",
  editCount: "change",
};

/** Returns "Last synced 9:40 AM", with the day when it is not today in timezone. */
export function formatLastSynced(lastSyncedAt, now, timezone) {
  const date = getLocalDate(lastSyncedAt, timezone);
  const today = getLocalDate(now, timezone);
  const dayText = date >= today ? "" : `${formatInlineDate(date, today)}, `;
  return `Last synced ${dayText}${formatTime(lastSyncedAt, timezone)}`;
}

/** Returns "just now" or "5 minutes ago". */
export function formatAge(instant, now) {
  const timestamp = toTimestamp(instant);
  return now - timestamp < MINUTE_MS ? "just now" : moment(timestamp).from(now);
}

/** Returns "2 requests, 1 message and 1 draft" for the result of countUnsent. */
export function formatUnsentCounts(counts) {
  const parts = Object.entries(UNSENT_NOUNS)
    .filter(([key]) => counts[key] > 0)
    .map(([key, noun]) => pluralize(noun, counts[key], true));
  return [parts.slice(0, -1).join(", "), parts.at(-1)].filter(Boolean).join(" and ");
}
