import { refreshTokens } from "./auth";

const EXPIRY_MARGIN_MS = 30_000;

function getExpiryMs(accessToken) {
  const base64Claims = accessToken.split(".")[1].replaceAll("-", "+").replaceAll("_", "/");
  return JSON.parse(atob(base64Claims)).exp * 1000;
}

export function createAuthorizationHeaders(accessToken) {
  return { Authorization: `Bearer ${accessToken}` };
}

/**
 * Adds the bearer token to `sendRequest`. A 401 causes one refresh, which concurrent requests
 * share. Only a 401 from the refresh or from the repeated request calls `onUnauthorized`; any other
 * failure keeps the tokens, since the server honours a refresh token until its successor is used.
 *
 * @param {import("./client").SendRequest} sendRequest
 * @param {object} options
 * @param {{ accessToken: string, refreshToken: string }} options.tokens
 * @param {(tokens: object) => Promise<void>} options.saveTokens
 * @param {() => void} options.onUnauthorized
 */
export function createAuthenticatedClient(sendRequest, { tokens, saveTokens, onUnauthorized }) {
  let currentTokens = tokens;
  let pendingRefresh = null;

  async function rotateTokens() {
    try {
      const newTokens = await refreshTokens(sendRequest, currentTokens.refreshToken);
      await saveTokens(newTokens);
      currentTokens = newTokens;
    } finally {
      pendingRefresh = null;
    }
  }

  async function replaceAccessToken(staleAccessToken) {
    if (staleAccessToken === currentTokens.accessToken) {
      await (pendingRefresh ??= rotateTokens());
    }
    return currentTokens.accessToken;
  }

  function sendWithToken(config, accessToken) {
    const headers = { ...config.headers, ...createAuthorizationHeaders(accessToken) };
    return sendRequest({ ...config, headers });
  }

  async function sendWithNewToken(config, staleAccessToken) {
    try {
      return await sendWithToken(config, await replaceAccessToken(staleAccessToken));
    } catch (error) {
      if (error.status === 401) {
        onUnauthorized();
      }
      throw error;
    }
  }

  return {
    /** @type {import("./client").SendRequest} */
    async sendRequest(config) {
      const { accessToken } = currentTokens;
      try {
        return await sendWithToken(config, accessToken);
      } catch (error) {
        if (error.status !== 401) {
          throw error;
        }
        return sendWithNewToken(config, accessToken);
      }
    },

    getTokens: () => currentTokens,

    /**
     * Returns an access token for a request that this client does not send, refreshed if it
     * expires around `nowMs`. When the refresh fails it returns the old token.
     */
    async getFreshAccessToken(nowMs) {
      const { accessToken } = currentTokens;
      const isFresh = getExpiryMs(accessToken) - nowMs > EXPIRY_MARGIN_MS;
      return isFresh ? accessToken : replaceAccessToken(accessToken).catch(() => accessToken);
    },
  };
}
