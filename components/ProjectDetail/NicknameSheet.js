import { useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { getErrorMessage, getFieldErrorMessage } from "../../utils/errorMessages";
import { MAX_NICKNAME_LENGTH } from "../../utils/projectOverview";
import { countCharacters } from "../../utils/textValidation";
import TextField from "../Form/TextField";
import BottomSheet from "../Modal/BottomSheet";
import Button from "../ui/Button";

/** Edits a project's nickname; onSave gets null for an empty one. Mount it only while it is open. */
export default function NicknameSheet({ nickname, onSave, onClose }) {
  const { confirmAction } = useServices();
  const [text, setText] = useState(nickname ?? "");
  const nextNickname = text.trim() || null;
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_NICKNAME_LENGTH;
  const { run, isPending, error } = useAsyncAction(async () => {
    await onSave(nextNickname);
    onClose();
  });
  const saveErrorMessage = error ? getErrorMessage(error) : undefined;

  function handleSave() {
    if (!isTooLong) run();
  }

  async function handleClose() {
    const canClose =
      nextNickname === nickname ||
      (await confirmAction({
        title: "Discard your changes?",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <BottomSheet
      isVisible
      title="Name this job"
      onClose={handleClose}
      footer={
        <Button label="Save" isLoading={isPending} isDisabled={isTooLong} onPress={handleSave} />
      }
    >
      <TextField
        label="Nickname"
        hint="Only you see it. Leave it empty to show the address."
        placeholder="Garcia kitchen"
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSave}
        counter={{ count: characterCount, max: MAX_NICKNAME_LENGTH }}
        error={isTooLong ? getFieldErrorMessage("nickname", "too_long") : saveErrorMessage}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </BottomSheet>
  );
}
