/** @returns {Promise<import("./types").Agency[]>} */
export async function fetchAgencies(sendRequest) {
  return (await sendRequest({ url: "/agencies" })).agencies;
}

/** @returns {Promise<{ authorizationUrl: string }>} */
export function createAuthorization(sendRequest, { agencyId, returnUrl }) {
  const data = { agencyId, returnUrl };
  return sendRequest({ method: "POST", url: "/agency-links/authorizations", data });
}

/**
 * @param {Record<string, string>} returnParams The query of the URL that ended the agency sign-in.
 * @returns {Promise<import("./types").AgencyLink>}
 */
export function createAgencyLink(sendRequest, returnParams) {
  const { code, state, agency_name: agencyName, environment } = returnParams;
  const data = { code, state, agencyName, environment };
  return sendRequest({ method: "POST", url: "/agency-links", data });
}

export function deleteAgencyLink(sendRequest, linkId) {
  return sendRequest({ method: "DELETE", url: `/agency-links/${linkId}` });
}
