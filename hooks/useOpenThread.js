import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { ROUTES } from "../constants/routes";

/** Returns openThread(threadId). */
export function useOpenThread() {
  const navigation = useNavigation();

  return useCallback((threadId) => navigation.navigate(ROUTES.THREAD, { threadId }), [navigation]);
}
