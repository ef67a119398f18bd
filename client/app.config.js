const path = require("node:path");
const { version } = require("./package.json");
const { withBackupExclusion } = require("./plugins/with-backup-exclusion");

const APP_ID = "app.spoorlight";
const BACKGROUND_COLOR = "#111111";

// Absolute, because dev/app.config.js reuses this config from another project root.
const getAssetPath = (fileName) => path.join(__dirname, "src/assets", fileName);

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Spoorlight",
  slug: "spoorlight",
  version,
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: getAssetPath("icon.png"),
  platforms: ["ios", "android"],
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath("emblem.png"),
      monochromeImage: getAssetPath("emblem.png"),
      backgroundColor: BACKGROUND_COLOR,
    },
    // Libraries declare these in their own manifests.
    blockedPermissions: [
      "ACCESS_BACKGROUND_LOCATION",
      "ACTIVITY_RECOGNITION",
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "WRITE_EXTERNAL_STORAGE",
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    "@rnmapbox/maps",
    withBackupExclusion,
    ["expo-build-properties", { android: { minSdkVersion: 28 } }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-sensors", { motionPermission: false }],
    [
      "expo-splash-screen",
      { image: getAssetPath("emblem.png"), imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Spoorlight marks where you stand and leads you back.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: "The lens marks blood in the live picture. Nothing is saved or sent.",
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
};
