import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

/**
 * @typedef {object} AgencySignIn
 * @property {() => string} getReturnUrl The app URL that ends the sign-in; its path is "agency-link".
 * @property {(authorizationUrl: string) => Promise<Record<string, string> | null>} open Shows the
 *   agency's page. Resolves with the return URL's query parameters, or null if the user closed it.
 */

function getReturnUrl() {
  return createURL("agency-link");
}

/** @type {AgencySignIn} */
export const agencySignIn = {
  getReturnUrl,
  async open(authorizationUrl) {
    // Agencies share one sign-in host, so a kept cookie would sign in to the previous agency.
    const result = await openAuthSessionAsync(authorizationUrl, getReturnUrl(), {
      preferEphemeralSession: true,
    });
    return result.type === "success" ? Object.fromEntries(new URL(result.url).searchParams) : null;
  },
};
