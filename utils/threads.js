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

const WEEKDAY_LABEL_DAY_COUNT = 6;

/** Returns what identifies a thread's job: nickname, address and permit number, as far as known. */
export function getJobLabel({ project, permit }) {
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

function getPreview({ body, attachments }, isOwn) {
  const text = body.replace(/\s+/g, " ") || pluralize("photo", attachments.length, true);
  return isOwn ? `You: ${text}` : text;
}

/** Returns the row of a thread graph that has at least one message. */
export function summarizeThread(graph, messages, unreadCount) {
  const lastMessage = messages.at(-1);
  return {
    ...graph,
    unreadCount,
    preview: getPreview(lastMessage, lastMessage.senderId === graph.ownContactId),
    lastMessageTimestamp: toTimestamp(lastMessage.sentAt),
    hasFailedMessage: messages.some(({ state }) => state === "failed"),
    isSending: lastMessage.state === "sending",
  };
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
