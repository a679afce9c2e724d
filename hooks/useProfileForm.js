import { useDispatch } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { updateProfile } from "../context/store/thunks/session";
import { normalizeProfile, validateProfile } from "../utils/accountValidation";
import { getErrorMessage } from "../utils/errorMessages";
import { useAsyncAction } from "./useAsyncAction";
import { useFormFields } from "./useFormFields";

/** State of the form that edits user. onClose is called after a save or a confirmed discard. */
export function useProfileForm(user, onClose) {
  const dispatch = useDispatch();
  const { confirmAction, haptics } = useServices();
  const { values, getFieldProps, validateFields } = useFormFields({
    displayName: user.displayName,
    phone: user.phone ?? "",
  });
  const profile = normalizeProfile(values);
  const saving = useAsyncAction(() => dispatch(updateProfile(profile)));

  async function save() {
    if (validateFields(validateProfile) && (await saving.run())) {
      haptics.notifySuccess();
      onClose();
    }
  }

  async function discard() {
    const isUnchanged = profile.displayName === user.displayName && profile.phone === user.phone;
    const canClose =
      isUnchanged ||
      (await confirmAction({
        title: "Discard your changes?",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return {
    getFieldProps,
    isSaving: saving.isPending,
    errorMessage: saving.error && getErrorMessage(saving.error),
    save,
    discard,
  };
}
