import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { selectUnsentCounts } from "../context/store/selectors/outbox";
import { deleteAccount, signOut } from "../context/store/thunks/session";
import { formatUnsentCounts } from "../utils/syncLabels";
import { useAsyncAction } from "./useAsyncAction";

/** Returns confirmSignOut and confirmDeletion, which warn of what would be lost before they act. */
export function useAccountActions() {
  const dispatch = useDispatch();
  const { confirmAction } = useServices();
  const unsentCounts = useSelector(selectUnsentCounts);
  const signingOut = useAsyncAction(() => dispatch(signOut()));
  const deleting = useAsyncAction(() => dispatch(deleteAccount()));
  const hasUnsent = unsentCounts.totalCount > 0;

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: "Sign out?",
      message: hasUnsent
        ? `This deletes ${formatUnsentCounts(unsentCounts)} not yet sent.`
        : "Your projects come back when you sign in again.",
      confirmLabel: hasUnsent ? "Delete and sign out" : "Sign out",
      isDestructive: hasUnsent,
    });
    if (isConfirmed) await signingOut.run();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: "Delete your account?",
      message:
        "This deletes your Greentag account, your agency links and anything not yet sent. " +
        "It can’t be undone. Your permits and booked inspections stay with each agency.",
      confirmLabel: "Delete account",
      isDestructive: true,
    });
    if (isConfirmed) await deleting.run();
  }

  return {
    confirmSignOut,
    confirmDeletion,
    isSigningOut: signingOut.isPending,
    isDeleting: deleting.isPending,
    errorMessage: deleting.errorMessage ?? signingOut.errorMessage,
  };
}
