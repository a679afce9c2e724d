import { useMemo, useRef } from "react";

import { useServices } from "../context/ServicesContext";
import { LINKING_CONFIG } from "./linking";

/**
 * Returns the linking prop of NavigationContainer. The last URL that arrives while signed out opens
 * after sign-in, except for a first-time user, who has no records yet.
 */
export function useLinkingOptions({ isSignedIn, isFirstTimeUser }) {
  const { deepLinks } = useServices();
  const deferredUrlRef = useRef(null);

  return useMemo(() => {
    function deferUrl(url) {
      deferredUrlRef.current = url;
      return null;
    }

    async function getInitialURL() {
      const url = await deepLinks.getInitialURL();
      return isSignedIn ? url : deferUrl(url);
    }

    // NavigationContainer subscribes again when this function changes, after the screens have.
    function subscribe(openUrl) {
      if (!isSignedIn) {
        return deepLinks.subscribe(deferUrl);
      }
      if (deferredUrlRef.current && !isFirstTimeUser) {
        openUrl(deferredUrlRef.current);
      }
      deferredUrlRef.current = null;
      return deepLinks.subscribe(openUrl);
    }

    return { prefixes: deepLinks.prefixes, config: LINKING_CONFIG, getInitialURL, subscribe };
  }, [deepLinks, isSignedIn, isFirstTimeUser]);
}
