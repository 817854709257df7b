import type { ExpoConfig } from "expo/config";

const APP_ID = "app.piljido";
const SPLASH_IMAGE = "./assets/splash-icon.png";

const LOCATION_PURPOSE = {
  en: "Piljido uses your location to show the deals around you.",
  ko: "내 주변의 실거래가를 보여 드리기 위해 위치를 사용해요.",
};

function localized(name: string, locationPurpose: string) {
  return {
    ios: {
      CFBundleDisplayName: name,
      NSLocationWhenInUseUsageDescription: locationPurpose,
    },
    android: { app_name: name },
  };
}

const config: ExpoConfig = {
  name: "Piljido",
  slug: "piljido",
  version: "0.3.0",
  scheme: "app",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    en: localized("Piljido", LOCATION_PURPOSE.en),
    ko: localized("필지도", LOCATION_PURPOSE.ko),
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // With no account, the device's backup is how bookmarks reach a new phone.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#1e3a8a",
    },
    // Expo's template asks for these, and the app needs none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
    ],
  },
  plugins: [
    "@rnmapbox/maps",
    ["expo-localization", { supportedLocales: ["ko", "en"] }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_PURPOSE.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: SPLASH_IMAGE,
        imageWidth: 120,
        backgroundColor: "#ffffff",
        dark: { image: SPLASH_IMAGE, backgroundColor: "#0f172a" },
      },
    ],
    "./plugins/withMapGlyphs",
    ["./plugins/withStorageSize", { megabytes: 64 }],
  ],
  extra: { apiUrl: process.env.API_URL, mapboxToken: process.env.MAPBOX_TOKEN },
};

export default config;
