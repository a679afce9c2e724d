export function requestCode(sendRequest, email) {
  return sendRequest({ method: "POST", url: "/auth/code", data: { email } });
}

/** @returns {Promise<import("./types").Session>} */
export function createSession(sendRequest, { email, code, displayName, phone }) {
  const data = { email, code, displayName, phone };
  return sendRequest({ method: "POST", url: "/auth/session", data });
}

export function refreshTokens(sendRequest, refreshToken) {
  return sendRequest({ method: "POST", url: "/auth/refresh", data: { refreshToken } });
}

export function revokeSession(sendRequest, refreshToken) {
  return sendRequest({ method: "POST", url: "/auth/sign-out", data: { refreshToken } });
}
