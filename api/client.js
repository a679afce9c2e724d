import { create as createAxios } from "axios";

import { ApiError } from "./ApiError";

export const REQUEST_TIMEOUT_MS = 15_000;

const FALLBACK_CODES = { 401: "unauthorized", 413: "payload_too_large", 429: "rate_limited" };

/** Bounds how long one Retry-After header, which may be a proxy's, can hold back the outbox. */
const MAX_RETRY_AFTER_MS = 300_000;

function getRetryAfterMs(headers) {
  return Math.min(Number(headers["retry-after"]) * 1000 || 0, MAX_RETRY_AFTER_MS);
}

function toApiError({ response, code, message }) {
  if (!response) {
    const isTimeout = code === "ECONNABORTED" || code === "ETIMEDOUT";
    return new ApiError(isTimeout ? "timeout" : "offline", message);
  }
  const { status, data, headers } = response;
  const retryAfterMs = getRetryAfterMs(headers);
  if (data?.error?.code) {
    const details = { fields: data.error.fields, status, retryAfterMs };
    return new ApiError(data.error.code, data.error.message, details);
  }
  // A proxy answered. Only these statuses tell anything about the request itself.
  return status in FALLBACK_CODES
    ? new ApiError(FALLBACK_CODES[status], message, { status, retryAfterMs })
    : new ApiError("server_error", message, { retryAfterMs });
}

/** A captive portal answers any request with 200 and its own page. */
function isPortalPage(response) {
  return String(response.headers["content-type"]).includes("text/html") && response.status === 200;
}

/**
 * @typedef {(config: import("axios").AxiosRequestConfig) => Promise<any>} SendRequest
 *   Resolves with the response body; rejects with an ApiError.
 */

/**
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {() => boolean} options.getIsConnected Without a connection a request fails at once.
 * @param {(isReachable: boolean) => void} [options.onReachability] Called after each request with
 *   whether the server responded.
 * @param {AbortSignal} [options.signal] Aborts every request.
 * @returns {SendRequest} Sends without credentials.
 */
export function createClient({ apiUrl, getIsConnected, onReachability, signal }) {
  const instance = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, signal });

  return async function sendRequest(config) {
    if (!getIsConnected()) {
      throw new ApiError("offline", "The device has no network connection");
    }
    let response;
    try {
      response = await instance.request(config);
    } catch (error) {
      if (signal?.aborted) {
        throw new ApiError("unauthorized", "The session ended during the request");
      }
      onReachability?.(error.response !== undefined);
      throw toApiError(error);
    }
    onReachability?.(!isPortalPage(response));
    if (isPortalPage(response)) {
      throw new ApiError("offline", "The response is an HTML page, not JSON");
    }
    return response.data;
  };
}
