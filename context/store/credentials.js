const CREDENTIALS_KEY = "credentials";
const INSTALLATION_ID_KEY = "installationId";

/** @typedef {{ userId: string, accessToken: string, refreshToken: string }} Credentials */

/** @returns {Promise<Credentials | null>} */
export async function loadCredentials({ tokenStorage }) {
  return JSON.parse(await tokenStorage.getItem(CREDENTIALS_KEY));
}

/** Stores all values under one key, so that an interrupted write cannot mix two token pairs. */
export function saveCredentials({ tokenStorage }, { userId, accessToken, refreshToken }) {
  const value = JSON.stringify({ userId, accessToken, refreshToken });
  return tokenStorage.setItem(CREDENTIALS_KEY, value);
}

export function removeCredentials({ tokenStorage }) {
  return tokenStorage.removeItem(CREDENTIALS_KEY);
}

export async function ensureInstallationId({ tokenStorage, createId }) {
  const installationId = (await tokenStorage.getItem(INSTALLATION_ID_KEY)) ?? createId();
  await tokenStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
