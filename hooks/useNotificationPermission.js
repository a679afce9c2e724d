import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { enableNotifications } from "../context/store/thunks/session";
import { useIsAppActive } from "./useIsAppActive";

/**
 * Returns permission ("granted", "denied", "undetermined", or null until it is read), which is
 * read again on return from another screen or from the system settings.
 */
export function useNotificationPermission() {
  const dispatch = useDispatch();
  const { pushGateway, systemSettings } = useServices();
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    if (isAppActive && isFocused) pushGateway.getPermission().then(setPermission);
  }, [pushGateway, isAppActive, isFocused]);

  async function requestPermission() {
    const isGranted = await dispatch(enableNotifications());
    setPermission(isGranted ? "granted" : "denied");
  }

  return { permission, requestPermission, openSystemSettings: systemSettings.open };
}
