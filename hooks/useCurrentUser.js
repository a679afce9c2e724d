import { useSelector } from "react-redux";

import { selectCurrentUser } from "../context/store/selectors/session";

/** Returns the signed-in User, or undefined until the cache has it. */
export function useCurrentUser() {
  return useSelector(selectCurrentUser);
}
