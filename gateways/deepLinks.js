import * as Linking from "expo-linking";

/**
 * The members match the options of the same name in React Navigation's linking prop.
 *
 * @typedef {object} DeepLinks
 * @property {string[]} prefixes
 * @property {() => Promise<string | null>} getInitialURL
 * @property {(listener: (url: string) => void) => () => void} subscribe
 */

/** @type {DeepLinks} */
export const deepLinks = {
  prefixes: [Linking.createURL("/"), "greentag://"],
  getInitialURL: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
