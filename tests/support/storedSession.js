import { Buffer } from "node:buffer";

import { saveCredentials } from "../../context/store/credentials";
import { openUserDatabase } from "../../database/connection";
import { writePatch, writeSyncPage } from "../../database/patches";

/** Returns an unsigned JWT that expires at `expiresAt`; `name` tells two tokens apart. */
export function buildAccessToken(name, expiresAt = "2100-01-01T00:00:00Z") {
  const claims = JSON.stringify({ name, exp: Date.parse(expiresAt) / 1000 });
  return `header.${Buffer.from(claims).toString("base64url")}.signature`;
}

export const SIGN_IN_FORM = { email: "sam@example.com", code: "123456" };
export const TOKENS = { accessToken: buildAccessToken("first"), refreshToken: "refresh-1" };

/**
 * Leaves `services` as a phone on which the first of `account.users` has signed in and synced.
 *
 * @param {Record<string, object[]>} account Rows by collection, as from buildAccount. It may also
 *   hold the local lists: drafts, messageDrafts, outbox and lookups.
 */
export async function seedSession(services, account) {
  const userId = account.users[0].id;
  const { drafts, messageDrafts, outbox, lookups, ...changes } = account;
  const page = { cursor: "seeded", hasMore: false, isFullSync: true, changes, removals: {} };
  const syncedAt = new Date(services.clock.now()).toISOString();

  const database = await openUserDatabase(services.sqlite, userId);
  await database.runTask(async (connection) => {
    await writeSyncPage(connection, page, syncedAt);
    await writePatch(connection, { changes: { drafts, messageDrafts, outbox, lookups } });
  });
  await database.close();
  await saveCredentials(services, { ...TOKENS, userId });
}
