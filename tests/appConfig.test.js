import { execFileSync } from "node:child_process";

/** Returns the native files that prebuild would generate. */
function introspectConfig(environment) {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
    encoding: "utf8",
  });
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  return { config, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

let introspection;

beforeAll(() => {
  introspection = introspectConfig({
    GOOGLE_MAPS_ANDROID_API_KEY: "android-key",
    GOOGLE_MAPS_IOS_API_KEY: "",
  });
});

function listUsageDescriptions() {
  return Object.entries(introspection.infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );
}

test("iOS declares only the permissions in use", () => {
  const keys = listUsageDescriptions().map(([key]) => key);

  expect(keys.sort()).toEqual([
    "NSCalendarsUsageDescription",
    "NSCalendarsWriteOnlyAccessUsageDescription",
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("each iOS permission has the app's own reason", () => {
  for (const [, reason] of listUsageDescriptions()) {
    expect(reason).toMatch(/^Greentag /);
  }
});

test("the Android manifest adds only the permissions in use", () => {
  const names = introspection.manifest["uses-permission"]
    .filter((permission) => permission.$["tools:node"] !== "remove")
    .map((permission) => permission.$["android:name"].replace("android.permission.", ""));

  expect(names.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("background processing is the only iOS background mode beside the task manager's fetch", () => {
  const modes = introspection.infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");

  expect(modes).toEqual(["processing"]);
});

test("the theme follows the system", () => {
  expect(introspection.infoPlist.UIUserInterfaceStyle).toBe("Automatic");
});

test("the map is enabled only on a platform whose key is set", () => {
  expect(introspection.config.extra.hasMapsKey).toEqual({ android: true, ios: false });
  expect(introspection.manifest.application[0]["meta-data"]).toContainEqual({
    $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "android-key" },
  });
});
