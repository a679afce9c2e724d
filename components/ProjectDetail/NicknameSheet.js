import { useState } from "react";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useConfirmDiscard } from "../../hooks/useConfirmDiscard";
import { getFieldErrorMessage } from "../../utils/errorMessages";
import { MAX_NICKNAME_LENGTH } from "../../utils/projectOverview";
import { countCharacters } from "../../utils/textValidation";
import TextField from "../Form/TextField";
import BottomSheet from "../Modal/BottomSheet";
import Button from "../ui/Button";

/** Edits a project's nickname; onSave gets null for an empty one. Mount it only while it is open. */
export default function NicknameSheet({ nickname, onSave, onClose }) {
  const confirmDiscard = useConfirmDiscard();
  const [text, setText] = useState(nickname ?? "");
  const nextNickname = text.trim() || null;
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_NICKNAME_LENGTH;
  const { run, isPending, errorMessage } = useAsyncAction(async () => {
    await onSave(nextNickname);
    onClose();
  });

  function handleSave() {
    if (!isTooLong) run();
  }

  async function handleClose() {
    if (nextNickname === nickname || (await confirmDiscard())) onClose();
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
        error={isTooLong ? getFieldErrorMessage("nickname", "too_long") : errorMessage}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </BottomSheet>
  );
}
