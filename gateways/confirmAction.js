import { Alert } from "react-native";

/**
 * Shows a system dialog and resolves with whether the user confirmed.
 *
 * @callback ConfirmAction
 * @param {{title: string, message?: string, confirmLabel: string, cancelLabel?: string,
 *   isDestructive?: boolean}} options
 * @returns {Promise<boolean>}
 */

/** @type {ConfirmAction} */
export function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
}) {
  return new Promise((resolve) => {
    const buttons = [
      { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: isDestructive ? "destructive" : "default",
        onPress: () => resolve(true),
      },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
}
