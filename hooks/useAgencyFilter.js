import { useState } from "react";
import { useSelector } from "react-redux";

import { selectAgencies } from "../context/store/selectors/agencies";

/** Returns the state of an agency FilterChip. agencyId is null for all, also after an unlink. */
export function useAgencyFilter() {
  const agencies = useSelector(selectAgencies);
  const [chosenAgencyId, setAgencyId] = useState(null);

  return {
    agencyId: agencies.some(({ id }) => id === chosenAgencyId) ? chosenAgencyId : null,
    setAgencyId,
    agencyOptions: [
      { value: null, label: "All agencies" },
      ...agencies.map(({ id, name }) => ({ value: id, label: name })),
    ],
  };
}
