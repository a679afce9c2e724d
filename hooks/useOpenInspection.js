import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "react-redux";

import { ROUTES } from "../constants/routes";
import { selectPermit } from "../context/store/selectors/projects";
import { isDraft } from "../utils/inspectionStatus";

/** Returns a stable function that opens a draft in the form and any other inspection in detail. */
export function useOpenInspection() {
  const navigation = useNavigation();
  const store = useStore();

  return useCallback(
    (inspection) => {
      if (isDraft(inspection)) {
        const { projectId } = selectPermit(store.getState(), inspection.permitId);
        navigation.navigate(ROUTES.REQUEST_INSPECTION, { projectId, draftId: inspection.id });
      } else {
        navigation.navigate(ROUTES.INSPECTION_DETAIL, { inspectionId: inspection.id });
      }
    },
    [navigation, store],
  );
}
