const { createHttpClient } = require("./httpClient");

const REDIRECT_OPTIONS = { maxRedirects: 0, validateStatus: (status) => status === 302 };

/**
 * Does what a browser does on an agency's sign-in page: submits the form, and follows the redirect
 * through the server's callback. Resolves with the URL that returns to the app.
 */
async function completeAgencySignIn(authorizationUrl, { login, password }) {
  const client = createHttpClient();
  const form = new URLSearchParams({ login, password }).toString();
  const agencyResponse = await client.post(authorizationUrl, form, REDIRECT_OPTIONS);
  const callbackResponse = await client.get(agencyResponse.headers.location, REDIRECT_OPTIONS);
  return callbackResponse.headers.location;
}

module.exports = { completeAgencySignIn };
