import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import Notice from "../ui/Notice";

/** Offers the system's permission prompt until it is answered. Also shows a denial if asked to. */
export default function NotificationPrompt({ shouldShowDenial = false }) {
  const { permission, requestPermission, openSystemSettings } = useNotificationPermission();

  if (permission === "undetermined") {
    return (
      <Notice
        icon="notifications"
        message="Get a notification when a result is posted or a date changes."
        actionLabel="Turn on"
        onAction={requestPermission}
      />
    );
  }
  if (permission === "denied" && shouldShowDenial) {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        message="Notifications are off on this phone. Badges in the app and email still work."
        actionLabel="Open settings"
        onAction={openSystemSettings}
      />
    );
  }
  return null;
}
