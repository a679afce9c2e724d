import * as Haptics from "expo-haptics";

/**
 * @typedef {object} HapticsGateway
 * @property {() => void} notifySuccess
 * @property {() => void} notifyError
 * @property {() => void} notifySelection
 */

/** A device without a vibrator rejects; the action that the feedback accompanies must not fail. */
function ignoreRejection(promise) {
  promise.catch(() => {});
}

/** @type {HapticsGateway} */
export const haptics = {
  notifySuccess: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  notifyError: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
  notifySelection: () => ignoreRejection(Haptics.selectionAsync()),
};
