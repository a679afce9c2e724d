import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { ROUTES } from "../constants/routes";

/**
 * Returns openThread(threadId). It reuses a Thread screen that is in the stack: two compose boxes of
 * one thread would overwrite each other's draft.
 */
export function useOpenThread() {
  const navigation = useNavigation();

  return useCallback(
    (threadId) => navigation.navigate(ROUTES.THREAD, { threadId }, { pop: true }),
    [navigation],
  );
}
