import { useSyncExternalStore } from "react";

import { useServices } from "../context/ServicesContext";

/** Returns whether the app is in the foreground. */
export function useIsAppActive() {
  const { appState } = useServices();

  return useSyncExternalStore(appState.subscribe, appState.getIsActive);
}
