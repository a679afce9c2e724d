import { useEditRefusal } from "../../hooks/useEditRefusal";
import Notice from "./Notice";

/** Says, until dismissed, why a queued edit to the project or inspection entityId was undone. */
export default function EditRefusalBanner({ entityId }) {
  const { message, dismissMessage } = useEditRefusal(entityId);

  if (!message) {
    return null;
  }
  return (
    <Notice
      isFullWidth
      tone="danger"
      message={message}
      actionLabel="OK"
      onAction={dismissMessage}
    />
  );
}
