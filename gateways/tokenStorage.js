import * as SecureStore from "expo-secure-store";

/**
 * A string store in the keychain or keystore. Keys match /^[\w.-]+$/; keep values under 2 KB.
 *
 * @typedef {object} TokenStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

// Background sync reads the tokens while the device is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** @type {TokenStorage} */
export const tokenStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
