import pluralize from "pluralize";

import {
  formatDateAs,
  formatShortDate,
  formatTime,
  getDayDifference,
  getLocalDate,
  toTimestamp,
} from "./dates";
import { getFullAddress, getProjectTitle } from "./projectSummary";
import { createSearchKey } from "./search";

export const ROLE_LABELS = { inspector: "Inspector", contractor: "Contractor" };

const MAX_BADGE_COUNT = 99;
const WEEKDAY_LABEL_DAY_COUNT = 6;

/** Returns what identifies a thread's project: nickname, address and permit number, if known. */
export function getProjectLabel({ project, permit }) {
  const parts = [getProjectTitle(project), project.nickname && project.address, permit?.number];
  return parts.filter(Boolean).join(" · ");
}

/** Returns the contact's phone; an inspector without one is reached through the agency. */
export function getContactPhone(contact, agency) {
  return contact.phone ?? (contact.role === "inspector" ? agency.phone : null);
}

export function getThreadSearchKey({ project, permit, recipient }) {
  return createSearchKey([
    recipient.name,
    recipient.company,
    project.nickname,
    getFullAddress(project),
    permit?.number,
  ]);
}

function getExcerpt(body, photos) {
  return body.trim().replace(/\s+/g, " ") || pluralize("photo", photos.length, true);
}

/** An unread message takes precedence over the user's draft. */
function getPreview({ ownContactId }, lastMessage, unreadCount, draft) {
  if (draft && unreadCount === 0) return `Draft: ${getExcerpt(draft.body, draft.photos)}`;
  const excerpt = getExcerpt(lastMessage.body, lastMessage.attachments);
  return lastMessage.senderId === ownContactId ? `You: ${excerpt}` : excerpt;
}

/** Returns the row of a thread graph that has a message or a draft. */
export function summarizeThread(graph, messages, unreadCount, draft) {
  const lastMessage = messages.at(-1);
  return {
    ...graph,
    unreadCount,
    preview: getPreview(graph, lastMessage, unreadCount, draft),
    lastMessageTimestamp: lastMessage ? toTimestamp(lastMessage.sentAt) : null,
    hasFailedMessage: messages.some(({ state }) => state === "failed"),
    isSending: lastMessage?.state === "sending",
  };
}

/** Returns the text of an unread badge: "3" or "99+". */
export function formatUnreadCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** Sorts summaries newest first, after those that hold only a draft. */
export function compareThreadSummaries(first, second) {
  const getRank = ({ lastMessageTimestamp }) => lastMessageTimestamp ?? Number.MAX_SAFE_INTEGER;
  return getRank(second) - getRank(first);
}

/** Returns "1:30 PM" for today, then "Yesterday", a weekday within the week, and else the date. */
export function formatThreadTime(instant, timezone, now) {
  const date = getLocalDate(instant, timezone);
  const today = getLocalDate(now, timezone);
  const ageInDays = getDayDifference(date, today);
  if (ageInDays <= 0) return formatTime(instant, timezone);
  if (ageInDays === 1) return "Yesterday";
  return ageInDays <= WEEKDAY_LABEL_DAY_COUNT
    ? formatDateAs(date, "ddd")
    : formatShortDate(date, today);
}
