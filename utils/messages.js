import { formatDateAs, formatShortDate, getDayDifference, getLocalDate } from "./dates";

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 10;
const MAX_PHOTO_BYTE_COUNT = 15 * 1024 * 1024;
const MAX_PHOTO_PIXEL_COUNT = 50_000_000;

export function isPhotoWithinLimits({ byteCount, width, height }) {
  return byteCount <= MAX_PHOTO_BYTE_COUNT && width * height <= MAX_PHOTO_PIXEL_COUNT;
}

/** Returns a message's attachments, with isLocal set on those that the outbox still holds. */
export function listAttachments({ attachments, photos = [] }) {
  return attachments.map((attachment) => ({
    ...attachment,
    isLocal: photos.some(({ id }) => id === attachment.id),
  }));
}

/** Returns "Today", "Yesterday" or "Friday, Jan 8". */
function formatDayLabel(date, today) {
  const relativeLabel = ["Today", "Yesterday"][getDayDifference(date, today)];
  return relativeLabel ?? `${formatDateAs(date, "dddd")}, ${formatShortDate(date, today)}`;
}

/**
 * Returns `{ message, dayLabel }` rows, newest first, for messages that are oldest first. dayLabel
 * is set on the first message of each day in timezone, and is null otherwise.
 */
export function listMessageRows(messages, timezone, today) {
  const dates = messages.map(({ sentAt }) => getLocalDate(sentAt, timezone));
  return messages
    .map((message, index) => ({
      message,
      dayLabel: dates[index] === dates[index - 1] ? null : formatDayLabel(dates[index], today),
    }))
    .reverse();
}

/** Returns "Sending…", "Not sent", "Sent" or "Read" for one of the user's own messages. */
export function getDeliveryLabel({ state, readBy }, recipientId) {
  if (state === "sending") return "Sending…";
  if (state === "failed") return "Not sent";
  return readBy.includes(recipientId) ? "Read" : "Sent";
}
