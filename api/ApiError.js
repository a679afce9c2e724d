const CONNECTION_CODES = ["offline", "timeout"];
const RETRYABLE_CODES = [...CONNECTION_CODES, "record_busy", "rate_limited"];

/** A failed operation. `message` is technical; the user's words derive from `code`. */
export class ApiError extends Error {
  /**
   * @param {string} code The server's error code, or a local one such as `offline` or `timeout`.
   * @param {string} message
   * @param {{ fields?: Record<string, string>, status?: number, retryAfterMs?: number }} [details]
   *   `fields` maps a field name to an error code; `status` is the HTTP status, when there was a
   *   response; `retryAfterMs` is the minimum delay before a retry.
   */
  constructor(code, message, { fields, status, retryAfterMs = 0 } = {}) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.fields = fields ?? {};
    this.status = status ?? null;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Returns whether the request got no response, so its outcome is unknown. */
export function isConnectionError(error) {
  return CONNECTION_CODES.includes(error.code);
}

/** Returns whether the server definitively rejected the request, so a retry cannot succeed. */
export function isRefusal(error) {
  const isClientError = error.status >= 400 && error.status < 500;
  const isTransient = [401, 408, 429].includes(error.status);
  return isClientError && !isTransient && !RETRYABLE_CODES.includes(error.code);
}
