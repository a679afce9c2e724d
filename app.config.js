const { version } = require("./package.json");

const APPLICATION_ID = process.env.GREENTAG_APPLICATION_ID || "com.greentag.app";
const ANDROID_MAPS_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;
const IOS_MAPS_KEY = process.env.GOOGLE_MAPS_IOS_API_KEY || undefined;

const BRAND_GREEN = "#2E7D32";

// Added by libraries' manifests or by the project template, and never requested by the app.
// WRITE_EXTERNAL_STORAGE stays: expo-image-picker opens no camera without it before Android 10.
const UNUSED_ANDROID_PERMISSIONS = [
  "READ_CALENDAR",
  "WRITE_CALENDAR",
  "READ_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
];

module.exports = {
  name: "Greentag",
  slug: "greentag",
  scheme: "greentag",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would replay an outbox that the server has already received.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: BRAND_GREEN,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  extra: { hasMapsKey: { android: Boolean(ANDROID_MAPS_KEY), ios: Boolean(IOS_MAPS_KEY) } },
  plugins: [
    "expo-background-task",
    "expo-sqlite",
    "expo-web-browser",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#FFFFFF",
        dark: { image: "./assets/images/splash-icon.png", backgroundColor: "#1A212C" },
      },
    ],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: BRAND_GREEN }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Greentag uses your location to show the distance and drive time to a job site.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Greentag uses the camera so you can send site photos in a message.",
        photosPermission: "Greentag opens your photos so you can attach them to a message.",
        microphonePermission: false,
      },
    ],
    [
      "expo-calendar",
      {
        writeOnlyAccess: true,
        calendarPermission: "Greentag adds the inspections you choose to your calendar.",
        writeOnlyCalendarPermission: "Greentag adds the inspections you choose to your calendar.",
        remindersPermission: false,
      },
    ],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: ANDROID_MAPS_KEY, iosGoogleMapsApiKey: IOS_MAPS_KEY },
    ],
  ],
};
