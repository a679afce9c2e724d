import { useSelector } from "react-redux";

import {
  selectIsFirstTimeUser,
  selectIsSignedIn,
  selectWasSessionExpired,
} from "../context/store/selectors/session";

export function useSession() {
  return {
    isSignedIn: useSelector(selectIsSignedIn),
    isFirstTimeUser: useSelector(selectIsFirstTimeUser),
    wasSessionExpired: useSelector(selectWasSessionExpired),
  };
}
