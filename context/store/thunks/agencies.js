import {
  createAgencyLink,
  createAuthorization,
  deleteAgencyLink,
  fetchAgencies,
} from "../../../api/agencies";
import { ApiError } from "../../../api/ApiError";
import { LOOKUP_IDS, saveLookup } from "../lookups";
import { listUnsentPhotos, removePhotos } from "../outbox/photos";
import { ignoreError } from "../promises";
import { selectAgencyLink } from "../selectors/agencies";
import { listAgencyEntityIds, listAgencyLocalRecords } from "../selectors/agencyData";
import { createSessionThunk } from "../userSession";
import { runSync, writeServerResult } from "./sync";

/** Fetches and caches every agency that can be linked; read them with selectSupportedAgencies. */
export function loadSupportedAgencies() {
  return createSessionThunk(async ({ session }) => {
    const value = await fetchAgencies(session.sendRequest);
    return saveLookup(session, { id: LOOKUP_IDS.supportedAgencies, value });
  });
}

/**
 * Opens the agency's sign-in, links or re-links it, and syncs. Resolves with the AgencyLink, or
 * with null when the user closed the sign-in. The projects arrive with later syncs.
 */
export function linkAgency(agencyId) {
  return createSessionThunk(async (context) => {
    const { agencySignIn } = context.services;
    const { sendRequest } = context.session;
    const returnUrl = agencySignIn.getReturnUrl();
    const { authorizationUrl } = await createAuthorization(sendRequest, { agencyId, returnUrl });
    const returnParams = await agencySignIn.open(authorizationUrl);
    if (returnParams === null) {
      return null;
    }
    if (!returnParams.code) {
      throw new ApiError("authorization_refused", `The agency returned ${returnParams.error}`);
    }
    const link = await createAgencyLink(sendRequest, returnParams);
    await runSync(context).catch(ignoreError);
    return link;
  });
}

/**
 * Unlinks the agency, and removes its projects, drafts and unsent items from the phone. Needs a
 * connection. Confirm first: see countAgencyUnsent.
 */
export function unlinkAgency(agencyId) {
  return createSessionThunk(async ({ getState, services, session }) => {
    await session.cacheLoad;
    // Read before the request: a sync during it may already remove the rows that lead to them.
    const linkId = selectAgencyLink(getState(), agencyId).id;
    const entityIds = listAgencyEntityIds(getState(), agencyId);
    const localRecords = listAgencyLocalRecords(getState(), agencyId);

    await deleteAgencyLink(session.sendRequest, linkId).catch((error) => {
      if (error.code !== "not_found") {
        throw error;
      }
    });

    const localIds = Object.entries(localRecords).map(([name, records]) => [
      name,
      records.map(({ id }) => id),
    ]);
    await writeServerResult(session, () => ({
      removals: { agencyLinks: [linkId], ...entityIds, ...Object.fromEntries(localIds) },
    }));
    await removePhotos(services, listUnsentPhotos(localRecords));
  });
}
