import { createSelector } from "@reduxjs/toolkit";

import { selectAgencies, selectAgencyLinksByAgencyId } from "./agencies";

/** `{ agency, link }` of each linked agency, by name. */
export const selectLinkedAgencies = createSelector(
  [selectAgencies, selectAgencyLinksByAgencyId],
  (agencies, linksByAgencyId) =>
    agencies
      .filter(({ id }) => id in linksByAgencyId)
      .map((agency) => ({ agency, link: linksByAgencyId[agency.id] })),
);
