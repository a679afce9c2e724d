import { createAuthorizationHeaders } from "./authenticatedClient";

export const MAX_READ_MARK_COUNT = 500;

/** A photo of several megabytes needs longer than REQUEST_TIMEOUT_MS on a weak signal. */
const UPLOAD_TIMEOUT_MS = 90_000;

/** @returns {Promise<import("./types").Thread[]>} */
export async function fetchThreads(sendRequest) {
  return (await sendRequest({ url: "/threads" })).threads;
}

/** @returns {Promise<import("./types").Message>} */
export function createMessage(sendRequest, threadId, { id, body, attachmentIds }) {
  const data = { id, body, attachmentIds };
  return sendRequest({ method: "POST", url: `/threads/${threadId}/messages`, data });
}

export function deleteMessage(sendRequest, threadId, messageId) {
  return sendRequest({ method: "DELETE", url: `/threads/${threadId}/messages/${messageId}` });
}

export function markMessagesRead(sendRequest, threadId, messageIds) {
  return sendRequest({ method: "POST", url: `/threads/${threadId}/read`, data: { messageIds } });
}

/** @param {object} formPart The file, as FormData.append takes it. */
export function uploadAttachment(sendRequest, threadId, attachmentId, formPart) {
  const data = new FormData();
  data.append("file", formPart);
  return sendRequest({
    method: "PUT",
    url: `/threads/${threadId}/attachments/${attachmentId}`,
    data,
    headers: { "Content-Type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

/** Returns the expo-image source of an attachment. */
export function createAttachmentSource({ apiUrl, accessToken, attachmentId, isThumbnail }) {
  const path = `/attachments/${attachmentId}${isThumbnail ? "/thumbnail" : ""}`;
  return { uri: apiUrl + path, headers: createAuthorizationHeaders(accessToken), cacheKey: path };
}
