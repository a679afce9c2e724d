import { useServices } from "../context/ServicesContext";

/** Returns confirmDiscard(title), which resolves with whether the user agrees to lose their input. */
export function useConfirmDiscard() {
  const { confirmAction } = useServices();

  return (title = "Discard your changes?") =>
    confirmAction({
      title,
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
}
