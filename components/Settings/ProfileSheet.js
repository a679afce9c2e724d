import { useProfileForm } from "../../hooks/useProfileForm";
import ProfileFields from "../Form/ProfileFields";
import BottomSheet from "../Modal/BottomSheet";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

/** Edits user's name and phone. Mount it to open it, so that it starts from the saved values. */
export default function ProfileSheet({ user, onClose }) {
  const { getFieldProps, isSaving, errorMessage, saveProfile, closeForm } = useProfileForm(
    user,
    onClose,
  );

  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label="Save" isLoading={isSaving} onPress={saveProfile} />
    </>
  );

  return (
    <BottomSheet isVisible title="Edit profile" footer={footer} onClose={closeForm}>
      <ProfileFields getFieldProps={getFieldProps} onSubmit={saveProfile} />
    </BottomSheet>
  );
}
