import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";

import { ROUTES } from "../constants/routes";
import { refreshFromAgencies } from "../context/store/thunks/refresh";
import { useAgencyLinking } from "./useAgencyLinking";
import { useAsyncAction } from "./useAsyncAction";
import { useOpenInspection } from "./useOpenInspection";
import { usePhoneCall } from "./usePhoneCall";

/** Returns openItem and runAction for one AttentionItem, with the action's progress and error. */
export function useAttentionActions({ action, agency, project, permit, inspection }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openInspection = useOpenInspection();
  const callPhone = usePhoneCall();
  const linking = useAgencyLinking();
  const sending = useAsyncAction(() => dispatch(refreshFromAgencies()));

  function openItem() {
    if (inspection) openInspection(inspection);
    else if (permit) navigation.navigate(ROUTES.PERMIT_HISTORY, { permitId: permit.id });
    else navigation.navigate(ROUTES.LINK_AGENCIES);
  }

  function openRequestForm(params) {
    navigation.navigate(ROUTES.REQUEST_INSPECTION, { projectId: project.id, ...params });
  }

  const handlersByAction = {
    reinspect: () =>
      openRequestForm({
        permitId: inspection.permitId,
        type: inspection.type,
        reinspectionOfId: inspection.id,
      }),
    rebook: () => openRequestForm({ permitId: inspection.permitId, type: inspection.type }),
    edit: () => openRequestForm({ draftId: inspection.id }),
    book: () => openRequestForm({ permitId: permit.id }),
    send: () => sending.run(),
    call: () => callPhone(agency.phone),
    relink: () => linking.linkAgency(agency.id),
    open: openItem,
  };

  return {
    openItem,
    runAction: handlersByAction[action],
    isPending: sending.isPending || linking.isLinking,
    errorMessage: sending.errorMessage ?? linking.errorMessage,
  };
}
