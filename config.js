/**
 * Returns the build's settings. Expo inlines EXPO_PUBLIC_ variables when it bundles, and only where
 * they are read by their full name.
 */
export function readConfig() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, "");
  if (!/^https?:\/\/./.test(apiUrl ?? "")) {
    throw new Error("EXPO_PUBLIC_API_URL must be set to the server's http(s) URL at build time");
  }
  return { apiUrl };
}
