import { useSelector } from "react-redux";

import { selectLinkedAgencies } from "../context/store/selectors/linkedAgencies";

/** Returns `{ agency, link }` of each linked agency, by name. */
export function useLinkedAgencies() {
  return useSelector(selectLinkedAgencies);
}
