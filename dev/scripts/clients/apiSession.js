const { waitUntil } = require("../waitUntil");
const { completeAgencySignIn } = require("./agencySignIn");
const { createHttpClient, createRequestSender } = require("./httpClient");

const RETURN_URL = "greentag://agency-link";
const IMPORT_TIMEOUT_MS = 300_000;

/**
 * Signs in through the real API, and resolves with a client that acts as that user without the app.
 *
 * @param {{apiUrl: string, inbox: object}} stack
 * @param {{email: string, displayName: string, phone?: string}} profile
 */
async function createApiSession({ apiUrl, inbox }, { email, displayName, phone }) {
  const send = createRequestSender(createHttpClient(apiUrl));
  const code = await inbox.receiveSignInCode(email, () => send("POST", "/auth/code", { email }));
  const body = { email, code, displayName, ...(phone && { phone }) };
  const { user, accessToken, refreshToken } = await send("POST", "/auth/session", body);
  const tokens = { accessToken, refreshToken };
  let entitiesByCollection = {};
  let cursor;

  /** Resolves with the response's body. Refreshes the tokens once after a 401. */
  async function sendRequest(method, url, data, config = {}) {
    const sendWithToken = () => {
      const headers = { ...config.headers, Authorization: `Bearer ${tokens.accessToken}` };
      return send(method, url, data, { ...config, headers });
    };
    return sendWithToken().catch(async (error) => {
      if (error.status !== 401) throw error;
      const refreshBody = { refreshToken: tokens.refreshToken };
      Object.assign(tokens, await send("POST", "/auth/refresh", refreshBody));
      return sendWithToken();
    });
  }

  function applySyncPage({ isFullSync, changes, removals }) {
    if (isFullSync) entitiesByCollection = {};
    for (const [collection, entities] of Object.entries(changes)) {
      entitiesByCollection[collection] ??= new Map();
      entities.forEach((entity) => entitiesByCollection[collection].set(entity.id, entity));
    }
    for (const [collection, ids] of Object.entries(removals)) {
      ids.forEach((id) => entitiesByCollection[collection]?.delete(id));
    }
  }

  /** Syncs, and resolves with all of the user's entities in collection. */
  async function listEntities(collection) {
    let page;
    do {
      page = await sendRequest("GET", "/sync", undefined, { params: { since: cursor } });
      applySyncPage(page);
      cursor = page.cursor;
    } while (page.hasMore);
    return [...(entitiesByCollection[collection]?.values() ?? [])];
  }

  /** Syncs until an entity in collection matches predicate, and resolves with it. */
  function waitForEntity(collection, predicate, options) {
    return waitUntil(async () => (await listEntities(collection)).find(predicate), {
      description: `an entity in ${collection} that matches ${predicate}`,
      intervalMs: 250,
      ...options,
    });
  }

  /** Links the agency with credentials, {login, password}, and waits for its import. */
  async function linkAgency(agencyId, credentials) {
    const { authorizationUrl } = await sendRequest("POST", "/agency-links/authorizations", {
      agencyId,
      returnUrl: RETURN_URL,
    });
    const query = new URL(await completeAgencySignIn(authorizationUrl, credentials)).searchParams;
    const { id } = await sendRequest("POST", "/agency-links", {
      code: query.get("code"),
      state: query.get("state"),
      agencyName: query.get("agency_name"),
      environment: query.get("environment"),
    });
    const isImported = (link) => link.id === id && link.lastSyncAt;
    return waitForEntity("agencyLinks", isImported, {
      description: `the import from ${agencyId} for ${email}`,
      timeoutMs: IMPORT_TIMEOUT_MS,
    });
  }

  const signOut = () => send("POST", "/auth/sign-out", { refreshToken: tokens.refreshToken });

  return { user, tokens, sendRequest, listEntities, waitForEntity, linkAgency, signOut };
}

module.exports = { createApiSession };
