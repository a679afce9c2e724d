import { AppState } from "react-native";

/**
 * @typedef {object} AppStateGateway
 * @property {() => boolean} getIsActive Whether the app is in the foreground.
 * @property {(listener: (isActive: boolean) => void) => () => void} subscribe
 */

/** iOS reports "inactive" under a system dialog or at launch, while the app is still on screen. */
function isStateActive(state) {
  return state !== "background";
}

/** @type {AppStateGateway} */
export const appState = {
  getIsActive: () => isStateActive(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "inactive") {
        listener(isStateActive(state));
      }
    });
    return () => subscription.remove();
  },
};
