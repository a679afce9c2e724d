import NetInfo from "@react-native-community/netinfo";

/**
 * @typedef {object} Connectivity
 * @property {() => Promise<boolean>} getIsOnline
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe The listener may be
 *   called with an unchanged value.
 */

// The default reachability probe calls a third-party host. Request timeouts already detect a
// connection that carries no traffic.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** isConnected is null until the system reports; an unknown state counts as online. */
function isStateOnline(state) {
  return state.isConnected !== false;
}

/** @type {Connectivity} */
export const connectivity = {
  getIsOnline: async () => isStateOnline(await NetInfo.fetch()),
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(isStateOnline(state))),
};
