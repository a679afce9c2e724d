import { createSelector } from "@reduxjs/toolkit";

import { getLinkState } from "../../../utils/agencyLinkStatus";
import { listRows } from "../entityTable";
import { LOOKUP_IDS, selectLookup } from "../lookups";
import { indexBy } from "./memoize";

/** The linked agencies, by name. */
export const selectAgencies = createSelector([(state) => state.entities.agencies], (table) =>
  listRows(table).sort((first, second) => first.name.localeCompare(second.name)),
);
export const selectAgenciesById = createSelector([selectAgencies], (rows) => indexBy(rows));

const selectAgencyLinks = createSelector(
  [(state) => state.entities.agencyLinks, selectAgenciesById],
  (table, agenciesById) => listRows(table).filter((link) => link.agencyId in agenciesById),
);
export const selectAgencyLinksByAgencyId = createSelector([selectAgencyLinks], (links) =>
  indexBy(links, "agencyId"),
);
export const selectAgencyLink = (state, agencyId) => selectAgencyLinksByAgencyId(state)[agencyId];

/** Whether the server is still reading a newly linked agency's projects. */
export const selectIsImportingAgency = (state) =>
  selectAgencyLinks(state).some((link) => getLinkState(link) === "importing");

/** Every agency that can be linked, or undefined until loadSupportedAgencies first succeeds. */
export const selectSupportedAgencies = (state) => selectLookup(state, LOOKUP_IDS.supportedAgencies);
