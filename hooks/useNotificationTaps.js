import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { ROUTES } from "../constants/routes";
import { useServices } from "../context/ServicesContext";
import { useOpenThread } from "./useOpenThread";

/** Opens the screen of each tapped notification, including the one that launched the app. */
export function useNotificationTaps() {
  const navigation = useNavigation();
  const openThread = useOpenThread();
  const { pushGateway } = useServices();

  useEffect(
    () =>
      pushGateway.onTap(({ data: { threadId, inspectionId, agencyId } }) => {
        if (threadId) openThread(threadId);
        else if (inspectionId) navigation.push(ROUTES.INSPECTION_DETAIL, { inspectionId });
        else if (agencyId) navigation.navigate(ROUTES.LINK_AGENCIES);
      }),
    [navigation, openThread, pushGateway],
  );
}
