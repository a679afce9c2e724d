import { useState } from "react";
import { useDispatch } from "react-redux";

import { updateProfile } from "../context/store/thunks/session";
import { getErrorMessage } from "../utils/errorMessages";

/** Returns user's notification settings. A change shows at once, and reverts if its save fails. */
export function useNotificationSettings(user) {
  const dispatch = useDispatch();
  const [pendingSettings, setPendingSettings] = useState({});
  const [failure, setFailure] = useState(null);

  async function saveSetting(key, isOn) {
    // Two saves of one key could be applied out of order.
    if (key in pendingSettings) return;
    setFailure(null);
    setPendingSettings((settings) => ({ ...settings, [key]: isOn }));
    try {
      await dispatch(updateProfile({ notificationSettings: { [key]: isOn } }));
    } catch (error) {
      setFailure({ key, message: `Not saved. ${getErrorMessage(error)}` });
    }
    setPendingSettings(({ [key]: savedValue, ...otherSettings }) => otherSettings);
  }

  return { settings: { ...user.notificationSettings, ...pendingSettings }, failure, saveSetting };
}
