/**
 * @param {string | null} cursor null asks for everything.
 * @returns {Promise<import("./types").SyncPage>}
 */
export function fetchSyncPage(sendRequest, cursor) {
  return sendRequest({ url: "/sync", params: { since: cursor } });
}

export function requestAgencyPoll(sendRequest) {
  return sendRequest({ method: "POST", url: "/sync/refresh" });
}
