import { useDispatch } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { updateProfile } from "../context/store/thunks/session";
import { normalizeProfile, validateProfile } from "../utils/accountValidation";
import { useAsyncAction } from "./useAsyncAction";
import { useConfirmDiscard } from "./useConfirmDiscard";
import { useFormFields } from "./useFormFields";

/** State of the form that edits user. onClose is called after a save or a confirmed discard. */
export function useProfileForm(user, onClose) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const { values, getFieldProps, validateFields } = useFormFields({
    displayName: user.displayName,
    phone: user.phone ?? "",
  });
  const profile = normalizeProfile(values);
  const saving = useAsyncAction(() => dispatch(updateProfile(profile)));

  async function saveProfile() {
    if (validateFields(validateProfile) && (await saving.run())) {
      haptics.notifySuccess();
      onClose();
    }
  }

  async function closeForm() {
    const isUnchanged = profile.displayName === user.displayName && profile.phone === user.phone;
    if (isUnchanged || (await confirmDiscard())) onClose();
  }

  return {
    getFieldProps,
    isSaving: saving.isPending,
    errorMessage: saving.errorMessage,
    saveProfile,
    closeForm,
  };
}
