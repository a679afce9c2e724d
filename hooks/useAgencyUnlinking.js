import { useDispatch, useStore } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { countAgencyUnsent } from "../context/store/selectors/agencyData";
import { unlinkAgency } from "../context/store/thunks/agencies";
import { formatUnsentCounts } from "../utils/syncLabels";
import { useAsyncAction } from "./useAsyncAction";

function getUnlinkWarning(unsentCounts) {
  const sentences = [
    "Its projects will be removed from this phone.",
    unsentCounts.totalCount > 0 && `This deletes ${formatUnsentCounts(unsentCounts)} not yet sent.`,
    "Inspections that are already booked still stand.",
  ];
  return sentences.filter(Boolean).join(" ");
}

/** Returns confirmUnlink(), which asks before it unlinks agency, with its progress and error. */
export function useAgencyUnlinking(agency) {
  const dispatch = useDispatch();
  const store = useStore();
  const { confirmAction } = useServices();
  const { run, isPending, errorMessage } = useAsyncAction(() => dispatch(unlinkAgency(agency.id)));

  async function confirmUnlink() {
    const isConfirmed = await confirmAction({
      title: `Unlink ${agency.name}?`,
      message: getUnlinkWarning(countAgencyUnsent(store.getState(), agency.id)),
      confirmLabel: "Unlink",
      isDestructive: true,
    });
    if (isConfirmed) await run();
  }

  return { confirmUnlink, isPending, errorMessage };
}
